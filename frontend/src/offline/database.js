import { chunk } from '@ascentile/rules/collections';
import { Mutex } from 'async-mutex';
import { MIGRATIONS } from './migrations/index.js';

const ROWS_PER_STATEMENT = 250;
const CHECKPOINT_PAGE_COUNT = 100;

// SQLite has no boolean type, so columns with these names are converted on reading.
const BOOLEAN_COLUMNS = ['completed', 'correct', 'done', 'flagged', 'synced'];

const encodeParams = (params) =>
  params.map((value) => (typeof value === 'boolean' ? Number(value) : value));

function decodeRow(row) {
  for (const column of BOOLEAN_COLUMNS) {
    if (column in row) row[column] = Boolean(row[column]);
  }
  return row;
}

/** Returns "(?, ?, ?)" with one placeholder for each of `values`. */
export const formatPlaceholders = (values) => `(${values.map(() => '?').join(', ')})`;

function createExecutor(connection) {
  const run = (statement, params = []) => connection.runAsync(statement, encodeParams(params));

  async function all(statement, params = []) {
    return (await connection.getAllAsync(statement, encodeParams(params))).map(decodeRow);
  }

  async function get(statement, params) {
    return (await all(statement, params))[0] ?? null;
  }

  /** Inserts `rows`, or updates the columns that they name. All rows must have the same keys. */
  async function upsert(table, rows) {
    for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
      const columns = Object.keys(batch[0]);
      const assignments = columns.map((column) => `${column} = excluded.${column}`);
      await run(
        `INSERT INTO ${table} (${columns.join(', ')})
         VALUES ${batch.map(() => formatPlaceholders(columns)).join(', ')}
         ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`,
        batch.flatMap((row) => columns.map((column) => row[column])),
      );
    }
  }

  return { run, all, get, upsert };
}

async function runInTransaction(connection, task) {
  await connection.execAsync('BEGIN');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and this second attempt must not hide `error`.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function migrate(connection, migrations) {
  const [{ user_version: appliedCount }] = await connection.getAllAsync('PRAGMA user_version', []);
  if (appliedCount >= migrations.length) return;
  const statements = [
    ...migrations.slice(appliedCount),
    `PRAGMA user_version = ${migrations.length}`,
  ];
  await runInTransaction(connection, () => connection.execAsync(statements.join('\n')));
}

export const getDatabaseName = (userId) => `ascentile-${userId}.db`;

/**
 * Wraps a SQLite `connection`. `read(task)` and `write(task)` pass `task` an executor, named `sql`
 * throughout; `write` is one transaction. A connection has one transaction at a time, so a mutex
 * keeps an unrelated statement from joining a transaction that then rolls back.
 */
export async function openDatabase(connection, migrations = MIGRATIONS) {
  // A commit then appends to one file, where the default journal writes each page twice.
  // An app is killed rather than closed, so each start reads that file: checkpoints keep it short.
  await connection.execAsync(
    `PRAGMA journal_mode = WAL; PRAGMA wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`,
  );
  await migrate(connection, migrations);
  const sql = createExecutor(connection);
  const mutex = new Mutex();
  const listeners = new Set();

  return {
    read: (task) => mutex.runExclusive(() => task(sql)),
    async write(task) {
      const result = await mutex.runExclusive(() => runInTransaction(connection, () => task(sql)));
      for (const listener of listeners) listener();
      return result;
    },
    /** Calls `listener` after each commit. Returns the function that unsubscribes. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.closeAsync()),
  };
}
