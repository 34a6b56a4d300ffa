import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findAccessDenial, getEffectiveStatus, PAST_DUE_GRACE_MS } from './access.js';

const END = Date.parse('2027-03-08T12:00:00Z');
const PROFILES = {
  trialing: { subscriptionStatus: 'trialing', trialEndsAt: END },
  past_due: { subscriptionStatus: 'past_due', pastDueSince: END - PAST_DUE_GRACE_MS },
  canceled: { subscriptionStatus: 'canceled', periodEndsAt: END },
};

for (const [status, profile] of Object.entries(PROFILES)) {
  test(`${status} becomes expired exactly at its end`, () => {
    assert.equal(getEffectiveStatus(profile, END - 1), status);
    assert.equal(getEffectiveStatus(profile, END), 'expired');
  });
}

test('academic sessions are open during the payment grace, but not on trial or after cancelling', () => {
  assert.equal(findAccessDenial(PROFILES.past_due, 'academic', END - 1), null);
  assert.equal(findAccessDenial(PROFILES.trialing, 'academic', END - 1), 'subscribers_only');
  assert.equal(findAccessDenial(PROFILES.canceled, 'academic', END - 1), 'subscribers_only');
});

test('a spent allowance limits only the trial', () => {
  const spent = { trialTestUsed: true, trialSessionUsed: true };
  assert.equal(
    findAccessDenial({ ...PROFILES.trialing, ...spent }, 'test', END - 1),
    'trial_test_used',
  );
  assert.equal(
    findAccessDenial({ ...PROFILES.trialing, ...spent }, 'strategy', END - 1),
    'trial_session_used',
  );
  assert.equal(findAccessDenial({ ...PROFILES.canceled, ...spent }, 'test', END - 1), null);
});
