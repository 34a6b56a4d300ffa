import { Router } from 'express';
import { requireUser } from '../../server/guards.js';
import { getProfile, serializeProfile } from '../accounts/service.js';
import { refreshSubscription } from './service.js';

export function createRouter(context) {
  const router = Router();

  // Takes no body: the status comes from the billing provider and never from the phone.
  router.post(
    '/subscription/refresh',
    requireUser(context, 'learner'),
    async (request, response) => {
      await refreshSubscription(context, request.user.id);
      const profile = await getProfile(context, request.user.id);
      response.json({ profile: serializeProfile(context, profile) });
    },
  );

  return router;
}
