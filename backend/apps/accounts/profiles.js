import { DENIAL_MESSAGES, findAccessDenial, getEffectiveStatus } from '@ascentile/rules/access';
import { findGoalErrors } from '@ascentile/rules/goal';
import { ApiError, createInputError, createNotFoundError } from '../../server/errors.js';
import { getDateKeyInZone } from '../../server/timeZones.js';

export function serializeProfile({ clock }, profile) {
  return profile && { ...profile, subscriptionStatus: getEffectiveStatus(profile, clock.now()) };
}

/** Returns null for a tutor. Inside `transaction`, the row stays locked until the commit. */
export function getProfile({ models }, userId, transaction) {
  return models.LearnerProfile.findByPk(userId, {
    raw: true,
    transaction,
    lock: Boolean(transaction),
  });
}

/** Returns a learner's locked profile, or throws a 404 if the account has just been deleted. */
export async function lockProfile(context, userId, transaction) {
  const profile = await getProfile(context, userId, transaction);
  if (!profile) throw createNotFoundError('account');
  return profile;
}

export async function updateProfile({ models }, userId, changes, transaction) {
  await models.LearnerProfile.update(changes, { where: { userId }, transaction });
}

export async function updateGoal(context, user, goal) {
  const errors = findGoalErrors(goal, getDateKeyInZone(context.clock.now(), user.timezone));
  if (Object.keys(errors).length > 0) throw createInputError(errors);
  await updateProfile(context, user.id, goal);
  return getProfile(context, user.id);
}

/**
 * Throws the 403 that opens the paywall unless `userId` may do `action` (see findAccessDenial).
 * Tutors always may. Returns the profile, locked if `transaction` is given.
 */
export async function assertAccess(context, userId, action, transaction) {
  const profile = await getProfile(context, userId, transaction);
  const reason = profile && findAccessDenial(profile, action, context.clock.now());
  if (reason) throw new ApiError(403, 'subscription_required', DENIAL_MESSAGES[reason], { reason });
  return profile;
}
