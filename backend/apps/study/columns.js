// Select lists that give each table's rows in their API shape. Sync builds its JSON in PostgreSQL,
// which takes one round trip where the models would take one for each table.

export const ATTEMPT_COLUMNS = `id, question_id AS "questionId", topic_id AS "topicId",
  family_id AS "familyId", difficulty, chosen_index AS "chosenIndex", correct,
  seconds_spent AS "secondsSpent", context, to_iso_string(answered_at) AS "answeredAt",
  true AS synced`;

export const MASTERY_COLUMNS = `topic_id AS "topicId", theta, attempts,
  correct_count AS "correctCount", seconds_spent AS "secondsSpent",
  to_iso_string(updated_at) AS "updatedAt", last_attempt_id AS "lastAttemptId"`;

export const PROGRESS_COLUMNS = `lesson_id AS "lessonId", step_index AS "stepIndex", completed,
  to_iso_string(updated_at) AS "updatedAt"`;

export const FLAG_COLUMNS = `question_id AS "questionId", flagged,
  to_iso_string(updated_at) AS "updatedAt"`;

export const TASK_COLUMNS = `id, plan_id AS "planId", date, position, kind, ref_id AS "refId", part,
  minutes, question_count AS "questionCount", reason, done,
  to_iso_string(updated_at) AS "updatedAt"`;

// Summing mastery costs the same however long the history is.
export const ATTEMPT_COUNT =
  '(SELECT coalesce(sum(attempts), 0)::integer FROM mastery WHERE user_id = $userId)';

/** Returns an SQL expression for the rows of `query` as a JSON array. */
export const aggregateJson = (query) =>
  `(SELECT coalesce(json_agg(item), '[]') FROM (${query}) item)`;
