// Copies the billing provider's status into the profile, from which access is decided.
import { ApiError } from '../../server/errors.js';
import { getProfile, updateProfile } from '../accounts/service.js';
import { claimDueChecks, recordCheck } from './checks.js';

async function fetchSubscription({ billing, logger }, userId) {
  if (!billing) throw new ApiError(501, 'billing_unavailable', 'Subscribing is not available yet.');
  try {
    return await billing.getSubscription(userId);
  } catch (error) {
    logger.warn({ err: error }, 'billing provider failed');
    throw new ApiError(503, 'billing_failed', 'We could not reach the store. Try again shortly.');
  }
}

/** A learner whom the provider does not know keeps the stored status. */
export async function refreshSubscription(context, userId) {
  const checkedAt = context.clock.now();
  const subscription = await fetchSubscription(context, userId);
  if (!subscription) return;

  const { status, periodEndsAt, pastDueSince } = subscription;
  const changes = { subscriptionStatus: status, periodEndsAt, pastDueSince };
  await context.database.transaction(async (transaction) => {
    // The account may have been deleted during the provider's call.
    if (!(await getProfile(context, userId, transaction))) return;
    const isLatest = await recordCheck(context, { userId, subscription, checkedAt }, transaction);
    if (isLatest) await updateProfile(context, userId, changes, transaction);
  });
}

/** Picks up renewals, failed payments and refunds that no phone has asked about. */
export async function refreshDueSubscriptions(context) {
  if (!context.billing) return;
  const logFailure = (error) => context.logger.warn({ err: error }, 'subscription check failed');
  const userIds = await claimDueChecks(context);
  await Promise.all(
    userIds.map((userId) => refreshSubscription(context, userId).catch(logFailure)),
  );
}
