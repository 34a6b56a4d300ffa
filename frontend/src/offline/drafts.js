// Text that is still being typed. `kind` is essay, grade or message.

export async function readDraft(sql, kind, id) {
  const row = await sql.get('SELECT value FROM drafts WHERE kind = ? AND id = ?', [kind, id]);
  return row && JSON.parse(row.value);
}

export async function listDrafts(sql, kind) {
  const rows = await sql.all('SELECT value FROM drafts WHERE kind = ? ORDER BY rowid DESC', [kind]);
  return rows.map(({ value }) => JSON.parse(value));
}

/** A null `value` deletes the draft. */
export function writeDraft(sql, kind, id, value) {
  if (value === null) return sql.run('DELETE FROM drafts WHERE kind = ? AND id = ?', [kind, id]);
  return sql.upsert('drafts', [{ kind, id, value: JSON.stringify(value) }]);
}
