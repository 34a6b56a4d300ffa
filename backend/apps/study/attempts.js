import { selectRows } from '../../server/database.js';
import { getQuestions } from '../content/service.js';

/** Returns a learner's attempts that match `where`, newest first. */
export function listAttempts({ models }, userId, { where, limit, transaction } = {}) {
  return models.Attempt.findAll({
    where: { ...where, userId },
    order: [['answeredAt', 'DESC']],
    limit,
    raw: true,
    transaction,
  });
}

/** Returns those of `questionIds` that the learner has answered or flagged, with their passages. */
export async function getSeenQuestions(context, userId, questionIds) {
  const rows = await selectRows(
    context.database,
    `SELECT question_id AS id FROM attempts
     WHERE user_id = $userId AND question_id = ANY($questionIds) AND context <> 'test'
     UNION SELECT question_id FROM flags WHERE user_id = $userId AND question_id = ANY($questionIds)`,
    { userId, questionIds },
  );
  return getQuestions(
    context,
    rows.map(({ id }) => id),
  );
}
