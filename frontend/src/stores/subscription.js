export const createSubscription = () => ({});
