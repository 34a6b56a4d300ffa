export const messagingMigration = '';
