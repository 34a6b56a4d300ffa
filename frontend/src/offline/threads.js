// The phone's copy of the server's threads and messages.
import { formatPlaceholders } from './database.js';

const THREAD_COLUMNS = [
  'id',
  'lessonId',
  'stepIndex',
  'questionId',
  'title',
  'learnerName',
  'tutorName',
  'tutorId',
  'status',
  'lastMessageAt',
  'lastSenderRole',
  'preview',
  'messageCount',
  'receivedCount',
  'readCount',
  'changeId',
];
const MESSAGE_COLUMNS = ['threadId', 'position', 'senderId', 'clientId', 'body', 'sentAt'];
const RESET_COUNTS = `messageCount = 0, receivedCount = 0, readCount = 0,
  storedCount = 0, seenCount = 0, notifiedCount = 0`;

const pickColumns = (row, columns) =>
  Object.fromEntries(columns.map((column) => [column, row[column]]));

export const readThread = (sql, threadId) =>
  sql.get('SELECT * FROM threads WHERE id = ?', [threadId]);

/** Events and replies can arrive out of order, so an older version of `thread` is ignored. */
export async function saveThread(sql, thread) {
  const stored = await readThread(sql, thread.id);
  if (stored?.changeId > thread.changeId) return;
  const seenCount = Math.max(stored?.seenCount ?? 0, thread.readCount);
  await sql.upsert('threads', [{ ...pickColumns(thread, THREAD_COLUMNS), seenCount }]);
}

async function advanceStoredCount(sql, threadId) {
  let { storedCount } = await readThread(sql, threadId);
  const rows = await sql.all('SELECT position FROM messages WHERE threadId = ? AND position > ?', [
    threadId,
    storedCount,
  ]);
  const positions = new Set(rows.map(({ position }) => position));
  while (positions.has(storedCount + 1)) storedCount++;
  await sql.run('UPDATE threads SET storedCount = ? WHERE id = ?', [storedCount, threadId]);
}

/** A message that the server holds leaves the outbox, even if its acknowledgement never came. */
export async function saveMessages(sql, threadId, messages) {
  await sql.upsert(
    'messages',
    messages.map((message) => pickColumns(message, MESSAGE_COLUMNS)),
  );
  const clientIds = messages.map(({ clientId }) => clientId);
  await sql.run(
    `DELETE FROM message_outbox WHERE clientId IN ${formatPlaceholders(clientIds)}`,
    clientIds,
  );
  await advanceStoredCount(sql, threadId);
}

/** Forgets all that came from the server. Unsent messages and their threads stay. */
export async function clearThreads(sql) {
  await sql.run('DELETE FROM messages');
  await sql.run('DELETE FROM threads WHERE id NOT IN (SELECT threadId FROM message_outbox)');
  await sql.run(`UPDATE threads SET changeId = 0, ${RESET_COUNTS}`);
}

/** Has no effect while some of the thread's messages are not on the phone. */
export const markThreadSeen = (sql, threadId) =>
  sql.run(
    'UPDATE threads SET seenCount = receivedCount WHERE id = ? AND storedCount >= messageCount',
    [threadId],
  );

export const markThreadNotified = (sql, { id, receivedCount }) =>
  sql.run('UPDATE threads SET notifiedCount = ? WHERE id = ?', [receivedCount, id]);

/** For a thread that another tutor took, or whose learner deleted their account. */
export const markThreadUnavailable = (sql, threadId) =>
  sql.run('UPDATE threads SET isUnavailable = 1 WHERE id = ? AND changeId > 0', [threadId]);

/** Erases what the server sent about the learner. Unsent replies stay, for the tutor to delete. */
export async function eraseThreadContent(sql, threadId) {
  await sql.run('DELETE FROM messages WHERE threadId = ?', [threadId]);
  await sql.run(
    `UPDATE threads SET learnerName = NULL, preview = NULL, ${RESET_COUNTS} WHERE id = ?`,
    [threadId],
  );
}

export const listThreadIds = async (sql) =>
  (await sql.all('SELECT id FROM threads')).map(({ id }) => id);

export const listUnsentThreadIds = async (sql) =>
  (await sql.all('SELECT DISTINCT threadId FROM message_outbox')).map(({ threadId }) => threadId);

/** Has no effect on a thread with unsent messages. */
export async function deleteThread(sql, threadId) {
  if (await sql.get('SELECT 1 FROM message_outbox WHERE threadId = ?', [threadId])) return;
  await sql.run('DELETE FROM messages WHERE threadId = ?', [threadId]);
  await sql.run('DELETE FROM threads WHERE id = ?', [threadId]);
}

export const listIncompleteThreads = (sql, limit) =>
  sql.all(
    `SELECT id FROM threads WHERE messageCount > storedCount AND isUnavailable = 0
     ORDER BY lastMessageAt DESC LIMIT ?`,
    [limit],
  );

export const listThreadsToNotify = (sql) =>
  sql.all(
    'SELECT * FROM threads WHERE receivedCount > seenCount AND receivedCount > notifiedCount',
  );

/** Returns the threads that were read here since the server was last told. */
export const listThreadsToReport = (sql) =>
  sql.all('SELECT * FROM threads WHERE seenCount > readCount AND isUnavailable = 0');
