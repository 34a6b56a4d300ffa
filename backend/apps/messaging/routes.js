import { Router } from 'express';
import { requireUser } from '../../server/guards.js';
import { changeQuerySchema } from '../../server/paging.js';
import { parseId, parseInput } from '../../server/validation.js';
import { assertAccess } from '../accounts/service.js';
import { getThread, getThreadPage, listChangedThreads, listTutorThreads } from './queries.js';
import { inboxQuerySchema, readSchema, threadQuerySchema } from './schemas.js';
import { describeSubject } from './subjects.js';
import { closeThread, markThreadRead } from './threads.js';

const parseThreadId = (params) => parseId(params.id, 'conversation');

export function createRouter(context) {
  const router = Router();
  const requireAnyUser = requireUser(context);

  router.get('/threads', requireUser(context, 'learner'), async ({ user, query }, response) => {
    const { cursor } = parseInput(changeQuerySchema, query);
    response.json(await listChangedThreads(context, user.id, cursor));
  });

  router.get('/tutor/threads', requireUser(context, 'tutor'), async ({ user, query }, response) => {
    response.json(await listTutorThreads(context, user.id, parseInput(inboxQuerySchema, query)));
  });

  router.get('/threads/:id', requireAnyUser, async ({ user, params, query }, response) => {
    const { after } = parseInput(threadQuerySchema, query);
    response.json(await getThreadPage(context, user, parseThreadId(params), after));
  });

  router.get('/threads/:id/subject', requireAnyUser, async ({ user, params }, response) => {
    const thread = await getThread(context, user, parseThreadId(params));
    if (thread.lessonId) await assertAccess(context, user.id, 'study');
    response.json(await describeSubject(context, thread));
  });

  router.post('/threads/:id/read', requireAnyUser, async ({ user, params, body }, response) => {
    const { readCount } = parseInput(readSchema, body);
    const thread = await markThreadRead(context, user, parseThreadId(params), readCount);
    response.json({ thread });
  });

  router.post('/threads/:id/close', requireAnyUser, async ({ user, params }, response) => {
    response.json({ thread: await closeThread(context, user, parseThreadId(params)) });
  });

  return router;
}
