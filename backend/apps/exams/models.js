import { DataTypes } from 'sequelize';
import { definePackModel } from '../content/service.js';

const { BOOLEAN, DATE, DOUBLE, INTEGER, JSONB, TEXT, UUID, UUIDV4 } = DataTypes;

export function defineModels(database) {
  definePackModel(database, 'ReasoningItem', {
    type: TEXT,
    setId: TEXT,
    difficulty: DOUBLE,
    exhibits: JSONB,
    stem: TEXT,
    parts: JSONB,
    explanation: TEXT,
    graphics: JSONB,
  });
  database.define('PracticeTest', {
    id: { type: UUID, primaryKey: true, defaultValue: UUIDV4 },
    userId: UUID,
    status: TEXT,
    startedAt: DATE,
    sectionIndex: INTEGER,
    sectionStartsAt: DATE,
    lastActiveAt: DATE,
    pauseUsed: BOOLEAN,
    pauseIds: JSONB,
    pausedAt: DATE,
    finalDeadline: DATE,
    endedAt: DATE,
    abandonReason: TEXT,
    reviewedAt: DATE,
    essayPrompt: JSONB,
    essayBody: TEXT,
    essayId: UUID,
    irScore: INTEGER,
    quantScaled: INTEGER,
    verbalScaled: INTEGER,
    totalScore: INTEGER,
    totalLow: INTEGER,
    totalHigh: INTEGER,
  });
  database.define('TestItem', {
    testId: { type: UUID, primaryKey: true },
    sectionId: { type: TEXT, primaryKey: true },
    number: { type: INTEGER, primaryKey: true },
    questionId: TEXT,
    type: TEXT,
    topicId: TEXT,
    familyId: TEXT,
    setId: TEXT,
    difficulty: DOUBLE,
    responses: JSONB,
    correct: BOOLEAN,
    secondsSpent: INTEGER,
    answeredAt: DATE,
  });
}
