// A Billing stand-in: an app store held in memory, which charges nothing.
import { getProfile } from '@ascentile/backend/apps/accounts/service.js';
import { parseId, parseInput } from '@ascentile/backend/server/validation.js';
import { DAY_MS } from '@ascentile/rules/time';
import { Router } from 'express';
import { z } from 'zod';

export const BILLING_PERIOD_MS = 30 * DAY_MS;

const SAMPLE_OFFER = { price: '$49.00', period: 'month' };

const statusSchema = z.object({ status: z.enum(['active', 'past_due', 'canceled', 'expired']) });

/**
 * Knows only the learners passed to `setStatus` since it started. Everyone else, such as a seeded
 * subscriber, keeps the status in their profile.
 */
export function createLocalBilling(clock) {
  const subscriptions = new Map();

  function applyElapsedPeriods(subscription) {
    const overdueMs = clock.now() - subscription.periodEndsAt;
    if (overdueMs < 0) return subscription;
    if (subscription.status === 'canceled') return { ...subscription, status: 'expired' };
    if (subscription.status !== 'active') return subscription;
    const renewedMs = (Math.floor(overdueMs / BILLING_PERIOD_MS) + 1) * BILLING_PERIOD_MS;
    return { ...subscription, periodEndsAt: subscription.periodEndsAt + renewedMs };
  }

  return {
    async getSubscription(userId) {
      return subscriptions.has(userId) ? applyElapsedPeriods(subscriptions.get(userId)) : null;
    },

    /** `active` and `canceled` keep a period that runs to `paidUntil`, or else start a new one. */
    setStatus(userId, status, paidUntil = 0) {
      const now = clock.now();
      const periodEndsAt = paidUntil > now ? paidUntil : now + BILLING_PERIOD_MS;
      subscriptions.set(userId, {
        status,
        periodEndsAt: ['active', 'canceled'].includes(status) ? periodEndsAt : now,
        pastDueSince: status === 'past_due' ? now : null,
      });
    },
  };
}

/** The store as the app's stand-in sees it. */
export function createBillingRouter(context) {
  const router = Router();

  router.get('/offer', (request, response) => response.json(SAMPLE_OFFER));

  router.get('/billing/:userId', async (request, response) => {
    const subscription = await context.billing?.getSubscription(request.params.userId);
    response.json({ status: subscription?.status ?? null });
  });

  router.put('/billing/:userId', async (request, response) => {
    const userId = parseId(request.params.userId, 'learner');
    const { status } = parseInput(statusSchema, request.body);
    const profile = await getProfile(context, userId);
    context.billing.setStatus(userId, status, profile?.periodEndsAt?.getTime());
    response.json({ status });
  });

  return router;
}
