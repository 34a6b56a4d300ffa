import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@ascentile/rules/time';
import { Op } from 'sequelize';
import { ApiError } from '../../server/errors.js';
import { defineStatement, runStatement } from '../../server/preparedStatement.js';

const LIFETIME_MS = 90 * DAY_MS;

// Raw SQL because it runs on every request.
const SELECT_SESSION = defineStatement(
  'select_session',
  `
  SELECT id, email, role, display_name AS "displayName", timezone, created_at AS "createdAt",
    expires_at AS "expiresAt"
  FROM sessions JOIN users ON users.id = sessions.user_id
  WHERE token_hash = $tokenHash`,
);

const hashToken = (token) => createHash('sha256').update(token).digest('base64url');

/** Returns a new bearer token for `userId`. Only its hash is stored. */
export async function createSession({ models, clock }, userId) {
  const token = randomBytes(32).toString('base64url');
  await models.Session.create({
    tokenHash: hashToken(token),
    userId,
    expiresAt: clock.now() + LIFETIME_MS,
  });
  return token;
}

/** Returns the caller, `{ user, tokenHash }`, for an Authorization header, or throws a 401. */
export async function authenticate({ database, models, clock }, authorization = '') {
  const tokenHash = hashToken(/^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? '');
  const [session] = await runStatement(database, SELECT_SESSION, { tokenHash });
  const now = clock.now();
  if (!session || session.expiresAt <= now)
    throw new ApiError(401, 'unauthorized', 'Sign in to continue.');
  const { expiresAt, ...user } = session;
  // The expiry slides at most once a day, so that most requests write nothing.
  if (expiresAt < now + LIFETIME_MS - DAY_MS) {
    await models.Session.update({ expiresAt: now + LIFETIME_MS }, { where: { tokenHash } });
  }
  return { user, tokenHash };
}

export async function revokeSession({ models, realtime }, tokenHash) {
  await models.Session.destroy({ where: { tokenHash } });
  realtime.disconnectSession(tokenHash);
}

export function deleteExpiredSessions({ models, clock }) {
  return models.Session.destroy({ where: { expiresAt: { [Op.lte]: clock.now() } } });
}

/** Covers a token that expired, or one whose revocation did not reach this process. */
export async function disconnectEndedSessions({ models, clock, realtime }) {
  const tokenHashes = realtime.listLocalSessions();
  const liveSessions = await models.Session.findAll({
    where: { tokenHash: tokenHashes, expiresAt: { [Op.gt]: clock.now() } },
    raw: true,
  });
  const liveHashes = new Set(liveSessions.map(({ tokenHash }) => tokenHash));
  for (const tokenHash of tokenHashes) {
    if (!liveHashes.has(tokenHash)) realtime.disconnectSession(tokenHash);
  }
}
