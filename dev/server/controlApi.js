// What the dev panel and the app's stand-ins call. It has its own port, apart from the real API.
import {
  createSession,
  findOrCreateUser,
  getProfile,
  serializeProfile,
  serializeUser,
} from '@ascentile/backend/apps/accounts/service.js';
import { toApiError } from '@ascentile/backend/server/errors.js';
import { parseInput } from '@ascentile/backend/server/validation.js';
import cors from 'cors';
import express from 'express';
import { z } from 'zod';
import { TEST_LOGINS } from '../seed/index.js';
import { createBillingRouter } from './localBilling.js';
import { createRoomRouter } from './placeholderVideoCall.js';

const SHOWN_MAIL_COUNT = 3;

// It hands out codes and tokens, so pages from other sites must not be able to read it.
const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const LEGAL_URL_SETTINGS = {
  '/terms': 'EXPO_PUBLIC_TERMS_URL',
  '/privacy': 'EXPO_PUBLIC_PRIVACY_URL',
};

const loginSchema = z.object({ email: z.enum(TEST_LOGINS.map(({ email }) => email)) });
const clockSchema = z.object({ durationMs: z.int() });

export function createControlApi(context, allowedOrigins = []) {
  const { clock, mail } = context;
  const app = express().use(cors({ origin: [LOCAL_ORIGIN, ...allowedOrigins] }), express.json());

  app.get('/state', (request, response) => {
    response.json({
      clockOffsetMs: clock.getOffset(),
      messages: mail.messages
        .slice(0, SHOWN_MAIL_COUNT)
        .map(({ to, subject, code }) => ({ to, subject, code })),
      logins: TEST_LOGINS.map(({ email, description }) => ({ email, description })),
    });
  });

  app.post('/clock', (request, response) => {
    clock.advance(parseInput(clockSchema, request.body).durationMs);
    response.json({ clockOffsetMs: clock.getOffset() });
  });

  app.post('/sign-in', async (request, response) => {
    const user = await findOrCreateUser(context, {
      ...parseInput(loginSchema, request.body),
      timezone: 'UTC',
    });
    const profile = serializeProfile(context, await getProfile(context, user.id));
    response.json({
      token: await createSession(context, user.id),
      user: serializeUser(user),
      profile,
    });
  });

  for (const [path, setting] of Object.entries(LEGAL_URL_SETTINGS)) {
    app.get(path, (request, response) => {
      response.type('text').send(`In a release, this link opens the address in ${setting}.`);
    });
  }

  app.use(createBillingRouter(context));
  app.use(createRoomRouter());

  app.use((error, request, response, _next) => {
    const apiError = toApiError(error, context.logger);
    response.status(apiError.status).json(apiError);
  });
  return app;
}
