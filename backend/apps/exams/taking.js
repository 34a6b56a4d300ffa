// What a learner does during a test. Each function returns the test in its API shape.
import { sumBy } from '@ascentile/rules/collections';
import {
  abandonTest,
  beginSection,
  endSection,
  getCurrentSection,
  isLive,
  isSectionRunning,
  pauseTest,
  resumeTest,
} from '@ascentile/rules/examClock';
import { SECOND_MS } from '@ascentile/rules/time';
import { createConflictError, createInputError } from '../../server/errors.js';
import { changeStoredTest, changeTest } from './changes.js';
import { attachQuestions, listParts } from './pool.js';
import { isAnswered, listItems } from './rows.js';

const createOutOfTurnError = () =>
  createConflictError('out_of_turn', 'That part of the test is not open.');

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
