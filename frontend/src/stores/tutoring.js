export const createTutoring = () => ({});
