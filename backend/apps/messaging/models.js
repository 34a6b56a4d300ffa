import { DataTypes } from 'sequelize';

const { DATE, INTEGER, TEXT, UUID, UUIDV4 } = DataTypes;

export function defineModels(database) {
  database.define('Thread', {
    id: { type: UUID, primaryKey: true },
    learnerId: UUID,
    tutorId: UUID,
    lessonId: TEXT,
    stepIndex: INTEGER,
    questionId: TEXT,
    title: TEXT,
    status: TEXT,
    waitingSince: DATE,
    lastMessageAt: DATE,
    lastSenderRole: TEXT,
    preview: TEXT,
    learnerMessageCount: { type: INTEGER, defaultValue: 0 },
    tutorMessageCount: { type: INTEGER, defaultValue: 0 },
    learnerReadCount: { type: INTEGER, defaultValue: 0 },
    tutorReadCount: { type: INTEGER, defaultValue: 0 },
    changeId: INTEGER,
  });
  database.define('Message', {
    id: { type: UUID, primaryKey: true, defaultValue: UUIDV4 },
    threadId: UUID,
    position: INTEGER,
    senderId: UUID,
    clientId: TEXT,
    body: TEXT,
    sentAt: DATE,
  });
}
