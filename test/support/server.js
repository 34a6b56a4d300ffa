import { randomUUID } from 'node:crypto';
import {
  createSession,
  findOrCreateUser,
  saveTutorUser,
  updateProfile,
  updateUser,
} from '../../backend/apps/accounts/service.js';
import { createDevServer } from '../../dev/server/createDevServer.js';
import { createStandIns } from '../../dev/server/standIns.js';
import { createTestDatabase } from './database.js';
import { createHttpClient } from './http.js';

export const DEFAULT_GOAL = { targetScore: 700, testDate: null, daysPerWeek: 7, minutesPerDay: 45 };

export const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/**
 * Starts the real server, with stand-ins, on a free loopback port and a database of its own.
 * @param {object} [options]
 * @param {string} [options.databaseUrl] Shares another server's database.
 * @param {object} [options.standIns] Replaces some stand-ins, for example `{ billing: null }`.
 * @param {object} [options.environment] Extra settings.
 */
export async function startServer({ databaseUrl, standIns: overrides, environment } = {}) {
  const database = databaseUrl ? { url: databaseUrl } : await createTestDatabase();
  const standIns = { ...createStandIns(), ...overrides };
  const server = await createDevServer({
    environment: { DATABASE_URL: database.url, PORT: '0', LOG_LEVEL: 'error', ...environment },
    standIns,
  });
  // Tests call `server.sweep()` themselves, so that a timer cannot race them.
  server.sweepJob.pause();
  const { context } = server;
  const url = `http://127.0.0.1:${server.port}`;

  /** Returns an HTTP client for `user`, with its `id`, `email` and `token`. */
  async function createCaller({ id, email }) {
    const token = await createSession(context, id);
    return { id, email, token, ...createHttpClient(url, token) };
  }

  return {
    ...server,
    ...standIns,
    url,
    controlUrl: `http://127.0.0.1:${server.controlPort}`,
    databaseUrl: database.url,
    models: context.models,
    anonymous: createHttpClient(url),
    createCaller,
    /** Creates a trialing learner who has a goal. Other `fields` go into the profile. */
    async createLearner({
      email = createEmail(),
      displayName = 'Alex Morgan',
      timezone = 'UTC',
      ...fields
    } = {}) {
      const user = await findOrCreateUser(context, { email, timezone });
      await updateUser(context, user, { displayName });
      await updateProfile(context, user.id, { ...DEFAULT_GOAL, ...fields });
      return createCaller(user);
    },
    async createTutor({
      email = createEmail(),
      displayName = 'Sam Carter',
      timezone = 'UTC',
    } = {}) {
      return createCaller(await saveTutorUser(context, { email, displayName, timezone }));
    },
    async close() {
      await server.close();
      await database.drop?.();
    },
  };
}
