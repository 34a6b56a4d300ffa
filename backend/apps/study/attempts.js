import { selectRows } from '../../server/database.js';
import { markPrepared } from '../../server/driver.js';
import { getQuestions } from '../content/service.js';
import { aggregateJson, ATTEMPT_COLUMNS, MASTERY_COLUMNS } from './columns.js';
import { updateMastery } from './mastery.js';

// Reserved questions can be answered only in a test, or else sync would reveal their keys.
const INSERT_ATTEMPTS = markPrepared(`
  WITH marked AS (
    SELECT input.*, topic_id, family_id, difficulty, "chosenIndex" = correct_index AS correct
    FROM json_to_recordset($attempts) AS input (id text, "questionId" text, "chosenIndex" integer,
      "secondsSpent" integer, context text, "answeredAt" timestamptz)
    LEFT JOIN LATERAL (
      SELECT topic_id, family_id, difficulty, correct_index FROM questions
      WHERE id = "questionId" AND (NOT reserved OR context = 'test') LIMIT 1
    ) question ON true
  ), inserted AS (
    INSERT INTO attempts (user_id, change_id, id, question_id, chosen_index, seconds_spent, context,
      answered_at, topic_id, family_id, difficulty, correct)
    SELECT $userId::uuid, $changeId, * FROM marked WHERE topic_id IS NOT NULL
    ON CONFLICT DO NOTHING RETURNING *
  )
  SELECT ARRAY(SELECT id FROM marked WHERE topic_id IS NULL) AS "rejectedIds",
    ${aggregateJson(`SELECT ${ATTEMPT_COLUMNS} FROM inserted`)} AS inserted,
    ${aggregateJson(`SELECT ${MASTERY_COLUMNS} FROM mastery
      WHERE user_id = $userId AND topic_id IN (SELECT topic_id FROM inserted)`)} AS masteries`);

/**
 * Marks and stores `attempts` and updates mastery. An id that is already stored changes nothing.
 * Returns the ids of the attempts whose question does not exist.
 */
export async function appendAttempts(context, change, attempts) {
  const { userId, changeId, transaction } = change;
  const bind = { userId, changeId, attempts: JSON.stringify(attempts) };
  const [{ rejectedIds, inserted, masteries }] = await selectRows(
    context.database,
    INSERT_ATTEMPTS,
    bind,
    transaction,
  );
  if (inserted.length > 0) await updateMastery(context, change, masteries, inserted);
  return rejectedIds;
}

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
