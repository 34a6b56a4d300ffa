import { Router } from 'express';
import { requireAccess, requireUser } from '../../server/guards.js';
import { idSchema, parseId } from '../../server/validation.js';
import {
  getDiagnostic,
  getTopic,
  getTopicContent,
  listLessonSummaries,
  listTopics,
} from './catalog.js';

export function createRouter(context) {
  const router = Router();
  const requireStudyAccess = [requireUser(context), requireAccess(context, 'study')];

  router.get('/topics', requireUser(context), async (request, response) => {
    response.json({
      topics: await listTopics(context),
      lessons: await listLessonSummaries(context),
    });
  });

  router.get('/topics/:id/content', requireStudyAccess, async (request, response) => {
    const { id, version } = await getTopic(context, parseId(request.params.id, 'topic', idSchema));
    response.set({ ETag: `"${version}"`, 'Cache-Control': 'private, no-cache' });
    if (request.fresh) return response.status(304).end();
    response.json({ version, ...(await getTopicContent(context, id)) });
  });

  router.get('/diagnostic', requireStudyAccess, async (request, response) => {
    response.json(await getDiagnostic(context));
  });

  return router;
}
