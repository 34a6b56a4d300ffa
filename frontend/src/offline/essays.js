// The phone's copy of the learner's essays, and of the prompts.
import { readDocument, writeDocument } from './documents.js';

const PROMPTS_KEY = 'essayPrompts';

export const readPrompts = (sql) => readDocument(sql, PROMPTS_KEY);

export const writePrompts = (sql, prompts) => writeDocument(sql, PROMPTS_KEY, prompts);

function toEssay({ body, isSeen }) {
  const essay = JSON.parse(body);
  return { ...essay, isNew: essay.status === 'returned' && !essay.readAt && !isSeen };
}

/** Replies can arrive out of order, so an older version of `essay` is ignored. */
export async function saveEssay(sql, essay) {
  const { id, promptId, status, createdAt, readAt, changeId } = essay;
  const stored = await sql.get('SELECT changeId FROM essays WHERE id = ?', [id]);
  if (stored?.changeId > changeId) return;
  const body = JSON.stringify(essay);
  await sql.upsert('essays', [{ id, promptId, status, createdAt, readAt, changeId, body }]);
}

export const clearEssays = (sql) => sql.run('DELETE FROM essays');

export async function readEssay(sql, essayId) {
  const row = await sql.get('SELECT body, isSeen FROM essays WHERE id = ?', [essayId]);
  return row && toEssay(row);
}

export async function listEssays(sql, limit) {
  const statement = 'SELECT body, isSeen FROM essays ORDER BY createdAt DESC LIMIT ?';
  return (await sql.all(statement, [limit])).map(toEssay);
}

export async function listAnsweredPromptIds(sql) {
  return (await sql.all('SELECT DISTINCT promptId FROM essays')).map(({ promptId }) => promptId);
}

/** Returns the graded essays that the server counts as unread, with `isSeen` and `isNotified`. */
export async function listUnreadGrades(sql) {
  const rows = await sql.all(
    `SELECT body, isSeen, isNotified FROM essays WHERE status = 'returned' AND readAt IS NULL`,
  );
  return rows.map(({ body, ...flags }) => ({ ...JSON.parse(body), ...flags }));
}

export const markEssaySeen = (sql, essayId) =>
  sql.run('UPDATE essays SET isSeen = 1 WHERE id = ?', [essayId]);

export const markEssayNotified = (sql, essayId) =>
  sql.run('UPDATE essays SET isNotified = 1 WHERE id = ?', [essayId]);
