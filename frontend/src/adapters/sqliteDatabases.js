import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/** @type {import('../ports/index.js').LocalDatabases} */
export const sqliteDatabases = {
  open: (name) => openDatabaseAsync(name),
  remove: (name) => deleteDatabaseAsync(name),
};
