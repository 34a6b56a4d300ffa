export const downloadsMigration = '';
