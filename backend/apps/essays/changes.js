import { settleClaim } from '@ascentile/rules/essays';
import { createNotFoundError } from '../../server/errors.js';
import { runAfterCommit, runTransaction } from '../../server/transactions.js';
import { beginChange } from '../study/service.js';

export function announceEssay({ realtime }, { id, userId, status, score, readAt }) {
  const isNewGrade = status === 'returned' && !readAt;
  if (isNewGrade) realtime.emitToUser(userId, 'essay.returned', { essayId: id, score });
  else realtime.emitToUser(userId, 'essay.updated', { essayId: id });
  if (status !== 'draft' && !readAt) realtime.emitToTutors('grading.updated', {});
}

/**
 * Applies the fields that `getChanges(essay)` returns, and returns the updated essay. The learner's
 * row is locked first, so of two concurrent changes the second sees the result of the first.
 */
export function changeEssay(context, essayId, getChanges) {
  const { database, models, clock } = context;
  return runTransaction(database, async (transaction) => {
    const row = await models.Essay.findByPk(essayId, { transaction });
    if (!row) throw createNotFoundError('essay');
    const { changeId } = await beginChange(context, row.userId, transaction);
    await row.reload({ transaction });

    const essay = settleClaim(row.get({ plain: true }), clock.now());
    row.set({ ...essay, ...getChanges(essay) });
    if (row.changed()) {
      await row.set({ changeId }).save({ transaction });
      runAfterCommit(transaction, () => announceEssay(context, row));
    }
    return row.get({ plain: true });
  });
}
