export const createExams = () => ({});
