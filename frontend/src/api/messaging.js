export const createMessagingApi = () => ({});
