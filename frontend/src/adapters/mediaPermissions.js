export const mediaPermissions = {};
