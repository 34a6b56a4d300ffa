// The log of questions that are flagged or were last answered wrongly.
import { readCatalog, readQuestions } from './content.js';

// A question that was flagged but never answered has no attempt, and may not be stored either.
const SELECT_MISTAKES = `
  SELECT questionId, topicId, attemptId, answeredAt, 1 AS isWrong
  FROM latest_attempts WHERE correct = 0
  UNION ALL
  SELECT questionId, coalesce(latest.topicId, questions.topicId), attemptId, answeredAt, 0
  FROM flags LEFT JOIN latest_attempts latest USING (questionId)
  LEFT JOIN questions ON questions.id = questionId
  WHERE flagged = 1 AND correct IS NOT 0`;

// Takes the topic id twice. Null matches every topic.
const TOPIC_CONDITION = '(? IS NULL OR topicId = ?)';

/** Returns `{ mistakeCount, wrongCount, flaggedCount }`. A question can be both wrong and flagged. */
export function countMistakes(sql) {
  return sql.get(
    `SELECT count(*) AS mistakeCount, total(isWrong) AS wrongCount,
       (SELECT count(*) FROM flags WHERE flagged = 1) AS flaggedCount
     FROM (${SELECT_MISTAKES})`,
  );
}

/** Returns the topics that have mistakes, with `mistakeCount`, those with the most first. */
async function listMistakeTopics(sql) {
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
    `WITH page AS (
       SELECT * FROM (${SELECT_MISTAKES}) WHERE ${TOPIC_CONDITION}
       ORDER BY answeredAt DESC NULLS FIRST, questionId LIMIT ?
     )
     SELECT page.*, chosenIndex, secondsSpent, flagged FROM page
     LEFT JOIN flags USING (questionId) LEFT JOIN attempts ON attempts.id = attemptId
     ORDER BY page.answeredAt DESC NULLS FIRST, page.questionId`,
    [topicId, topicId, limit],
  );
  const questionIds = rows.map(({ questionId }) => questionId);
  const questions = await readQuestions(sql, questionIds);
  return rows.map((row) => ({ ...row, question: questions.get(row.questionId) }));
}

/** `filter` is `{ topicId, limit }`. Returns the matching `mistakes`, and the `topics` to filter by. */
export async function readMistakeLog(sql, filter) {
  const topics = await listMistakeTopics(sql);
  // Once a topic's last mistake is put right, the filter falls back to all topics.
  const topic = topics.find(({ id }) => id === filter.topicId);
  const topicId = topic?.id ?? null;
  const { mistakeCount: totalCount } = await countMistakes(sql);
  return {
    topics,
    topicId,
    totalCount,
    matchCount: topic?.mistakeCount ?? totalCount,
    mistakes: await listMistakes(sql, { topicId, limit: filter.limit }),
  };
}

/** Returns the ids of the `limit` mistakes answered longest ago, so that repeated sets rotate. */
export async function listRedoQuestionIds(sql, { topicId, limit, storedOnly }) {
  const rows = await sql.all(
    `SELECT questionId FROM (${SELECT_MISTAKES})
     WHERE ${TOPIC_CONDITION} AND (NOT ? OR questionId IN (SELECT id FROM questions))
     ORDER BY answeredAt, questionId LIMIT ?`,
    [topicId, topicId, storedOnly, limit],
  );
  return rows.map(({ questionId }) => questionId);
}
