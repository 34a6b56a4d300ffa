export const studyMigration = `
  CREATE TABLE documents (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE stored_topics (topicId TEXT PRIMARY KEY, version TEXT NOT NULL);
  CREATE TABLE passages (id TEXT PRIMARY KEY, body TEXT NOT NULL);
  CREATE TABLE lessons (id TEXT PRIMARY KEY, topicId TEXT, body TEXT NOT NULL);

  -- inPool is 0 for a question that is kept only so that it can be reopened.
  CREATE TABLE questions (
    id TEXT PRIMARY KEY, topicId TEXT NOT NULL, familyId TEXT NOT NULL, passageId TEXT,
    difficulty REAL NOT NULL, inPool INTEGER NOT NULL DEFAULT 0, body TEXT NOT NULL
  );
  CREATE INDEX questions_by_topic ON questions (topicId, inPool);

  CREATE TABLE attempts (
    id TEXT PRIMARY KEY, questionId TEXT NOT NULL, topicId TEXT NOT NULL, familyId TEXT NOT NULL,
    difficulty REAL NOT NULL, chosenIndex INTEGER NOT NULL, correct INTEGER NOT NULL,
    secondsSpent INTEGER NOT NULL, context TEXT NOT NULL, answeredAt TEXT NOT NULL,
    synced INTEGER NOT NULL
  );
  CREATE INDEX attempts_by_time ON attempts (answeredAt, id);
  CREATE INDEX attempts_by_topic ON attempts (topicId);
  CREATE INDEX attempts_by_question ON attempts (questionId, answeredAt, id);
  CREATE INDEX attempts_unsynced ON attempts (answeredAt) WHERE synced = 0;
  CREATE INDEX attempts_diagnostic ON attempts (answeredAt) WHERE context = 'diagnostic';

  -- Both are derived from attempts, so that no screen has to read the whole history.
  CREATE TABLE mastery (
    topicId TEXT PRIMARY KEY, theta REAL NOT NULL, attempts INTEGER NOT NULL,
    correctCount INTEGER NOT NULL, secondsSpent INTEGER NOT NULL, updatedAt TEXT, lastAttemptId TEXT
  );
  CREATE TABLE latest_attempts (
    questionId TEXT PRIMARY KEY, attemptId TEXT NOT NULL, topicId TEXT NOT NULL,
    correct INTEGER NOT NULL, answeredAt TEXT NOT NULL
  );
  CREATE INDEX latest_attempts_by_time ON latest_attempts (answeredAt);

  CREATE TABLE flags (
    questionId TEXT PRIMARY KEY, flagged INTEGER NOT NULL, updatedAt TEXT NOT NULL,
    synced INTEGER NOT NULL
  );
  CREATE TABLE progress (
    lessonId TEXT PRIMARY KEY, stepIndex INTEGER NOT NULL, completed INTEGER NOT NULL,
    updatedAt TEXT NOT NULL, synced INTEGER NOT NULL
  );
  CREATE TABLE tasks (
    id TEXT PRIMARY KEY, planId TEXT NOT NULL, date TEXT NOT NULL, position INTEGER NOT NULL,
    kind TEXT NOT NULL, refId TEXT NOT NULL, part INTEGER NOT NULL, minutes INTEGER NOT NULL,
    questionCount INTEGER NOT NULL, reason TEXT NOT NULL, done INTEGER NOT NULL,
    updatedAt TEXT NOT NULL, synced INTEGER NOT NULL
  );
  CREATE INDEX tasks_by_date ON tasks (date, done);
  CREATE INDEX tasks_unsynced ON tasks (updatedAt) WHERE synced = 0;

  CREATE TABLE rejected_rows (
    kind TEXT NOT NULL, id TEXT NOT NULL, reason TEXT NOT NULL, body TEXT NOT NULL,
    PRIMARY KEY (kind, id)
  );
`;
