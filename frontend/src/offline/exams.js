// What the phone stores about practice tests. It never stores their questions.
import { sortBy } from '@ascentile/rules/collections';
import { readDocument, writeDocument } from './documents.js';

/** Returns the learner's tests, newest first. */
export const readTestHistory = async (sql) => (await readDocument(sql, 'testHistory')) ?? [];

export const writeTestHistory = (sql, tests) => writeDocument(sql, 'testHistory', tests);

export async function saveTestSummary(sql, { question, essayDraft, ...summary }) {
  const others = (await readTestHistory(sql)).filter(({ id }) => id !== summary.id);
  await writeTestHistory(sql, sortBy([summary, ...others], ({ startedAt }) => startedAt).reverse());
}

/** Returns `{ testId, leave, answer, essayBody }`: what the server has yet to receive. */
export const readTestOutbox = (sql) => readDocument(sql, 'testOutbox');

export const writeTestOutbox = (sql, outbox) => writeDocument(sql, 'testOutbox', outbox);
