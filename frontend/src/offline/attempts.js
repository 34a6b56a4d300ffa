// The attempt log. Every change to it goes through here, which keeps the derived tables right.
import { indexBy } from '@ascentile/rules/collections';
import { MAX_QUESTION_SECONDS } from '@ascentile/rules/selection';
import { getNextTimestamp } from '@ascentile/rules/sync';
import { SECOND_MS } from '@ascentile/rules/time';
import { formatPlaceholders } from './database.js';
import { invalidateEstimate } from './estimate.js';
import { refreshMastery } from './mastery.js';

// Test questions never reach the phone, so their attempts cannot be reviewed or redone here.
async function refreshLatestAttempts(sql, questionIds) {
  const placeholders = formatPlaceholders(questionIds);
  await sql.run(`DELETE FROM latest_attempts WHERE questionId IN ${placeholders}`, questionIds);
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  await sql.run(
    `INSERT INTO latest_attempts
     SELECT questionId, id, topicId, correct, max(answeredAt) FROM attempts
     WHERE questionId IN ${placeholders} AND context <> 'test' GROUP BY questionId`,
    questionIds,
  );
}

async function refreshDerivedData(sql, { added = [], altered = [] }) {
  const changed = [...added, ...altered];
  if (changed.length === 0) return;
  await refreshMastery(sql, added, altered);
  await refreshLatestAttempts(
    sql,
    changed.map(({ questionId }) => questionId),
  );
  await invalidateEstimate(sql, changed);
}

/** Stores an answer given on this phone, unsynced, and returns the attempt. */
export async function recordAttempt(sql, { id, question, chosenIndex, elapsedMs, context, now }) {
  const { latest } = await sql.get('SELECT max(answeredAt) AS latest FROM attempts');
  const attempt = {
    id,
    questionId: question.id,
    topicId: question.topicId,
    familyId: question.familyId,
    difficulty: question.difficulty,
    chosenIndex,
    correct: chosenIndex === question.correctIndex,
    secondsSpent: Math.min(MAX_QUESTION_SECONDS, Math.round(elapsedMs / SECOND_MS)),
    context,
    answeredAt: getNextTimestamp(latest, now),
    synced: false,
  };
  await sql.upsert('attempts', [attempt]);
  await refreshDerivedData(sql, { added: [attempt] });
  return attempt;
}

const SERVER_SET_FIELDS = ['answeredAt', 'correct', 'difficulty', 'topicId', 'secondsSpent'];

/** Stores the server's copies, which win: it may have corrected a time, a key or a difficulty. */
export async function saveServerAttempts(sql, attempts) {
  const ids = attempts.map(({ id }) => id);
  const storedRows = await sql.all(
    `SELECT * FROM attempts WHERE id IN ${formatPlaceholders(ids)}`,
    ids,
  );
  const storedById = indexBy(storedRows, ({ id }) => id);
  const altered = attempts.flatMap((attempt) => {
    const stored = storedById.get(attempt.id);
    const differs = stored && SERVER_SET_FIELDS.some((field) => stored[field] !== attempt[field]);
    return differs ? [stored, attempt] : [];
  });
  await sql.upsert('attempts', attempts);
  await refreshDerivedData(sql, {
    added: attempts.filter(({ id }) => !storedById.has(id)),
    altered,
  });
}

export async function deleteAttempt(sql, attempt) {
  await sql.run('DELETE FROM attempts WHERE id = ?', [attempt.id]);
  await refreshDerivedData(sql, { altered: [attempt] });
}

export function listDiagnosticAttempts(sql) {
  return sql.all(`SELECT * FROM attempts WHERE context = 'diagnostic' ORDER BY answeredAt`);
}

export async function countDiagnosticAttempts(sql) {
  const row = await sql.get(
    `SELECT count(*) AS attemptCount FROM attempts WHERE context = 'diagnostic'`,
  );
  return row.attemptCount;
}
