export const createExamsApi = () => ({});
