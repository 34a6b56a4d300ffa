import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { CONNECTION_TIMEOUT_MS, resolveDatabaseUrl } from './database.js';

/**
 * Returns the socket.io `adapter` that relays events between processes, its own `pool`, and
 * `waitForListener`. `onConnectionLost` means that events from other processes may have been missed.
 */
export function createSocketAdapter({ settings, logger, onConnectionLost }) {
  const logError = (error) => logger.warn({ err: error }, 'socket adapter lost its connection');
  const pool = new pg.Pool({
    connectionString: resolveDatabaseUrl(settings.databaseUrl),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // One client listens and one publishes, which keeps events in order.
    max: 2,
  });
  pool.on('error', logError);

  // When PostgreSQL drops the listening client, the adapter neither handles its error, which would
  // end the process, nor releases it, which would exhaust the pool.
  const checkedOutClients = new Set();
  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', (client) => {
    client.on('error', logError);
    client.on('end', () => {
      if (!checkedOutClients.has(client)) return;
      client.release(true);
      onConnectionLost();
    });
  });

  // The adapter calls `connect` only for its listening client.
  let listenerPromise;
  const adapterPool = {
    query: (sql, values) => pool.query(sql, values),
    connect: () => (listenerPromise = pool.connect()),
  };

  // An adapter that is closed before its LISTEN completes never releases the client, so the pool
  // could not end. This query is queued behind that LISTEN.
  const waitForListener = () =>
    listenerPromise.then((client) => client.query('SELECT')).catch(logError);

  return { adapter: createAdapter(adapterPool, { errorHandler: logError }), pool, waitForListener };
}
