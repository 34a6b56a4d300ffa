export const createTutoringApi = () => ({});
