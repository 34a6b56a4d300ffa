// The app's half of dev/server/localBilling.js.
import { createStore } from 'zustand/vanilla';
import { controlClient } from '../controlClient.js';

/** LocalStoreSheet is open while `onChoose` is set. It passes a status, or null for no change. */
export const manageSheetStore = createStore(() => ({ onChoose: null }));

const setStatus = (userId, status) => controlClient.put(`/billing/${userId}`, { status });

/** @type {import('@ascentile/frontend/src/ports/billing.js').Billing} */
export const localBilling = {
  getOffer: () => controlClient.get('/offer'),

  getStatus: async (userId) => (await controlClient.get(`/billing/${userId}`)).status,

  async startCheckout(userId) {
    await setStatus(userId, 'active');
    return 'purchased';
  },

  async manage(userId) {
    const status = await new Promise((resolve) => manageSheetStore.setState({ onChoose: resolve }));
    manageSheetStore.setState({ onChoose: null });
    if (status) await setStatus(userId, status);
  },
};
