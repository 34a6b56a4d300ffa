export const createMessaging = () => ({});
