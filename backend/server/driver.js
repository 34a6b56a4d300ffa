import pg from 'pg';

const NAME_PATTERN = /^\/\* (prepared_\d+) \*\//;

let statementCount = 0;

/** Marks constant `sql` to be planned once for each connection, which Sequelize cannot ask for. */
export const markPrepared = (sql) => `/* prepared_${statementCount++} */ ${sql}`;

class PreparingClient extends pg.Client {
  query(text, ...args) {
    const name = NAME_PATTERN.exec(text)?.[1];
    return super.query(name ? { name, text } : text, ...args);
  }
}

/** Sequelize's `dialectModule`. */
export const driver = { ...pg, Client: PreparingClient };
