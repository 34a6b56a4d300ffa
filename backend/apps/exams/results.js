// A learner's own test records. None of this is paywalled.
import { isLive } from '@ascentile/rules/examClock';
import { getSection, QUESTION_SECTIONS } from '@ascentile/rules/examFormat';
import { selectRows } from '../../server/database.js';
import { createConflictError } from '../../server/errors.js';
import { getEssay } from '../essays/service.js';
import { refreshTest, sweepTests } from './changes.js';
import { attachQuestions } from './pool.js';
import { convertDates, listItems } from './rows.js';
import { serializeReviewItem, serializeSummary } from './serializers.js';

const SELECT_REASONING_ANSWER = `
  SELECT question_id AS "questionId", responses, seconds_spent AS "secondsSpent"
  FROM practice_tests JOIN test_items ON test_id = id
  WHERE user_id = $userId AND status IN ('finished', 'abandoned')
    AND section_id = 'ir' AND question_id = $questionId AND answered_at IS NOT NULL
  ORDER BY answered_at DESC LIMIT 1`;

async function listSummaries({ models }, userId) {
  const rows = await models.PracticeTest.findAll({
    attributes: { exclude: ['essayPrompt', 'essayBody'] },
    where: { userId },
    order: [['startedAt', 'DESC']],
    raw: true,
  });
  return rows.map((row) => serializeSummary(convertDates(row)));
}

export async function listTests(context, userId) {
  await sweepTests(context, { userId });
  return listSummaries(context, userId);
}

/** Adds the essay's status and score, which a tutor supplies after the test has ended. */
export async function getTest(context, userId, testId) {
  const test = await refreshTest(context, userId, testId);
  const essay = test.essayId && (await getEssay(context, test.essayId));
  return { ...test, essayStatus: essay?.status ?? null, essayScore: essay?.score ?? null };
}

/** Returns every question that the test showed, with its key and explanation. */
export async function reviewTest(context, userId, testId) {
  const test = await refreshTest(context, userId, testId);
  if (isLive(test))
    throw createConflictError('test_not_ended', 'You can review a test once it has ended.');
  await context.models.PracticeTest.update(
    { reviewedAt: context.clock.now() },
    { where: { id: testId } },
  );
  const items = [];
  for (const section of QUESTION_SECTIONS) {
    const sectionItems = await listItems(context, { testId, sectionId: section.id });
    items.push(...(await attachQuestions(context, section, sectionItems)));
  }
  return { test, items: items.map(serializeReviewItem) };
}

/** Returns the latest answer to an Integrated Reasoning item in an ended test, or null. */
export async function findReasoningAnswer(context, userId, questionId, transaction) {
  const bind = { userId, questionId };
  const items = await selectRows(context.database, SELECT_REASONING_ANSWER, bind, transaction);
  const [answer] = await attachQuestions(context, getSection('ir'), items, transaction);
  return answer ?? null;
}

/** A live test's answers are left out, because they say which were right. */
export async function exportUserData(context, userId) {
  const practiceTests = [];
  for (const test of await listSummaries(context, userId)) {
    const items = isLive(test) ? [] : await listItems(context, { testId: test.id });
    practiceTests.push({ ...test, answers: items.map(serializeReviewItem) });
  }
  return { practiceTests };
}
