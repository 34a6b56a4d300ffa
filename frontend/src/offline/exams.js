// What the phone stores about practice tests. It never stores their questions.
import { sortBy } from '@ascentile/rules/collections';
import { readDocument, writeDocument } from './documents.js';
import { listDrafts, readDraft, writeDraft } from './drafts.js';

export const TEST_HISTORY_KEY = 'testHistory';

/** Returns the learner's tests, newest first. */
export const readTestHistory = async (sql) => (await readDocument(sql, TEST_HISTORY_KEY)) ?? [];

export const writeTestHistory = (sql, tests) => writeDocument(sql, TEST_HISTORY_KEY, tests);

export async function saveTestSummary(sql, { question, essayDraft, ...summary }) {
  const others = (await readTestHistory(sql)).filter(({ id }) => id !== summary.id);
  await writeTestHistory(sql, sortBy([summary, ...others], ({ startedAt }) => startedAt).reverse());
}

/** Returns `{ testId, leave, answer, essayBody, essayPrompt }`: what the server has yet to receive. */
export const readTestOutbox = (sql) => readDocument(sql, 'testOutbox');

export const writeTestOutbox = (sql, outbox) => writeDocument(sql, 'testOutbox', outbox);

/** Stores a test's essay among the learner's drafts, after any text already drafted for `prompt`. */
export async function appendEssayDraft(sql, { id, testId, prompt, body }) {
  const existing = await readDraft(sql, 'essay', prompt.id);
  const fullBody = existing ? `${existing.body}\n\n${body}` : body;
  await writeDraft(sql, 'essay', prompt.id, { id, testId, prompt, body: fullBody, elapsedMs: 0 });
}

/** Returns the draft that the test with `testId` left, or null once the learner has edited it. */
export const findTestEssayDraft = async (sql, testId) =>
  (await listDrafts(sql, 'essay')).find((draft) => draft.testId === testId) ?? null;
