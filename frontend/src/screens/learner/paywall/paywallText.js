import { DENIAL_MESSAGES } from '@ascentile/rules/access';

const INVITATION = {
  tag: 'Full access',
  title: 'Keep climbing',
  message: 'Subscribe to carry on after your trial, with more tests and tutor sessions.',
};

const DENIAL_HEADINGS = {
  trial_test_used: { tag: 'Trial test used', title: 'Take your next test' },
  trial_session_used: { tag: 'Trial session used', title: 'Book your next session' },
  subscribers_only: { tag: 'For subscribers', title: 'Work through it with a tutor' },
};

function describeExpiry({ pastDueSince, periodEndsAt }) {
  if (pastDueSince) return 'Payment failed';
  return periodEndsAt ? 'Subscription ended' : 'Trial ended';
}

/** Returns the `tag`, `title` and `message` that say why the paywall appeared. */
export function explainPaywall(reason, profile) {
  const message = DENIAL_MESSAGES[reason];
  if (!message) return INVITATION;
  if (reason === 'expired')
    return { tag: describeExpiry(profile), title: INVITATION.title, message };
  return { ...DENIAL_HEADINGS[reason], message };
}
