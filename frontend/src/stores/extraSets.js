// The sets that a learner starts by choice. Each resolves to its run, resumed if it is unfinished.
import {
  MAX_REDO_LENGTH,
  MAX_TEST_OUT_LENGTH,
  TOPIC_SET_LENGTH,
} from '@ascentile/rules/curriculum';
import { isOfflineError } from '../api/client.js';
import { listRedoQuestionIds } from '../offline/mistakes.js';

export function startTopicSet({ practice }, topicId) {
  return practice.startRun(`topic:${topicId}`, () =>
    practice.loadTopicSet({ topicId }, TOPIC_SET_LENGTH),
  );
}

export function startTestOut({ practice }, topicId) {
  return practice.startRun(`test-out:${topicId}`, async () => {
    const set = await practice.loadTopicSet({ topicId, stopWhenKnown: true }, MAX_TEST_OUT_LENGTH);
    return { ...set, title: `Test out: ${set.title}` };
  });
}

/** Offline, makes do with the questions that are stored, if there are any. */
async function loadRedoQuestionIds({ course, database }, topicId) {
  const listIds = ({ storedOnly }) =>
    database.read((sql) =>
      listRedoQuestionIds(sql, { topicId, storedOnly, limit: MAX_REDO_LENGTH }),
    );
  const mistakeIds = await listIds({ storedOnly: false });
  try {
    await course.ensureSeenQuestions(mistakeIds);
  } catch (error) {
    if (!isOfflineError(error) || (await listIds({ storedOnly: true })).length === 0) throw error;
  }
  const storedIds = await listIds({ storedOnly: true });
  if (mistakeIds.length > 0 && storedIds.length === 0) throw course.createMissingQuestionError();
  return storedIds;
}

/** A null `topicId` takes the mistakes of every topic. */
export function startRedoSet(account, topicId) {
  return account.practice.startRun(`redo:${topicId ?? 'all'}`, async () => {
    const questionIds = await loadRedoQuestionIds(account, topicId);
    return { title: 'Your mistakes', source: { questionIds }, questionCount: questionIds.length };
  });
}
