import { Router } from 'express';
import { requireUser } from '../../server/guards.js';
import { parseInput } from '../../server/validation.js';
import { redeemCode, sendCode } from './codes.js';
import { getProfile, serializeProfile, updateGoal } from './profiles.js';
import { codeRequestSchema, goalSchema, userChangesSchema, verificationSchema } from './schemas.js';
import { createSession, revokeSession } from './sessions.js';
import { findOrCreateUser, serializeUser, updateUser } from './users.js';

export function createRouter(context) {
  const router = Router();

  async function describeAccount(user) {
    const profile = await getProfile(context, user.id);
    return { user: serializeUser(user), profile: serializeProfile(context, profile) };
  }

  router.post('/auth/code', async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await sendCode(context, { email, ip: request.ip });
    response.status(202).json({});
  });

  router.post('/auth/verify', async (request, response) => {
    const input = parseInput(verificationSchema, request.body);
    await redeemCode(context, input);
    const user = await findOrCreateUser(context, input);
    response.json({
      token: await createSession(context, user.id),
      ...(await describeAccount(user)),
    });
  });

  router.post('/auth/sign-out', requireUser(context), async (request, response) => {
    await revokeSession(context, request.tokenHash);
    response.json({});
  });

  router.get('/me', requireUser(context), async (request, response) => {
    response.json(await describeAccount(request.user));
  });

  router.patch('/me', requireUser(context), async (request, response) => {
    const user = await updateUser(
      context,
      request.user,
      parseInput(userChangesSchema, request.body),
    );
    response.json({ user: serializeUser(user) });
  });

  router.put('/me/goal', requireUser(context, 'learner'), async (request, response) => {
    const profile = await updateGoal(context, request.user, parseInput(goalSchema, request.body));
    response.json({ profile: serializeProfile(context, profile) });
  });

  return router;
}
