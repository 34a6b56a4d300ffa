export const essaysRoutes = {};
