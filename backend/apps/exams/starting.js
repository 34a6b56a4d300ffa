import { createTestState, getFinalDeadline, LIVE_STATUSES } from '@ascentile/rules/examClock';
import { QUESTION_SECTIONS } from '@ascentile/rules/examFormat';
import { listRemainingQuestions } from '@ascentile/rules/examSelection';
import { createConflictError } from '../../server/errors.js';
import { assertAccess, lockProfile, updateProfile } from '../accounts/service.js';
import { pickEssayPrompt } from '../essays/service.js';
import { refreshTest, sweepTests } from './changes.js';
import { listCandidates } from './pool.js';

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
