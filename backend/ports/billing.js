/**
 * @typedef {object} Subscription What an app store holds for one learner. Instants are epoch ms.
 * @property {'active' | 'past_due' | 'canceled' | 'expired'} status
 * @property {number} periodEndsAt The end of the period that has been paid for.
 * @property {number | null} pastDueSince When the renewal first failed. Null unless `past_due`.
 *
 * @typedef {object} Billing The server half of frontend/src/ports/billing.js.
 * @property {(userId: string) => Promise<Subscription | null>} getSubscription Null if the store
 *   has no purchase for `userId`. Rejects within a few seconds if the store does not answer.
 */
export {};
