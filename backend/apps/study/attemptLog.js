// Appends attempts. This is the busiest write, so it is one read and one atomic statement.
import { indexBy } from '@ascentile/rules/collections';
import { createNotFoundError } from '../../server/errors.js';
import { defineStatement, runStatement } from '../../server/preparedStatement.js';
import { aggregateJson, ATTEMPT_COUNT, MASTERY_COLUMNS } from './columns.js';
import { deriveMastery } from './mastery.js';

// LIMIT keeps each lookup on its index, whatever PostgreSQL estimates for the input.
const SELECT_SNAPSHOT = defineStatement(
  'select_snapshot',
  `
  WITH answered AS (
    SELECT id, topic_id AS "topicId", family_id AS "familyId", difficulty,
      correct_index AS "correctIndex", reserved
    FROM questions WHERE id = ANY($questionIds)
  ), touched AS (
    SELECT ${MASTERY_COLUMNS} FROM mastery
    WHERE user_id = $userId AND topic_id = ANY(ARRAY(SELECT "topicId" FROM answered))
  ), stored AS (
    SELECT attempt.id FROM unnest($attemptIds::text[]) input (id),
      LATERAL (SELECT id FROM attempts WHERE user_id = $userId AND id = input.id LIMIT 1) attempt
  )
  SELECT change_counter AS "changeCounter", ${ATTEMPT_COUNT} AS "attemptCount",
    ${aggregateJson('TABLE answered')} AS questions, ${aggregateJson('TABLE touched')} AS masteries,
    ARRAY(TABLE stored) AS "storedIds"
  FROM learner_profiles WHERE user_id = $userId`,
);

// Writes nothing if the counter has moved since SELECT_SNAPSHOT read it.
const STORE_ATTEMPTS = defineStatement(
  'store_attempts',
  `
  WITH change AS (
    UPDATE learner_profiles SET change_counter = change_counter + 1
    WHERE user_id = $userId AND change_counter = $changeCounter
    RETURNING user_id, change_counter
  ), new_attempts AS (
    INSERT INTO attempts (user_id, change_id, id, question_id, chosen_index, seconds_spent, context,
      answered_at, topic_id, family_id, difficulty, correct)
    SELECT * FROM change, jsonb_to_recordset($attempts) AS item (id text, "questionId" text,
      "chosenIndex" integer, "secondsSpent" integer, context text, "answeredAt" timestamptz,
      "topicId" text, "familyId" text, difficulty double precision, correct boolean)
  ), new_mastery AS (
    INSERT INTO mastery (user_id, change_id, topic_id, theta, attempts, correct_count,
      seconds_spent, updated_at, last_attempt_id)
    SELECT * FROM change, jsonb_to_recordset($mastery) AS item ("topicId" text,
      theta double precision, attempts integer, "correctCount" integer, "secondsSpent" integer,
      "updatedAt" timestamptz, "lastAttemptId" text)
    ON CONFLICT (user_id, topic_id) DO UPDATE SET change_id = excluded.change_id,
      theta = excluded.theta, attempts = excluded.attempts, correct_count = excluded.correct_count,
      seconds_spent = excluded.seconds_spent, updated_at = excluded.updated_at,
      last_attempt_id = excluded.last_attempt_id
  )
  SELECT change_counter AS "changeId" FROM change`,
);

function markNewAttempts(inputs, { questions, storedIds }) {
  const questionsById = indexBy(questions, ({ id }) => id);
  const seenIds = new Set(storedIds);
  const attempts = [];
  const rejectedIds = [];
  for (const { id, questionId, chosenIndex, secondsSpent, context, answeredAt } of inputs) {
    if (seenIds.has(id)) continue;
    seenIds.add(id);
    const question = questionsById.get(questionId);
    // Reserved questions can be answered only in a test, or else sync would reveal their keys.
    if (!question || (question.reserved && context !== 'test')) {
      rejectedIds.push(id);
      continue;
    }
    const { topicId, familyId, difficulty, correctIndex } = question;
    attempts.push({
      id,
      questionId,
      topicId,
      familyId,
      difficulty,
      chosenIndex,
      correct: chosenIndex === correctIndex,
      secondsSpent,
      context,
      answeredAt,
      synced: true,
    });
  }
  return { attempts, rejectedIds };
}

/**
 * Marks and stores `inputs` and updates mastery. An id that is already stored changes nothing.
 * Returns the `rejectedIds`, whose question does not exist, and the `change` if one was made:
 * its `changeId`, its `attempts` and `mastery` rows, and the learner's new `attemptCount`.
 */
export async function appendAttempts(context, userId, inputs, transaction) {
  const query = (statement, bind) =>
    runStatement(context.database, statement, { userId, ...bind }, transaction);
  const [snapshot] = await query(SELECT_SNAPSHOT, {
    attemptIds: inputs.map(({ id }) => id),
    questionIds: inputs.map(({ questionId }) => questionId),
  });
  if (!snapshot) throw createNotFoundError('account');
  const { changeCounter, masteries } = snapshot;
  const { attempts, rejectedIds } = markNewAttempts(inputs, snapshot);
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
