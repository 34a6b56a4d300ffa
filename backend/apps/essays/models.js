import { DataTypes } from 'sequelize';
import { definePackModel } from '../content/service.js';

const { BOOLEAN, DATE, DOUBLE, INTEGER, JSONB, TEXT, UUID, UUIDV4 } = DataTypes;

export function defineModels(database) {
  definePackModel(database, 'EssayPrompt', { title: TEXT, text: TEXT, graderNotes: JSONB });
  database.define('Essay', {
    id: { type: UUID, primaryKey: true, defaultValue: UUIDV4 },
    userId: UUID,
    promptId: TEXT,
    title: TEXT,
    prompt: TEXT,
    body: TEXT,
    wordCount: INTEGER,
    fromTest: BOOLEAN,
    status: TEXT,
    tutorId: UUID,
    claimExpiresAt: DATE,
    score: DOUBLE,
    feedback: TEXT,
    tips: JSONB,
    createdAt: DATE,
    submittedAt: DATE,
    returnedAt: DATE,
    readAt: DATE,
    changeId: INTEGER,
  });
}
