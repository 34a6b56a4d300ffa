// Export and deletion of a learner's records. Each domain contributes its own part.
import { toIsoString } from '@ascentile/rules/time';
import { runTransaction } from '../../server/transactions.js';
import { deleteUser, getProfile, serializeProfile, serializeUser } from '../accounts/service.js';

export async function exportAccount(context, user) {
  const records = {
    exportedAt: toIsoString(context.clock.now()),
    user: serializeUser(user),
    profile: serializeProfile(context, await getProfile(context, user.id)),
  };
  for (const exportUserData of context.listDomainParts('exportUserData')) {
    Object.assign(records, await exportUserData(context, user.id));
  }
  return records;
}

export async function deleteAccount(context, user) {
  await runTransaction(context.database, async (transaction) => {
    // Locking the profile waits for a sync or a booking that is under way, and holds off new ones.
    await getProfile(context, user.id, transaction);
    for (const beforeUserDeletion of context.listDomainParts('beforeUserDeletion')) {
      await beforeUserDeletion(context, user.id, transaction);
    }
    await deleteUser(context, user, transaction);
  });
  context.realtime.disconnectUser(user.id);
}
