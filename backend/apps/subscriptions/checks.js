// The schedule on which the billing provider is asked about each subscriber.
import { DAY_MS, HOUR_MS, toIsoString } from '@ascentile/rules/time';
import { selectRows } from '../../server/database.js';

const CHECK_INTERVAL_MS = DAY_MS;
const RETRY_INTERVAL_MS = HOUR_MS;
const BATCH_SIZE = 20;

const UPSERT_CHECK = `
  INSERT INTO subscription_checks VALUES ($userId, $checkedAt, $dueAt)
  ON CONFLICT (user_id) DO UPDATE SET checked_at = excluded.checked_at, due_at = excluded.due_at
  WHERE subscription_checks.checked_at <= excluded.checked_at
  RETURNING user_id`;

const CLAIM_DUE_CHECKS = `
  WITH due AS (
    SELECT user_id FROM subscription_checks WHERE due_at <= $now
    ORDER BY due_at LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
  )
  UPDATE subscription_checks SET due_at = $retryAt WHERE user_id IN (SELECT user_id FROM due)
  RETURNING user_id AS "userId"`;

function getNextCheckTime({ status, periodEndsAt }, now) {
  if (status === 'expired') return null;
  if (status === 'past_due' || periodEndsAt <= now) return now + RETRY_INTERVAL_MS;
  return Math.min(periodEndsAt, now + CHECK_INTERVAL_MS);
}

/** Schedules the next check. Returns false if a check later than `checkedAt` is already recorded. */
export async function recordCheck({ database }, { userId, subscription, checkedAt }, transaction) {
  const dueAt = getNextCheckTime(subscription, checkedAt);
  const bind = { userId, checkedAt: toIsoString(checkedAt), dueAt: dueAt && toIsoString(dueAt) };
  return (await selectRows(database, UPSERT_CHECK, bind, transaction)).length > 0;
}

/** Returns the ids of users whose check is due, and postpones it so that no other process takes it. */
export async function claimDueChecks({ database, clock }) {
  const now = clock.now();
  const bind = { now: toIsoString(now), retryAt: toIsoString(now + RETRY_INTERVAL_MS) };
  return (await selectRows(database, CLAIM_DUE_CHECKS, bind)).map(({ userId }) => userId);
}
