import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { MINUTE_MS } from '@ascentile/rules/time';
import { ApiError } from '../../server/errors.js';
import { computeKeyedHash } from './hashing.js';

const HOUR_SECONDS = 3600;

function createLimiter({ database }, options) {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    ...options,
  });
}

function listLimits({ settings }) {
  return [
    { keyPrefix: 'ip', subject: 'ip', points: settings.codesPerIpPerHour, duration: HOUR_SECONDS },
    { keyPrefix: 'burst', subject: 'email', points: 5, duration: HOUR_SECONDS / 4 },
    // With 5 tries a code, this also caps guessing at 100 tries a day.
    { keyPrefix: 'daily', subject: 'email', points: 20, duration: 24 * HOUR_SECONDS },
  ];
}

function createLimitError({ msBeforeNext }) {
  const minutes = Math.max(2, Math.ceil(msBeforeNext / MINUTE_MS));
  const delay = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} minutes`;
  return new ApiError(429, 'rate_limited', `Too many codes were requested. Try again in ${delay}.`);
}

/** Counts one code against `sender.ip` and `sender.email`, or throws a 429. */
export async function consumeSendLimits(context, sender) {
  for (const { subject, ...options } of listLimits(context)) {
    try {
      await createLimiter(context, options).consume(
        computeKeyedHash(context, 'limit', sender[subject]),
      );
    } catch (error) {
      throw error instanceof RateLimiterRes ? createLimitError(error) : error;
    }
  }
}

// The library stamps its rows with the system time, so the injected clock does not apply.
export async function deleteExpiredLimits({ database }) {
  await database.query('DELETE FROM rate_limits WHERE expire < $1', { bind: [Date.now()] });
}
