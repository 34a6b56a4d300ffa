export const downloadsMigration = `
  -- A row exists only once the topic's text and every file in mediaIds (a JSON array) are stored.
  CREATE TABLE downloads (topicId TEXT PRIMARY KEY, version TEXT NOT NULL, mediaIds TEXT NOT NULL);

  CREATE TABLE question_reports (
    questionId TEXT PRIMARY KEY, reason TEXT NOT NULL, note TEXT NOT NULL, synced INTEGER NOT NULL
  );

  CREATE INDEX latest_attempts_wrong ON latest_attempts (topicId, answeredAt, questionId, attemptId)
    WHERE correct = 0;
`;
