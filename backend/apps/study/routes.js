import { MAX_SYNC_ROWS } from '@ascentile/rules/sync';
import { Router } from 'express';
import { z } from 'zod';
import { requireUser } from '../../server/guards.js';
import { idSchema, parseInput } from '../../server/validation.js';
import { getSeenQuestions } from './seenQuestions.js';

const lookupSchema = z.object({ ids: z.array(idSchema).max(MAX_SYNC_ROWS) });

export function createRouter(context) {
  const router = Router();

  // Not paywalled: these questions are part of the learner's own records.
  router.post(
    '/me/questions/lookup',
    requireUser(context, 'learner'),
    async (request, response) => {
      const { ids } = parseInput(lookupSchema, request.body);
      response.json(await getSeenQuestions(context, request.user.id, ids));
    },
  );

  return router;
}
