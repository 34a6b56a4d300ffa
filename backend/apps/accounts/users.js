import { TRIAL_MS } from '@ascentile/rules/access';
import { indexBy } from '@ascentile/rules/collections';
import { selectRows } from '../../server/database.js';
import { computeKeyedHash } from './hashing.js';

export function serializeUser({ id, email, role, displayName, timezone, createdAt }) {
  return { id, authId: email, email, role, displayName, timezone, createdAt };
}

/** Returns false if `email` had a trial under an account that has since been deleted. */
async function claimTrial(context, email, transaction) {
  const sql =
    'INSERT INTO trial_claims VALUES ($emailHash) ON CONFLICT DO NOTHING RETURNING email_hash';
  const emailHash = computeKeyedHash(context, 'trial', email);
  return (await selectRows(context.database, sql, { emailHash }, transaction)).length > 0;
}

/** Returns the user with `email`. A new address becomes a learner, whose trial starts now. */
export function findOrCreateUser(context, { email, timezone }) {
  const { database, models, clock } = context;
  const now = clock.now();
  return database.transaction(async (transaction) => {
    const [user, isNew] = await models.User.findOrCreate({
      where: { email },
      defaults: { role: 'learner', displayName: '', timezone, createdAt: now },
      transaction,
    });
    if (isNew) {
      const hasTrial = await claimTrial(context, email, transaction);
      await models.LearnerProfile.create(
        {
          userId: user.id,
          trialStartedAt: now,
          trialEndsAt: hasTrial ? now + TRIAL_MS : now,
          subscriptionStatus: hasTrial ? 'trialing' : 'expired',
        },
        { transaction },
      );
    }
    return user;
  });
}

/** Creates a tutor, or updates the one with `email`. A learner's address is refused. */
export async function saveTutorUser(
  { models, clock },
  { email, displayName, timezone },
  transaction,
) {
  const [user] = await models.User.findOrCreate({
    where: { email },
    defaults: { role: 'tutor', displayName, timezone, createdAt: clock.now() },
    transaction,
  });
  if (user.role !== 'tutor') throw new Error(`${email} belongs to a learner: use another address`);
  return user.update({ displayName, timezone }, { transaction });
}

export async function updateUser({ models }, user, changes) {
  await models.User.update(changes, { where: { id: user.id } });
  return { ...user, ...changes };
}

/** `userIds` may hold repeats and nulls. */
export async function getUsersById({ models }, userIds, transaction) {
  const id = [...new Set(userIds.filter(Boolean))];
  if (id.length === 0) return new Map();
  const users = await models.User.findAll({ where: { id }, raw: true, transaction });
  return indexBy(users, (user) => user.id);
}

/** The delete cascades to all of the user's rows. Their trial claim stays. */
export async function deleteUser({ models }, { id, email }, transaction) {
  await models.SignInCode.destroy({ where: { email }, transaction });
  await models.User.destroy({ where: { id }, transaction });
}
