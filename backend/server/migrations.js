import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { Umzug } from 'umzug';
import { selectRows } from './database.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

// Umzug's own storage writes outside the transaction, so it could record a rolled-back migration.
function createStorage(database, transaction) {
  const query = (sql, bind) => selectRows(database, sql, bind, transaction);
  return {
    async executed() {
      const [{ table }] = await query(`SELECT to_regclass('schema_migrations') AS "table"`);
      return table
        ? (await query('SELECT name FROM schema_migrations')).map(({ name }) => name)
        : [];
    },
    logMigration: ({ name }) => query('INSERT INTO schema_migrations VALUES ($name)', { name }),
    unlogMigration: ({ name }) =>
      query('DELETE FROM schema_migrations WHERE name = $name', { name }),
  };
}

function createMigrator(database, transaction) {
  return new Umzug({
    migrations: {
      glob: ['*.sql', { cwd: MIGRATIONS_DIRECTORY }],
      resolve: ({ name, path }) => ({
        name,
        up: async () => database.query(await readFile(path, 'utf8'), { transaction }),
      }),
    },
    storage: createStorage(database, transaction),
    logger: undefined,
  });
}

export async function assertMigrated(database) {
  const pending = await createMigrator(database).pending();
  if (pending.length > 0) {
    throw new Error(`migration ${pending[0].name} is pending: run "npm run migrate"`);
  }
}

/**
 * Applies all pending migrations or none, and returns their names. Safe to run concurrently.
 * `to`, if given, names the last migration to apply.
 */
export function applyMigrations(database, { to } = {}) {
  return database.transaction(async (transaction) => {
    await database.query(
      `SELECT pg_advisory_xact_lock(hashtext('schema_migrations'));
       CREATE TABLE IF NOT EXISTS schema_migrations (name text PRIMARY KEY)`,
      { transaction },
    );
    return (await createMigrator(database, transaction).up({ to })).map(({ name }) => name);
  });
}
