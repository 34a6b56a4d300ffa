export const localBilling = null;
