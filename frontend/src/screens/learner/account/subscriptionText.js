import { countAccessDaysLeft, getAccessEnd, getEffectiveStatus } from '@ascentile/rules/access';
import { getLocalDateKey, toEpochMs } from '@ascentile/rules/time';
import { formatDateKey, formatTime } from '../../../utils/dates.js';
import { formatCount } from '../../../utils/format.js';

const formatDate = (instant) => formatDateKey(getLocalDateKey(instant));

function describeLimitedAccess(profile, now) {
  const accessEnd = getAccessEnd(profile);
  const deadline = `${formatDate(accessEnd)} at ${formatTime(accessEnd)}`;
  const descriptions = {
    trialing: {
      title: 'Free trial',
      message: `Ends on ${deadline}. Nothing is charged unless you subscribe.`,
    },
    past_due: {
      title: 'Payment due',
      message: `Your renewal did not go through. You keep full access until ${deadline}.`,
    },
    canceled: {
      title: 'Cancelled',
      message: `It will not renew. You can keep studying until ${deadline}.`,
    },
  };
  const tag = `${formatCount(countAccessDaysLeft(profile, now), 'day')} left`;
  return { ...descriptions[profile.subscriptionStatus], tag };
}

/** Returns the `title`, `message` and optional `tag` for the learner's subscription. */
export function describeSubscription(profile, now) {
  const status = getEffectiveStatus(profile, now);
  if (status === 'expired') {
    return {
      title: 'Access ended',
      message: 'Your progress is saved. Subscribe to pick up where you left off.',
    };
  }
  if (status === 'active') {
    // The stored date is in the past until the store's renewal reaches this phone.
    const renewal =
      toEpochMs(profile.periodEndsAt) > now
        ? `on ${formatDate(profile.periodEndsAt)}`
        : 'automatically';
    return { title: 'Full access', tag: 'Subscribed', message: `Renews ${renewal}.` };
  }
  return describeLimitedAccess(profile, now);
}
