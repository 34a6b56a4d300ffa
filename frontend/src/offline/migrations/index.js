import { studyMigration } from './study.js';
import { downloadsMigration } from './downloads.js';
import { messagingMigration } from './messaging.js';

// Append only: a database's `user_version` is the number of these that it has applied.
export const MIGRATIONS = [studyMigration, downloadsMigration, messagingMigration];
