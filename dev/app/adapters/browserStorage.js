// Stand-ins for the storage that a browser lacks or limits.
import { sqliteDatabases } from '@ascentile/frontend/src/adapters/sqliteDatabases.js';
import { getDatabaseName } from '@ascentile/frontend/src/offline/database.js';

const TOKEN_KEY = 'ascentile.session';
const DATABASE_NAMES_KEY = 'ascentile.databases';

// In a browser expo-sqlite has room for six files, and a write needs one for its journal.
const MAX_DATABASE_COUNT = 4;

const LOCK_POLL_MS = 50;

export const browserTokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (value) => localStorage.setItem(TOKEN_KEY, value),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

const listOtherDatabases = (name) =>
  JSON.parse(localStorage.getItem(DATABASE_NAMES_KEY) ?? '[]').filter((other) => other !== name);

const saveDatabaseNames = (names) =>
  localStorage.setItem(DATABASE_NAMES_KEY, JSON.stringify(names));

async function isFileLocked(fileHandle) {
  try {
    await (await fileHandle.createWritable()).abort();
    return false;
  } catch (error) {
    return error.name === 'NoModificationAllowedError';
  }
}

// After a reload the old page's worker can hold the files a moment longer, and expo-sqlite gives up.
async function waitUntilFilesUnlocked() {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle('expo-sqlite', { create: true });
  for (const fileHandle of await Array.fromAsync(directory.values())) {
    while (await isFileLocked(fileHandle))
      await new Promise((resolve) => setTimeout(resolve, LOCK_POLL_MS));
  }
}

// By name, the connections that are open before the app has asked for them.
const earlyConnections = new Map();

/**
 * A phone has SQLite built in. A browser fetches it at the first open, which would hang once
 * offline. This opens the signed-in account's database, or else an empty one.
 */
export async function loadSqliteEngine() {
  const start = performance.now();
  await waitUntilFilesUnlocked();
  const credentials = JSON.parse(await browserTokenStore.read());
  if (credentials) {
    const name = getDatabaseName(credentials.userId);
    earlyConnections.set(name, await sqliteDatabases.open(name));
  } else {
    await (await sqliteDatabases.open(':memory:')).closeAsync();
  }
  performance.measure('sqlite-engine', { start });
}

/** Keeps the databases of the accounts that were used last. */
export const browserDatabases = {
  async open(name) {
    for (const staleName of listOtherDatabases(name).slice(MAX_DATABASE_COUNT - 1))
      await browserDatabases.remove(staleName);
    saveDatabaseNames([name, ...listOtherDatabases(name)]);
    const connection = earlyConnections.get(name) ?? (await sqliteDatabases.open(name));
    earlyConnections.delete(name);
    // A browser has no shared memory, so WAL needs an exclusive lock, which the tab lock makes safe.
    // Pages are large because each is a separate write, and a private window makes writes slow.
    await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA page_size = 32768');
    return connection;
  },
  async remove(name) {
    saveDatabaseNames(listOtherDatabases(name));
    await sqliteDatabases.remove(name);
  },
};

/** Resolves once this is the only tab with the app, since a second one would break the database. */
export function acquireTabLock(onBlocked) {
  return new Promise((resolve) => {
    const holdUntilClosed = () => new Promise(() => resolve());
    navigator.locks.request('ascentile', { ifAvailable: true }, (lock) => {
      if (lock) return holdUntilClosed();
      onBlocked();
      return navigator.locks.request('ascentile', holdUntilClosed);
    });
  });
}
