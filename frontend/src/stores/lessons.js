export const createLessons = () => ({});
