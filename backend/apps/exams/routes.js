import { Router } from 'express';
import { requireUser } from '../../server/guards.js';
import { parseId, parseInput } from '../../server/validation.js';
import { getTest, listTests, reviewTest } from './results.js';
import { answerSchema, essaySchema, pauseSchema, sectionSchema } from './schemas.js';
import { startTest } from './starting.js';
import {
  answerQuestion,
  beginNextSection,
  endPause,
  quitTest,
  reportLeave,
  saveEssay,
} from './taking.js';

export function createRouter(context) {
  const router = Router();

  /** Returns the handler that answers `{ test }` from `action`, whose input `schema` parses. */
  const handleTestAction = (action, schema) => async (request, response) => {
    const testId = parseId(request.params.id, 'test');
    const input = schema && parseInput(schema, request.body);
    response.json({ test: await action(context, request.user.id, testId, input) });
  };

  // Only starting needs access: a started test can finish, and its records stay readable.
  router.use('/tests', requireUser(context, 'learner'));

  router.get('/tests', async (request, response) => {
    response.json({ tests: await listTests(context, request.user.id) });
  });

  router.post('/tests', async (request, response) => {
    response.json({ test: await startTest(context, request.user.id) });
  });

  router.get('/tests/:id', handleTestAction(getTest));
  router.put('/tests/:id/essay', handleTestAction(saveEssay, essaySchema));
  router.post('/tests/:id/begin', handleTestAction(beginNextSection, sectionSchema));
  router.post('/tests/:id/answers', handleTestAction(answerQuestion, answerSchema));
  router.post('/tests/:id/pause', handleTestAction(reportLeave, pauseSchema));
  router.post('/tests/:id/resume', handleTestAction(endPause));
  router.post('/tests/:id/quit', handleTestAction(quitTest));

  router.get('/tests/:id/review', async (request, response) => {
    response.json(await reviewTest(context, request.user.id, parseId(request.params.id, 'test')));
  });

  return router;
}
