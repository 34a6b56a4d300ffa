import { Router } from 'express';
import { requireUser } from '../../server/guards.js';
import { deleteAccount, exportAccount } from './service.js';

export function createRouter(context) {
  const router = Router();
  const requireLearner = requireUser(context, 'learner');

  router.get('/me/export', requireLearner, async (request, response) => {
    response.json(await exportAccount(context, request.user));
  });

  router.delete('/me', requireLearner, async (request, response) => {
    await deleteAccount(context, request.user);
    response.json({});
  });

  return router;
}
