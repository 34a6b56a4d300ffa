import { DataTypes } from 'sequelize';

const { BOOLEAN, DATE, DATEONLY, DOUBLE, INTEGER, TEXT, UUID } = DataTypes;

export function defineModels(database) {
  function defineSyncedModel(name, tableName, key, columns) {
    const primaryKey = {
      userId: { type: UUID, primaryKey: true },
      [key]: { type: TEXT, primaryKey: true },
    };
    const defaultScope = { attributes: { exclude: ['changeId'] } };
    database.define(
      name,
      { ...primaryKey, ...columns, changeId: INTEGER },
      { tableName, defaultScope },
    );
  }

  defineSyncedModel('Attempt', 'attempts', 'id', {
    questionId: TEXT,
    topicId: TEXT,
    familyId: TEXT,
    difficulty: DOUBLE,
    chosenIndex: INTEGER,
    correct: BOOLEAN,
    secondsSpent: INTEGER,
    context: TEXT,
    answeredAt: DATE,
  });
  defineSyncedModel('Mastery', 'mastery', 'topicId', {
    theta: DOUBLE,
    attempts: INTEGER,
    correctCount: INTEGER,
    secondsSpent: INTEGER,
    updatedAt: DATE,
    lastAttemptId: TEXT,
  });
  defineSyncedModel('LessonProgress', 'lesson_progress', 'lessonId', {
    stepIndex: INTEGER,
    completed: BOOLEAN,
    updatedAt: DATE,
  });
  defineSyncedModel('Flag', 'flags', 'questionId', { flagged: BOOLEAN, updatedAt: DATE });
  defineSyncedModel('PlanTask', 'plan_tasks', 'id', {
    planId: TEXT,
    date: DATEONLY,
    position: INTEGER,
    kind: TEXT,
    refId: TEXT,
    part: INTEGER,
    minutes: INTEGER,
    questionCount: INTEGER,
    reason: TEXT,
    done: BOOLEAN,
    updatedAt: DATE,
  });
}
