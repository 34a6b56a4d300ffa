// Buying and managing the subscription. The phone only asks the server to consult the store.

export function createSubscription({
  adapters: { billing },
  api,
  identity,
  lifecycle,
  userId,
  queue,
}) {
  /** Resolves to whether the server now holds an active subscription. */
  async function refresh() {
    const { profile } = await api.accounts.refreshSubscription();
    const hasChanged = profile.subscriptionStatus !== identity.getProfile().subscriptionStatus;
    await identity.save({ profile });
    // Downloads and queued messages may have been waiting for access.
    if (hasChanged && lifecycle.isRunning()) queue.catchUp();
    return profile.subscriptionStatus === 'active';
  }

  /** @returns {Promise<'active' | 'pending' | 'dismissed'>} */
  async function purchase() {
    // Nobody pays twice, or pays while the server is unable to confirm it.
    if (await refresh()) return 'active';
    if ((await billing.startCheckout(userId)) === 'dismissed') return 'dismissed';
    // The payment is made, so a failure from here on must not read as a failed purchase.
    return (await refresh().catch(() => false)) ? 'active' : 'pending';
  }

  /** @returns {Promise<'active' | 'missing'>} */
  async function restore() {
    return (await refresh()) ? 'active' : 'missing';
  }

  /** @returns {Promise<'active' | 'dismissed'>} */
  async function manage() {
    await billing.manage(userId);
    return (await refresh()) ? 'active' : 'dismissed';
  }

  async function reconcile() {
    // An unreachable store is not a sync failure: the server also checks on its own schedule.
    const status = await billing.getStatus(userId).catch(() => null);
    if (status && status !== identity.getProfile().subscriptionStatus) await refresh();
  }

  if (billing) lifecycle.onCatchUp(reconcile);

  return {
    isAvailable: Boolean(billing),
    getOffer: () => billing.getOffer(),
    purchase,
    restore,
    manage,
  };
}
