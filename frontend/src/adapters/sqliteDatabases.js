import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

// By default, opens of one name share a connection. Android closes it as soon as one of their
// handles is garbage-collected, such as the handle from a start that failed and was retried.
const OPEN_OPTIONS = { useNewConnection: Platform.OS === 'android' };

/** @type {import('../ports/index.js').LocalDatabases} */
export const sqliteDatabases = {
  open: (name) => openDatabaseAsync(name, OPEN_OPTIONS),
  remove: (name) => deleteDatabaseAsync(name),
};
