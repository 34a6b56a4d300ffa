// For the few statements on the busiest paths. Sequelize cannot ask PostgreSQL to keep a plan, so
// these go to the driver, on a connection from Sequelize's pool.
import { DatabaseError } from 'sequelize';
import { selectRows } from './database.js';

const PARAMETER_NAME_PATTERN = /(?<=\$)\w+/g;

/** `name` must be unique, and `sql` takes `$name` parameters. */
export function defineStatement(name, sql) {
  const parameterNames = [...new Set(sql.match(PARAMETER_NAME_PATTERN))];
  const text = sql.replace(PARAMETER_NAME_PATTERN, (match) => parameterNames.indexOf(match) + 1);
  return { name, sql, text, parameterNames };
}

/** Like selectRows, for a `statement` from defineStatement. */
export async function runStatement(database, statement, bind, transaction) {
  const { name, sql, text, parameterNames } = statement;
  // Sequelize keeps a transaction's connection private.
  if (transaction) return selectRows(database, sql, bind, transaction);

  const values = parameterNames.map((parameterName) => bind[parameterName]);
  const connection = await database.connectionManager.getConnection({ type: 'write' });
  try {
    return (await connection.query({ name, text, values })).rows;
  } catch (error) {
    throw new DatabaseError(error);
  } finally {
    database.connectionManager.releaseConnection(connection);
  }
}
