// What the message screens show: stored threads and messages, merged with the outbox.
import { getMessagePreview, getThreadTitle } from '@ascentile/rules/messages';
import { readCatalog } from './content.js';
import { listDrafts } from './drafts.js';
import { readThread } from './threads.js';

export async function countUnreadMessages(sql) {
  const { unreadCount } = await sql.get(
    `SELECT total(receivedCount - seenCount) AS unreadCount FROM threads
     WHERE receivedCount > seenCount`,
  );
  return unreadCount;
}

// 'failed' sorts before 'queued', so min() gives 'failed' if any message has failed.
const SELECT_SUMMARIES = `
  SELECT *, receivedCount - seenCount AS unreadCount,
    (SELECT min(state) FROM message_outbox WHERE threadId = threads.id) AS unsentState,
    (SELECT body FROM message_outbox WHERE threadId = threads.id ORDER BY sequence DESC) AS unsentBody
  FROM threads`;

const FILTER_CONDITIONS = {
  all: 'true',
  unread: 'receivedCount > seenCount',
  waiting: `status = 'open'`,
};

function toSummary({ unsentBody, ...thread }) {
  return unsentBody === null ? thread : { ...thread, preview: getMessagePreview(unsentBody) };
}

/** Returns the latest threads, each with its `unreadCount` and its `unsentState`, if any. */
export async function listThreadSummaries(sql, filter, limit) {
  const rows = await sql.all(
    `${SELECT_SUMMARIES} WHERE ${FILTER_CONDITIONS[filter]} ORDER BY lastMessageAt DESC LIMIT ?`,
    [limit],
  );
  return rows.map(toSummary);
}

export async function listUnsentThreadSummaries(sql) {
  const rows = await sql.all(
    `${SELECT_SUMMARIES} WHERE id IN (SELECT threadId FROM message_outbox)`,
  );
  return rows.map(toSummary);
}

/** Returns the `thread` or null, and its `messages`: the unsent and `limit` sent, newest first. */
export async function readConversation(sql, threadId, limit) {
  const unsent = await sql.all(
    'SELECT * FROM message_outbox WHERE threadId = ? ORDER BY sequence DESC',
    [threadId],
  );
  const sent = await sql.all(
    `SELECT *, 'sent' AS state FROM messages WHERE threadId = ? ORDER BY position DESC LIMIT ?`,
    [threadId, limit],
  );
  return { thread: await readThread(sql, threadId), messages: [...unsent, ...sent] };
}

/** Returns the thread about this step or question that is not closed, or null. */
export function findActiveThread(sql, { lessonId, stepIndex, questionId }) {
  return sql.get(
    `SELECT * FROM threads WHERE status <> 'closed'
       AND (questionId = ? OR (lessonId = ? AND stepIndex = ?))
     ORDER BY lastMessageAt DESC LIMIT 1`,
    [questionId, lessonId, stepIndex],
  );
}

/** Returns the thread about `subject` whose first message was typed but not sent, or null. */
export async function findDraftedThread(sql, subject) {
  for (const { thread } of await listDrafts(sql, 'message')) {
    const hasSubject = Object.keys(subject).every((field) => thread[field] === subject[field]);
    if (hasSubject && !(await readThread(sql, thread.id))) return thread;
  }
  return null;
}

/** Returns the title that a new thread has until the server names it. */
export async function readSubjectTitle(sql, { lessonId, questionId }) {
  const catalog = await readCatalog(sql);
  const question = await sql.get('SELECT topicId FROM questions WHERE id = ?', [questionId]);
  if (questionId && !question) return 'Practice test';
  return getThreadTitle({
    lesson: catalog?.lessons.find(({ id }) => id === lessonId),
    topic: catalog?.topics.find(({ id }) => id === question?.topicId),
  });
}
