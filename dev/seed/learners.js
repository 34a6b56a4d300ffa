import {
  findOrCreateUser,
  updateProfile,
  updateUser,
} from '@ascentile/backend/apps/accounts/service.js';
import { TRIAL_MS } from '@ascentile/rules/access';
import { addDays, DAY_MS, getLocalDateKey } from '@ascentile/rules/time';
import { seedHistory } from './history.js';

const GOAL = { targetScore: 700, daysPerWeek: 5, minutesPerDay: 45 };

export const LEARNERS = [
  {
    email: 'weeks-in@example.com',
    displayName: 'Maya Okafor',
    description: 'Learner, five weeks in',
    ageDays: 35,
    ability: 0.1,
    isSubscribed: true,
  },
  {
    email: 'subscriber@example.com',
    displayName: 'Daniel Reyes',
    description: 'New subscriber',
    ageDays: 1,
    ability: 0.4,
    isSubscribed: true,
  },
  {
    email: 'trial@example.com',
    displayName: 'Priya Nair',
    description: 'Trial, third day',
    ageDays: 2,
    ability: -0.2,
  },
  {
    email: 'expired@example.com',
    displayName: 'Tom Lindqvist',
    description: 'Expired trial',
    ageDays: 10,
    dayCount: 6,
    ability: -0.4,
  },
];

export async function seedLearner(
  context,
  { email, displayName, ageDays, dayCount = ageDays, ability, isSubscribed },
) {
  const now = context.clock.now();
  const pastContext = { ...context, clock: { now: () => now - ageDays * DAY_MS } };
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const user = await findOrCreateUser(pastContext, { email, timezone: timeZone });
  await updateUser(context, user, { displayName });
  await updateProfile(context, user.id, {
    ...GOAL,
    testDate: addDays(getLocalDateKey(now), 63),
    // An interrupted run may have used up this address's trial.
    subscriptionStatus: 'trialing',
    trialEndsAt: pastContext.clock.now() + TRIAL_MS,
    ...(isSubscribed && { subscriptionStatus: 'active', periodEndsAt: now + 23 * DAY_MS }),
  });
  await seedHistory(context, user, { dayCount, ability, goal: GOAL });
  return user;
}
