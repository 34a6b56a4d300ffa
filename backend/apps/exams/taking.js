// What a learner does during a test. Each function returns the test in its API shape.
import { sumBy } from '@ascentile/rules/collections';
import {
  abandonTest,
  beginSection,
  createTestState,
  endSection,
  getCurrentSection,
  getFinalDeadline,
  isLive,
  isSectionRunning,
  LIVE_STATUSES,
  pauseTest,
  resumeTest,
} from '@ascentile/rules/examClock';
import { QUESTION_SECTIONS } from '@ascentile/rules/examFormat';
import { listRemainingQuestions } from '@ascentile/rules/examSelection';
import { SECOND_MS } from '@ascentile/rules/time';
import { createConflictError, createInputError } from '../../server/errors.js';
import { assertAccess, lockProfile, updateProfile } from '../accounts/service.js';
import { pickEssayPrompt } from '../essays/service.js';
import { changeStoredTest, changeTest, refreshTest, sweepTests } from './changes.js';
import { attachQuestions, listCandidates, listParts } from './pool.js';
import { isAnswered, listItems } from './rows.js';

const createOutOfTurnError = () =>
  createConflictError('out_of_turn', 'That part of the test is not open.');

const createNoContentError = () =>
  createConflictError(
    'no_test_content',
    'This course does not have enough questions for a practice test.',
  );

async function assertPoolFillsTest(context, test, transaction) {
  for (const section of QUESTION_SECTIONS) {
    const candidates = await listCandidates(context, test, section, transaction);
    const questionCount = listRemainingQuestions(section, candidates, []).length;
    if (questionCount < section.slots.length) throw createNoContentError();
  }
}

async function createTest(context, userId, transaction) {
  const profile = await assertAccess(context, userId, 'test', transaction);
  const essayPrompt = await pickEssayPrompt(context, userId, transaction);
  if (!essayPrompt) throw createNoContentError();
  const state = createTestState(context.clock.now());
  const test = await context.models.PracticeTest.create(
    { ...state, userId, essayPrompt, essayBody: '', finalDeadline: getFinalDeadline(state) },
    { transaction },
  );
  await assertPoolFillsTest(context, test, transaction);
  if (profile.subscriptionStatus === 'trialing') {
    await updateProfile(context, userId, { trialTestUsed: true }, transaction);
  }
  return test;
}

/** Returns the learner's live test if there is one, so a repeated start is harmless. */
export async function startTest(context, userId) {
  await sweepTests(context, { userId });
  const { id } = await context.database.transaction(async (transaction) => {
    await lockProfile(context, userId, transaction);
    const where = { userId, status: LIVE_STATUSES };
    const liveTest = await context.models.PracticeTest.findOne({ where, transaction });
    return liveTest ?? createTest(context, userId, transaction);
  });
  return refreshTest(context, userId, id);
}

function assertSectionRunning(test, sectionId, now) {
  if (!isSectionRunning(test, now) || getCurrentSection(test).id !== sectionId)
    throw createOutOfTurnError();
}

/** `isFinal` also ends the section. */
export function saveEssay(context, userId, testId, { body, isFinal }) {
  return changeTest(context, userId, testId, (test, now) => {
    assertSectionRunning(test, 'essay', now);
    const saved = { ...test, essayBody: body, lastActiveAt: now };
    return isFinal ? endSection(saved, now) : saved;
  });
}

export function beginNextSection(context, userId, testId, { sectionId }) {
  return changeTest(context, userId, testId, (test, now) => {
    const isNext = test.status === 'in_progress' && getCurrentSection(test).id === sectionId;
    return isNext ? beginSection(test, now) : test;
  });
}

/** Returns whether every one of `responses` is right. */
function markResponses(question, responses) {
  const parts = listParts(question);
  const isComplete =
    responses.length === parts.length &&
    parts.every(({ options }, index) => responses[index] < options.length);
  if (!isComplete) throw createInputError({ responses: 'Choose one option for each part.' });
  return parts.every(({ correctIndex }, index) => responses[index] === correctIndex);
}

export function answerQuestion(context, userId, testId, { sectionId, number, responses }) {
  return changeTest(context, userId, testId, async (test, now, transaction) => {
    assertSectionRunning(test, sectionId, now);
    const items = await listItems(context, { testId, sectionId }, transaction);
    const openItem = items.find((item) => !isAnswered(item));
    if (openItem?.number !== number) throw createOutOfTurnError();

    const [{ question }] = await attachQuestions(
      context,
      getCurrentSection(test),
      [openItem],
      transaction,
    );
    const sectionSeconds = Math.round((now - test.sectionStartsAt) / SECOND_MS);
    const earlierSeconds = sumBy(items.filter(isAnswered), ({ secondsSpent }) => secondsSpent);
    await context.models.TestItem.update(
      {
        responses,
        correct: markResponses(question, responses),
        secondsSpent: Math.max(0, sectionSeconds - earlierSeconds),
        answeredAt: now,
      },
      { where: { testId, sectionId, number }, transaction },
    );
    return { ...test, lastActiveAt: now };
  });
}

export function reportLeave(context, userId, testId, { pauseId, leftAt }) {
  return changeStoredTest(context, userId, testId, (test, now) =>
    pauseTest(test, { pauseId, leftAt: leftAt ?? now }, now),
  );
}

export const endPause = (context, userId, testId) =>
  changeTest(context, userId, testId, resumeTest);

export function quitTest(context, userId, testId) {
  return changeTest(context, userId, testId, (test, now) =>
    isLive(test) ? abandonTest(test, 'quit', now) : test,
  );
}
