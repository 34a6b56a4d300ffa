import { mock } from 'node:test';
import pg from 'pg';

/** Returns how many SQL statements `server` runs on its pool's connections during `task`. */
export async function countStatements({ context: { database } }, task) {
  const connections = new Set();
  database.addHook('afterPoolAcquire', 'countStatements', (connection) => {
    connections.add(connection);
  });
  const query = mock.method(pg.Client.prototype, 'query');
  await task();
  query.mock.restore();
  database.removeHook('afterPoolAcquire', 'countStatements');
  return query.mock.calls.filter((call) => connections.has(call.this)).length;
}
