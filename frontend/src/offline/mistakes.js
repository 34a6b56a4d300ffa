// The log of questions that are flagged or were last answered wrongly.
import { readCatalog, readQuestions } from './content.js';

// A question that was flagged but never answered has no attempt, and may not be stored either.
const SELECT_MISTAKES = `
  SELECT questionId, coalesce(latest.topicId, questions.topicId) AS topicId, attemptId,
    answeredAt, latest.correct IS 0 AS isWrong, flagged, questions.id IS NOT NULL AS isStored
  FROM (
    SELECT questionId FROM latest_attempts WHERE correct = 0
    UNION SELECT questionId FROM flags WHERE flagged = 1
  )
  LEFT JOIN latest_attempts latest USING (questionId)
  LEFT JOIN flags USING (questionId)
  LEFT JOIN questions ON questions.id = questionId`;

// Takes the topic id twice. Null matches every topic.
const TOPIC_CONDITION = '(? IS NULL OR mistake.topicId = ?)';

/** Returns `{ mistakeCount, wrongCount, flaggedCount }`. A question can be both wrong and flagged. */
export function countMistakes(sql) {
  return sql.get(
    `SELECT count(*) AS mistakeCount, total(isWrong) AS wrongCount, total(flagged) AS flaggedCount
     FROM (${SELECT_MISTAKES})`,
  );
}

/** Returns the topics that have mistakes, with `mistakeCount`, those with the most first. */
export async function listMistakeTopics(sql) {
  const { topics } = await readCatalog(sql);
  const rows = await sql.all(
    `SELECT topicId, count(*) AS mistakeCount FROM (${SELECT_MISTAKES})
     GROUP BY topicId ORDER BY mistakeCount DESC, topicId`,
  );
  return rows.flatMap(({ topicId, mistakeCount }) => {
    const topic = topics.find(({ id }) => id === topicId);
    return topic ? { ...topic, mistakeCount } : [];
  });
}

/** Returns the newest `limit` mistakes, each with its last answer and its `question` if stored. */
export async function listMistakes(sql, { topicId, limit }) {
  const rows = await sql.all(
    `SELECT mistake.*, chosenIndex, secondsSpent FROM (${SELECT_MISTAKES}) mistake
     LEFT JOIN attempts ON attempts.id = attemptId WHERE ${TOPIC_CONDITION}
     ORDER BY mistake.answeredAt DESC NULLS FIRST, mistake.questionId LIMIT ?`,
    [topicId, topicId, limit],
  );
  const questionIds = rows.map(({ questionId }) => questionId);
  const questions = await readQuestions(sql, questionIds);
  return rows.map((row) => ({ ...row, question: questions.get(row.questionId) }));
}

/** Returns the ids of the `limit` mistakes answered longest ago, so that repeated sets rotate. */
export async function listRedoQuestionIds(sql, { topicId, limit, storedOnly }) {
  const rows = await sql.all(
    `SELECT questionId FROM (${SELECT_MISTAKES}) mistake
     WHERE ${TOPIC_CONDITION} AND (isStored OR NOT ?) ORDER BY answeredAt, questionId LIMIT ?`,
    [topicId, topicId, storedOnly, limit],
  );
  return rows.map(({ questionId }) => questionId);
}
