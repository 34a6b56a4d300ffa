export const examsRoutes = {};
