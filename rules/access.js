// What a learner may do, as a function of the profile and `now`, so it holds offline too.
import { DAY_MS, HOUR_MS, toEpochMs } from './time.js';

export const TRIAL_MS = 7 * DAY_MS;
export const PAST_DUE_GRACE_MS = 3 * DAY_MS;

/** Returns the instant at which access ends unless the status changes first. */
export function getAccessEnd(profile) {
  switch (profile.subscriptionStatus) {
    case 'active':
      return Infinity;
    case 'trialing':
      return toEpochMs(profile.trialEndsAt);
    case 'past_due':
      return toEpochMs(profile.pastDueSince) + PAST_DUE_GRACE_MS;
    case 'canceled':
      return toEpochMs(profile.periodEndsAt);
    default:
      return -Infinity;
  }
}

export function getEffectiveStatus(profile, now) {
  return now < getAccessEnd(profile) ? profile.subscriptionStatus : 'expired';
}

/** Rounds to hours first, so that a `now` slightly behind the server's does not add a day. */
export function countAccessDaysLeft(profile, now) {
  const hoursLeft = Math.round((getAccessEnd(profile) - now) / HOUR_MS);
  return Math.max(1, Math.ceil(hoursLeft / 24));
}

/**
 * Returns why `action` needs a subscription, or null when it is allowed.
 * @param {'study' | 'test' | 'strategy' | 'academic'} action `study` covers lessons, sets, media,
 *   new essays and messages; `strategy` and `academic` are bookings.
 * @returns {'expired' | 'trial_test_used' | 'trial_session_used' | 'subscribers_only' | null}
 */
export function findAccessDenial(profile, action, now) {
  const status = getEffectiveStatus(profile, now);
  if (status === 'expired') return 'expired';
  if (action === 'academic' && ['trialing', 'canceled'].includes(status)) return 'subscribers_only';
  if (status !== 'trialing') return null;
  if (action === 'test' && profile.trialTestUsed) return 'trial_test_used';
  if (action === 'strategy' && profile.trialSessionUsed) return 'trial_session_used';
  return null;
}

export const DENIAL_MESSAGES = {
  expired: 'Your access has ended. Subscribe to keep studying.',
  trial_test_used: 'Your trial includes one practice test. Subscribe to take more.',
  trial_session_used: 'Your trial includes one strategy session. Subscribe to book more.',
  subscribers_only: 'Academic sessions need an active subscription.',
};
