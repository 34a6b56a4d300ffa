export const messagingMigration = `
  -- changeId is 0 until the server has the thread. The columns from storedCount on are this phone's:
  -- storedCount is the last position before a gap; seenCount and notifiedCount count received messages.
  CREATE TABLE threads (
    id TEXT PRIMARY KEY, lessonId TEXT, stepIndex INTEGER, questionId TEXT, title TEXT NOT NULL,
    learnerName TEXT, tutorName TEXT, tutorId TEXT, status TEXT NOT NULL DEFAULT 'open',
    lastMessageAt TEXT NOT NULL, lastSenderRole TEXT, preview TEXT,
    messageCount INTEGER NOT NULL DEFAULT 0, receivedCount INTEGER NOT NULL DEFAULT 0,
    readCount INTEGER NOT NULL DEFAULT 0, changeId INTEGER NOT NULL DEFAULT 0,
    storedCount INTEGER NOT NULL DEFAULT 0, seenCount INTEGER NOT NULL DEFAULT 0,
    notifiedCount INTEGER NOT NULL DEFAULT 0, isUnavailable INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX threads_by_time ON threads (lastMessageAt);
  CREATE INDEX threads_unread ON threads (id) WHERE receivedCount > seenCount;
  CREATE INDEX threads_unreported ON threads (id) WHERE seenCount > readCount;
  CREATE INDEX threads_incomplete ON threads (lastMessageAt) WHERE messageCount > storedCount;

  CREATE TABLE messages (
    threadId TEXT NOT NULL, position INTEGER NOT NULL, senderId TEXT, clientId TEXT NOT NULL,
    body TEXT NOT NULL, sentAt TEXT NOT NULL, PRIMARY KEY (threadId, position)
  );

  CREATE TABLE message_outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT, clientId TEXT NOT NULL UNIQUE,
    threadId TEXT NOT NULL, senderId TEXT NOT NULL, body TEXT NOT NULL, sentAt TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'queued', tryCount INTEGER NOT NULL DEFAULT 0, failure TEXT
  );
  CREATE INDEX message_outbox_by_thread ON message_outbox (threadId, sequence);

  CREATE TABLE essays (
    id TEXT PRIMARY KEY, promptId TEXT NOT NULL, status TEXT NOT NULL, createdAt TEXT NOT NULL,
    readAt TEXT, changeId INTEGER NOT NULL, body TEXT NOT NULL,
    isSeen INTEGER NOT NULL DEFAULT 0, isNotified INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX essays_by_time ON essays (createdAt);
  CREATE INDEX essays_unread ON essays (id) WHERE status = 'returned' AND readAt IS NULL;

  CREATE TABLE drafts (
    kind TEXT NOT NULL, id TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (kind, id)
  );
`;
