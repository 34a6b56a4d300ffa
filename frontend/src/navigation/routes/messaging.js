export const messagingRoutes = {};
