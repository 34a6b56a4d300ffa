import { Router } from 'express';
import { requireUser } from '../../server/guards.js';
import { parseInput } from '../../server/validation.js';
import { requestSchema } from './schemas.js';
import { syncLearner } from './service.js';

export function createRouter(context) {
  const router = Router();

  // Never paywalled: work that was done before access ended must still arrive.
  router.post('/sync', requireUser(context, 'learner'), async (request, response) => {
    response.json(
      await syncLearner(context, request.user, parseInput(requestSchema, request.body)),
    );
  });

  return router;
}
