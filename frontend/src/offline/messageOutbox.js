// The messages that the server has not yet acknowledged.
import { countFailedTry } from '@ascentile/rules/messages';
import { formatPlaceholders } from './database.js';

/** Also stores `thread` if this is its first message. */
export async function enqueueMessage(sql, thread, message) {
  const { id, title, lessonId, stepIndex, questionId } = thread;
  await sql.run(
    `INSERT INTO threads (id, title, lessonId, stepIndex, questionId, lastMessageAt)
     VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT DO UPDATE SET lastMessageAt = excluded.lastMessageAt`,
    [id, title, lessonId, stepIndex, questionId, message.sentAt],
  );
  await sql.upsert('message_outbox', [{ ...message, threadId: id }]);
}

/** Returns the oldest message to send, or null. A failed message holds back its own thread. */
export function readNextMessage(sql, skippedThreadIds) {
  return sql.get(
    `SELECT threadId, clientId, body, lessonId, stepIndex, questionId, tryCount
     FROM message_outbox JOIN threads ON threads.id = threadId
     WHERE threadId NOT IN (SELECT threadId FROM message_outbox WHERE state = 'failed')
       AND threadId NOT IN ${formatPlaceholders(skippedThreadIds)}
     ORDER BY sequence LIMIT 1`,
    skippedThreadIds,
  );
}

/** `failure` is the reason that the user sees. */
export function recordFailedTry(sql, message, failure) {
  const { tryCount, state } = countFailedTry(message);
  return sql.run(
    'UPDATE message_outbox SET tryCount = ?, state = ?, failure = ? WHERE clientId = ?',
    [tryCount, state, failure, message.clientId],
  );
}

export const requeueMessage = (sql, clientId) =>
  sql.run(`UPDATE message_outbox SET state = 'queued', tryCount = 0 WHERE clientId = ?`, [
    clientId,
  ]);

/** Also deletes a thread that this leaves with no messages. */
export async function deleteUnsentMessage(sql, clientId) {
  await sql.run('DELETE FROM message_outbox WHERE clientId = ?', [clientId]);
  await sql.run(
    'DELETE FROM threads WHERE changeId = 0 AND id NOT IN (SELECT threadId FROM message_outbox)',
  );
}

export async function countUnsentMessages(sql) {
  return (await sql.get('SELECT count(*) AS messageCount FROM message_outbox')).messageCount;
}
