// JSON values that are read and written whole, by key.

export async function readDocument(sql, key) {
  const row = await sql.get('SELECT value FROM documents WHERE key = ?', [key]);
  return row && JSON.parse(row.value);
}

export const writeDocument = (sql, key, value) =>
  sql.upsert('documents', [{ key, value: JSON.stringify(value) }]);

export const deleteDocument = (sql, key) => sql.run('DELETE FROM documents WHERE key = ?', [key]);
