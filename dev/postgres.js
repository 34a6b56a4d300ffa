// Finds the PostgreSQL server that development and tests use, and prepares databases on it.
import { importPack } from '@ascentile/backend/apps/content/service.js';
import { createContext } from '@ascentile/backend/server/context.js';
import { CONNECTION_TIMEOUT_MS, resolveDatabaseUrl } from '@ascentile/backend/server/database.js';
import { listDomainParts } from '@ascentile/backend/server/domains.js';
import { applyMigrations } from '@ascentile/backend/server/migrations.js';
import { PACK_DIRECTORY, readPackChecksum } from '@ascentile/content/build/packChecksum.js';
import pg from 'pg';

/** Returns the URL of `databaseName` on the server of DATABASE_URL, or of the PG* variables. */
export function getDatabaseUrl(databaseName) {
  const { DATABASE_URL, PGHOST = 'localhost', PGPORT = 5432, PGPASSWORD = '' } = process.env;
  const isSocket = PGHOST.startsWith('/');
  const defaultUrl = isSocket
    ? `postgres://localhost:${PGPORT}?host=${PGHOST}`
    : `postgres://${PGHOST}:${PGPORT}`;
  const url = new URL(DATABASE_URL || defaultUrl);
  url.password ||= encodeURIComponent(PGPASSWORD);
  url.pathname = databaseName;
  return resolveDatabaseUrl(url.href);
}

/** Runs `task(client)` on the server's maintenance database. */
export async function withAdminClient(task) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} as ${client.user}: ${error.message || error.code}.\n` +
        'Start it, or set DATABASE_URL to a server and a role that may create databases.',
      { cause: error },
    );
  }
  try {
    return await task(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(client, databaseName) {
  return (
    (await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName])).rowCount > 0
  );
}

/** Creates and migrates `databaseName`, and imports the pack unless its comment says it has it. */
export async function prepareDatabase(client, databaseName) {
  const identifier = pg.escapeIdentifier(databaseName);
  if (!(await hasDatabase(client, databaseName))) {
    await client.query(`CREATE DATABASE ${identifier} ENCODING 'UTF8' TEMPLATE template0`);
  }
  const { rows } = await client.query(
    `SELECT shobj_description(oid, 'pg_database') AS checksum FROM pg_database WHERE datname = $1`,
    [databaseName],
  );
  const checksum = readPackChecksum();
  const context = createContext({ settings: { databaseUrl: getDatabaseUrl(databaseName) } });
  try {
    await applyMigrations(context.database);
    if (checksum !== null && rows[0].checksum === checksum) return;
    await importPack(context, PACK_DIRECTORY, listDomainParts('packTables'));
    await client.query(`COMMENT ON DATABASE ${identifier} IS ${pg.escapeLiteral(checksum)}`);
  } finally {
    await context.database.close();
  }
}
