// The questions worth another look: flagged first, then those last answered wrongly, oldest first.

const SELECT_REVIEW_QUESTIONS = `
  SELECT questionId, flagged, answeredAt FROM flags LEFT JOIN latest_attempts USING (questionId)
  WHERE flagged = 1
  UNION ALL
  SELECT questionId, 0, answeredAt FROM latest_attempts
  WHERE correct = 0 AND questionId NOT IN (SELECT questionId FROM flags WHERE flagged = 1)`;

/** Returns `{ questionId, answeredAt, isStored }` rows in review order. */
export function listReviewQuestions(sql, limit) {
  return sql.all(
    `SELECT questionId, answeredAt, questionId IN (SELECT id FROM questions) AS isStored
     FROM (${SELECT_REVIEW_QUESTIONS}) ORDER BY flagged DESC, answeredAt, questionId LIMIT ?`,
    [limit],
  );
}
