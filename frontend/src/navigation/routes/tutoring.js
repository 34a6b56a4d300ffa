export const tutoringRoutes = {};
