import { userInfo } from 'node:os';
import { QueryTypes, Sequelize } from 'sequelize';

export const CONNECTION_TIMEOUT_MS = 5000;

/** Like psql, connects as the operating-system user when `databaseUrl` names none. */
export function resolveDatabaseUrl(databaseUrl) {
  const url = new URL(databaseUrl);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export function openDatabase(databaseUrl) {
  return new Sequelize(resolveDatabaseUrl(databaseUrl), {
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: 10, acquire: 15_000 },
    dialectOptions: { connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
  });
}

/** Runs `sql`, whose `$name` parameters come from `bind`, and returns its rows. */
export function selectRows(database, sql, bind, transaction) {
  return database.query(sql, { bind, transaction, type: QueryTypes.SELECT });
}
