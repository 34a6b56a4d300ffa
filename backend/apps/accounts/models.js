import { DataTypes } from 'sequelize';

const { BOOLEAN, DATE, DATEONLY, INTEGER, TEXT, UUID, UUIDV4 } = DataTypes;

export function defineModels(database) {
  database.define('User', {
    id: { type: UUID, primaryKey: true, defaultValue: UUIDV4 },
    email: TEXT,
    role: TEXT,
    displayName: TEXT,
    timezone: TEXT,
    createdAt: DATE,
  });
  database.define('LearnerProfile', {
    userId: { type: UUID, primaryKey: true },
    targetScore: INTEGER,
    testDate: DATEONLY,
    daysPerWeek: INTEGER,
    minutesPerDay: INTEGER,
    currentExamOnly: BOOLEAN,
    trialStartedAt: DATE,
    trialEndsAt: DATE,
    trialSessionUsed: BOOLEAN,
    trialTestUsed: BOOLEAN,
    subscriptionStatus: TEXT,
    periodEndsAt: DATE,
    pastDueSince: DATE,
  });
  database.define('SignInCode', {
    email: { type: TEXT, primaryKey: true },
    codeHash: TEXT,
    tryCount: INTEGER,
    expiresAt: DATE,
  });
  database.define('Session', {
    tokenHash: { type: TEXT, primaryKey: true },
    userId: UUID,
    expiresAt: DATE,
  });
}
