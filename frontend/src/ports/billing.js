/**
 * @typedef {object} Billing The app store's own billing. A purchase must carry `userId`, by which
 *   the server half (backend/ports/billing.js) finds it. Only the server's answer grants access.
 * @property {() => Promise<Offer>} getOffer
 * @property {(userId: string) => Promise<'active' | 'past_due' | 'canceled' | 'expired' | null>}
 *   getStatus Null if the store has no purchase.
 * @property {(userId: string) => Promise<'purchased' | 'dismissed'>} startCheckout
 * @property {(userId: string) => Promise<void>} manage Opens the store's page for the subscription,
 *   and resolves when the user is back.
 *
 * @typedef {object} Offer
 * @property {string} price As the store formats it, in the user's currency.
 * @property {string} period What one payment covers, such as "month" or "3 months".
 */
export {};
