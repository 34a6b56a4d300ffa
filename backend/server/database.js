import { userInfo } from 'node:os';
import pg from 'pg';
import { ConnectionError, DatabaseError, QueryTypes, Sequelize } from 'sequelize';

export const CONNECTION_TIMEOUT_MS = 5000;
export const DEFAULT_POOL_SIZE = 10;

// Without it, a server whose host freezes or vanishes would keep its row locks for hours.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

// The SQLSTATE codes with which PostgreSQL ends a session.
const SESSION_END_CODES = /^(08|57P|25P03)/;

/** Like psql, connects as the operating-system user when `databaseUrl` names none. */
export function resolveDatabaseUrl(databaseUrl) {
  const url = new URL(databaseUrl);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export function openDatabase({ databaseUrl, databasePoolSize = DEFAULT_POOL_SIZE }) {
  return new Sequelize(resolveDatabaseUrl(databaseUrl), {
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: databasePoolSize, acquire: 15_000 },
    dialectOptions: {
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    },
  });
}

/** Whether `error` means that a connection could not be opened, or was lost during a statement. */
export function isConnectionFailure(error) {
  if (error instanceof ConnectionError) return true;
  const cause = error.parent ?? error;
  if (cause instanceof pg.DatabaseError) return SESSION_END_CODES.test(cause.code);
  // The statement failed with no answer from PostgreSQL.
  return error instanceof DatabaseError;
}

/** Returns one line about `error` for an operator. */
export function describeFailure(error) {
  if (!(error instanceof ConnectionError)) return error.message;
  // The message is empty when the host has several addresses, as localhost often does.
  return `no connection to DATABASE_URL: ${error.message || error.parent.code}`;
}

/** Runs `sql`, whose `$name` parameters come from `bind`, and returns its rows. */
export function selectRows(database, sql, bind, transaction) {
  return database.query(sql, { bind, transaction, type: QueryTypes.SELECT });
}
