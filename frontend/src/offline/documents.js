// JSON values that are read and written whole, by key.
import { formatPlaceholders } from './database.js';

export async function readDocument(sql, key) {
  const row = await sql.get('SELECT value FROM documents WHERE key = ?', [key]);
  return row && JSON.parse(row.value);
}

/** Returns the value of each of `keys`, or null, from one statement. */
export async function readDocuments(sql, keys) {
  const rows = await sql.all(
    `SELECT key, value FROM documents WHERE key IN ${formatPlaceholders(keys)}`,
    keys,
  );
  const values = new Map(rows.map(({ key, value }) => [key, JSON.parse(value)]));
  return keys.map((key) => values.get(key) ?? null);
}

export const writeDocument = (sql, key, value) =>
  sql.upsert('documents', [{ key, value: JSON.stringify(value) }]);

export const deleteDocument = (sql, key) => sql.run('DELETE FROM documents WHERE key = ?', [key]);
