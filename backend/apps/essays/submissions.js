// What a learner does with essays.
import {
  countWords,
  findEssayError,
  MAX_PENDING_ESSAYS,
  PENDING_STATUSES,
} from '@ascentile/rules/essays';
import { normalizeText } from '@ascentile/rules/text';
import { UniqueConstraintError } from 'sequelize';
import { createConflictError } from '../../server/errors.js';
import { runAfterCommit, runTransaction } from '../../server/transactions.js';
import { assertAccess } from '../accounts/service.js';
import { beginChange } from '../study/service.js';
import { announceEssay, changeEssay } from './changes.js';
import { getPrompt } from './prompts.js';
import { assertVisible } from './queries.js';

async function createEssay(context, { userId, changeId, transaction }, fields) {
  const { title, text } = await getPrompt(context, fields.promptId, transaction);
  const now = context.clock.now();
  const row = await context.models.Essay.create(
    {
      ...fields,
      userId,
      changeId,
      title,
      prompt: text,
      wordCount: countWords(fields.body),
      createdAt: now,
      submittedAt: fields.status === 'submitted' ? now : null,
    },
    { transaction },
  );
  runAfterCommit(transaction, () => announceEssay(context, row));
  return row.get({ plain: true });
}

async function assertBelowPendingLimit({ models }, userId, transaction) {
  const where = { userId, fromTest: false, status: PENDING_STATUSES };
  if ((await models.Essay.count({ where, transaction })) < MAX_PENDING_ESSAYS) return;
  throw createConflictError(
    'too_many_essays',
    `You have ${MAX_PENDING_ESSAYS} essays waiting to be graded. Submit this one when the next comes back.`,
  );
}

/** A repeat of `id` returns the stored essay, so a lost reply can be retried. */
export async function submitEssay(context, userId, { id, promptId, body }) {
  const { database, models } = context;
  try {
    return await runTransaction(database, async (transaction) => {
      const change = await beginChange(context, userId, transaction);
      const stored =
        id && (await models.Essay.findOne({ where: { id, userId }, raw: true, transaction }));
      if (stored) return stored;
      await assertAccess(context, userId, 'study', transaction);
      await assertBelowPendingLimit(context, userId, transaction);
      const fields = { id, promptId, body, fromTest: false, status: 'submitted' };
      return createEssay(context, change, fields);
    });
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw createConflictError('id_in_use', 'That id is already in use.');
  }
}

/** Stores and returns a test's essay. Outside the word limits it stays a draft and is not graded. */
export async function saveTestEssay(context, { userId, promptId, body: typedBody }, transaction) {
  const body = normalizeText(typedBody);
  const status = findEssayError(body) ? 'draft' : 'submitted';
  const change = await beginChange(context, userId, transaction);
  return createEssay(context, change, { promptId, body, fromTest: true, status });
}

/** Records that the learner has seen the grade, so that their other phones raise no notice. */
export function markEssayRead(context, learner, essayId) {
  return changeEssay(context, essayId, (essay) => {
    assertVisible(essay, learner);
    return essay.status === 'returned' && !essay.readAt ? { readAt: context.clock.now() } : {};
  });
}
