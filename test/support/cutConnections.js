import { withAdminClient } from '../../dev/postgres.js';

/** Terminates every connection to the database of `server`, as a PostgreSQL restart would. */
export async function cutConnections({ databaseUrl }) {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  await withAdminClient((client) =>
    client.query('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [
      databaseName,
    ]),
  );
}
