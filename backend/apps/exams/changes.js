// The one path by which a test changes.
import {
  endSection,
  getCurrentSection,
  getFinalDeadline,
  isLive,
  isSectionRunning,
  LIVE_STATUSES,
  settleTest,
} from '@ascentile/rules/examClock';
import { selectTestQuestion } from '@ascentile/rules/examSelection';
import { Op } from 'sequelize';
import { runTransaction } from '../../server/transactions.js';
import { getProfile } from '../accounts/service.js';
import { closeTest } from './closing.js';
import { attachQuestions, listCandidates } from './pool.js';
import { getOwnTest, isAnswered, listItems } from './rows.js';
import { SCORE_FIELDS, serializeTest } from './serializers.js';

const NO_SCORES = Object.fromEntries(SCORE_FIELDS.map((field) => [field, null]));

async function addNextItem(context, test, items, transaction) {
  const section = getCurrentSection(test);
  const candidates = await listCandidates(context, test, section, transaction);
  const candidate = selectTestQuestion(section, candidates, items);
  if (!candidate) return null;
  const item = {
    ...candidate,
    testId: test.id,
    sectionId: section.id,
    number: items.length + 1,
    questionId: candidate.id,
  };
  await context.models.TestItem.create(item, { transaction });
  return item;
}

/** Returns the item that awaits an answer, selecting it first if necessary, or null. */
async function ensureOpenItem(context, test, transaction) {
  const section = getCurrentSection(test);
  const items = await listItems(context, { testId: test.id, sectionId: section.id }, transaction);
  const openItem =
    items.find((item) => !isAnswered(item)) ??
    (await addNextItem(context, test, items, transaction));
  return openItem && (await attachQuestions(context, section, [openItem], transaction))[0];
}

/** Returns `test` and its `openItem`. A running section with no question left ends here. */
async function advanceTest(context, test, now, transaction) {
  const isAsking = isSectionRunning(test, now) && getCurrentSection(test).kind !== 'essay';
  if (!isAsking) return { test, openItem: null };
  const openItem = await ensureOpenItem(context, test, transaction);
  return { test: openItem ? test : endSection(test, now), openItem };
}

async function saveTest(context, stored, changed, transaction) {
  const hasJustEnded = isLive(stored) && !isLive(changed);
  const test = {
    ...changed,
    ...(hasJustEnded && (await closeTest(context, changed, transaction))),
    ...(changed.status === 'abandoned' && NO_SCORES),
    finalDeadline: getFinalDeadline(changed),
  };
  await context.models.PracticeTest.update(test, { where: { id: test.id }, transaction });
  return test;
}

/**
 * Stores the state that `change(test, now, transaction)` returns, and returns it in its API shape.
 * `change` gets the test as stored, with no deadline applied.
 */
export function changeStoredTest(context, userId, testId, change) {
  return runTransaction(context.database, async (transaction) => {
    // Locking the profile, as starting and syncing do, orders all changes and rules out deadlock.
    await getProfile(context, userId, transaction);
    const stored = await getOwnTest(context, userId, testId, transaction);
    const now = context.clock.now();
    const changed = await change(stored, now, transaction);
    const { test, openItem } = await advanceTest(context, changed, now, transaction);
    const saved = test === stored ? test : await saveTest(context, stored, test, transaction);
    return serializeTest(saved, openItem, now);
  });
}

/** Like changeStoredTest, but `change` gets the test with its passed deadlines applied. */
export function changeTest(context, userId, testId, change) {
  return changeStoredTest(context, userId, testId, (test, now, transaction) =>
    change(settleTest(test, now), now, transaction),
  );
}

export const refreshTest = (context, userId, testId) =>
  changeStoredTest(context, userId, testId, settleTest);

/** Ends the live tests that match `where` and have passed their final deadline. */
export async function sweepTests(context, where = {}) {
  const dueTests = await context.models.PracticeTest.findAll({
    attributes: ['id', 'userId'],
    where: { ...where, status: LIVE_STATUSES, finalDeadline: { [Op.lte]: context.clock.now() } },
    raw: true,
  });
  for (const { id, userId } of dueTests) await refreshTest(context, userId, id);
}
