// Appends attempts. This is the busiest write, so it is one read and one atomic statement.
import { selectRows } from '../../server/database.js';
import { markPrepared } from '../../server/driver.js';
import { createNotFoundError } from '../../server/errors.js';
import { aggregateJson, ATTEMPT_COUNT, MASTERY_COLUMNS } from './columns.js';
import { deriveMastery } from './mastery.js';

// Reserved questions can be answered only in a test, or else sync would reveal their keys.
// LIMIT keeps each lookup on its index, whatever PostgreSQL estimates for the input.
const MARK_ATTEMPTS = markPrepared(`
  WITH marked AS (
    SELECT DISTINCT ON (input.id) input.*, question.*
    FROM json_to_recordset($attempts) AS input (id text, "questionId" text, "chosenIndex" integer,
      "secondsSpent" integer, context text, "answeredAt" text)
    LEFT JOIN LATERAL (
      SELECT topic_id AS "topicId", family_id AS "familyId", difficulty,
        correct_index = "chosenIndex" AS correct, true AS synced
      FROM questions WHERE id = "questionId" AND (NOT reserved OR context = 'test') LIMIT 1
    ) question ON true
    LEFT JOIN LATERAL (
      SELECT id FROM attempts WHERE user_id = $userId AND id = input.id LIMIT 1
    ) stored ON true
    WHERE stored.id IS NULL
  ), touched AS (
    SELECT ${MASTERY_COLUMNS} FROM mastery
    WHERE user_id = $userId AND topic_id = ANY(ARRAY(SELECT "topicId" FROM marked))
  )
  SELECT change_counter AS "changeCounter", ${ATTEMPT_COUNT} AS "attemptCount",
    ${aggregateJson('TABLE touched')} AS masteries, ${aggregateJson('TABLE marked')} AS "newAttempts"
  FROM learner_profiles WHERE user_id = $userId`);

// Writes nothing if the counter has moved since MARK_ATTEMPTS read it.
const STORE_ATTEMPTS = markPrepared(`
  WITH change AS (
    UPDATE learner_profiles SET change_counter = change_counter + 1
    WHERE user_id = $userId AND change_counter = $changeCounter
    RETURNING user_id, change_counter
  ), new_attempts AS (
    INSERT INTO attempts (user_id, change_id, id, question_id, chosen_index, seconds_spent, context,
      answered_at, topic_id, family_id, difficulty, correct)
    SELECT * FROM change, json_to_recordset($attempts) AS item (id text, "questionId" text,
      "chosenIndex" integer, "secondsSpent" integer, context text, "answeredAt" timestamptz,
      "topicId" text, "familyId" text, difficulty double precision, correct boolean)
  ), new_mastery AS (
    INSERT INTO mastery (user_id, change_id, topic_id, theta, attempts, correct_count,
      seconds_spent, updated_at, last_attempt_id)
    SELECT * FROM change, json_to_recordset($mastery) AS item ("topicId" text,
      theta double precision, attempts integer, "correctCount" integer, "secondsSpent" integer,
      "updatedAt" timestamptz, "lastAttemptId" text)
    ON CONFLICT (user_id, topic_id) DO UPDATE SET change_id = excluded.change_id,
      theta = excluded.theta, attempts = excluded.attempts, correct_count = excluded.correct_count,
      seconds_spent = excluded.seconds_spent, updated_at = excluded.updated_at,
      last_attempt_id = excluded.last_attempt_id
  )
  SELECT change_counter AS "changeId" FROM change`);

/**
 * Marks and stores `inputs` and updates mastery. An id that is already stored changes nothing.
 * Returns the `rejectedIds`, whose question does not exist, and the `change` if one was made:
 * its `changeId`, its `attempts` and `mastery` rows, and the learner's new `attemptCount`.
 */
export async function appendAttempts(context, userId, inputs, transaction) {
  const query = (sql, bind) => selectRows(context.database, sql, { userId, ...bind }, transaction);
  const [snapshot] = await query(MARK_ATTEMPTS, { attempts: JSON.stringify(inputs) });
  if (!snapshot) throw createNotFoundError('account');
  const { changeCounter, masteries, newAttempts } = snapshot;
  const rejectedIds = newAttempts.filter(({ topicId }) => !topicId).map(({ id }) => id);
  const attempts = newAttempts.filter(({ topicId }) => topicId);
  if (attempts.length === 0) return { rejectedIds };

  const mastery = await deriveMastery(context, userId, { masteries, attempts }, transaction);
  const [stored] = await query(STORE_ATTEMPTS, {
    changeCounter,
    attempts: JSON.stringify(attempts),
    mastery: JSON.stringify(mastery),
  });
  if (!stored) return appendAttempts(context, userId, inputs, transaction);
  const attemptCount = snapshot.attemptCount + attempts.length;
  return { rejectedIds, change: { changeId: stored.changeId, attempts, mastery, attemptCount } };
}
