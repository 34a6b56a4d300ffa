import { Router } from 'express';
import { z } from 'zod';
import { requireAccess, requireUser } from '../../server/guards.js';
import { idSchema, parseId, parseInput, textSchema } from '../../server/validation.js';
import {
  getDiagnostic,
  getSkillsSummary,
  getTopic,
  getTopicContent,
  listLessonSummaries,
  listTopics,
} from './catalog.js';
import { recordDownload } from './downloads.js';
import { createMediaRouter } from './mediaRoutes.js';
import { saveReport } from './reports.js';

const reportSchema = z.object({ reason: z.string(), note: textSchema.default('') });

export function createRouter(context) {
  const router = Router();
  const requireStudyAccess = [requireUser(context), requireAccess(context, 'study')];

  // Express answers 304 to a matching ETag. That counts as a download too, since the cached copy
  // may be from another account on the same phone.
  async function sendContent(request, response, { topicId, version }) {
    const content = await getTopicContent(context, topicId);
    await recordDownload(context, request.user.id, content.questions);
    response.set({ ETag: `"${version}"`, 'Cache-Control': 'private, no-cache' });
    response.json({ version, ...content });
  }

  router.get('/topics', requireUser(context), async (request, response) => {
    response.json({
      topics: await listTopics(context),
      lessons: await listLessonSummaries(context),
      skills: await getSkillsSummary(context),
    });
  });

  router.get('/topics/:id/content', requireStudyAccess, async (request, response) => {
    const { id, version } = await getTopic(context, parseId(request.params.id, 'topic', idSchema));
    await sendContent(request, response, { topicId: id, version });
  });

  router.get('/skills/content', requireStudyAccess, async (request, response) => {
    const { version } = await getSkillsSummary(context);
    await sendContent(request, response, { topicId: null, version });
  });

  router.get('/diagnostic', requireStudyAccess, async (request, response) => {
    const diagnostic = await getDiagnostic(context);
    await recordDownload(context, request.user.id, diagnostic.questions);
    response.json(diagnostic);
  });

  // Not paywalled: explanations in the learner's own records stay readable after expiry.
  router.put(
    '/questions/:id/report',
    requireUser(context, 'learner'),
    async (request, response) => {
      const questionId = parseId(request.params.id, 'question', idSchema);
      const report = parseInput(reportSchema, request.body);
      response.json({ report: await saveReport(context, request.user.id, questionId, report) });
    },
  );

  router.use(createMediaRouter(context));

  return router;
}
