import { Router } from 'express';
import { requireUser } from '../../server/guards.js';
import { changeQuerySchema } from '../../server/paging.js';
import { parseId, parseInput } from '../../server/validation.js';
import { claimEssay, releaseEssay, returnEssay } from './grading.js';
import { listPrompts } from './prompts.js';
import {
  assertVisible,
  describeEssay,
  getEssay,
  listChangedEssays,
  listTutorEssays,
} from './queries.js';
import { gradeSchema, listQuerySchema, submissionSchema } from './schemas.js';
import { markEssayRead, submitEssay } from './submissions.js';

const parseEssayId = (params) => parseId(params.id, 'essay');

export function createRouter(context) {
  const router = Router();
  const requireLearner = requireUser(context, 'learner');
  const requireTutor = requireUser(context, 'tutor');

  router.get('/essay-prompts', requireUser(context), async (request, response) => {
    response.json({ prompts: await listPrompts(context) });
  });

  router.get('/essays', requireLearner, async ({ user, query }, response) => {
    const { cursor } = parseInput(changeQuerySchema, query);
    response.json(await listChangedEssays(context, user.id, cursor));
  });

  router.post('/essays', requireLearner, async ({ user, body }, response) => {
    const essay = await submitEssay(context, user.id, parseInput(submissionSchema, body));
    response.json({ essay: await describeEssay(context, essay, user) });
  });

  router.get('/essays/:id', requireUser(context), async ({ user, params }, response) => {
    const essay = await getEssay(context, parseEssayId(params));
    assertVisible(essay, user);
    response.json({ essay: await describeEssay(context, essay, user) });
  });

  router.post('/essays/:id/read', requireLearner, async ({ user, params }, response) => {
    const essay = await markEssayRead(context, user, parseEssayId(params));
    response.json({ essay: await describeEssay(context, essay, user) });
  });

  router.get('/tutor/essays', requireTutor, async ({ user, query }, response) => {
    response.json(await listTutorEssays(context, user.id, parseInput(listQuerySchema, query)));
  });

  router.post('/essays/:id/claim', requireTutor, async ({ user, params }, response) => {
    const essay = await claimEssay(context, user, parseEssayId(params));
    response.json({ essay: await describeEssay(context, essay, user) });
  });

  router.post('/essays/:id/release', requireTutor, async ({ user, params }, response) => {
    const essay = await releaseEssay(context, user, parseEssayId(params));
    response.json({ essay: await describeEssay(context, essay, user) });
  });

  router.post('/essays/:id/return', requireTutor, async ({ user, params, body }, response) => {
    const grade = parseInput(gradeSchema, body);
    const essay = await returnEssay(context, user, parseEssayId(params), grade);
    response.json({ essay: await describeEssay(context, essay, user) });
  });

  return router;
}
