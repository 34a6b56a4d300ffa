import { DataTypes } from 'sequelize';

const { BLOB, BOOLEAN, DOUBLE, INTEGER, JSONB, TEXT } = DataTypes;

/** Defines a model for rows that come from the pack. Queries omit retired rows by default. */
export function definePackModel(database, name, columns) {
  const attributes = { exclude: ['checksum', 'retired'] };
  return database.define(
    name,
    { id: { type: TEXT, primaryKey: true }, ...columns, checksum: TEXT, retired: BOOLEAN },
    {
      defaultScope: { attributes, where: { retired: false } },
      scopes: { withRetired: { attributes } },
    },
  );
}

export function defineModels(database) {
  definePackModel(database, 'Topic', {
    section: TEXT,
    type: TEXT,
    name: TEXT,
    order: INTEGER,
    classicOnly: BOOLEAN,
    questionCount: INTEGER,
    byteSize: INTEGER,
    version: TEXT,
  });
  definePackModel(database, 'Passage', { text: TEXT, graphics: JSONB });
  definePackModel(database, 'Question', {
    topicId: TEXT,
    familyId: TEXT,
    type: TEXT,
    stem: TEXT,
    passageId: TEXT,
    choices: JSONB,
    correctIndex: INTEGER,
    explanation: TEXT,
    difficulty: DOUBLE,
    graphics: JSONB,
    reserved: BOOLEAN,
  });
  definePackModel(database, 'Lesson', {
    topicId: TEXT,
    title: TEXT,
    order: INTEGER,
    level: DOUBLE,
    steps: JSONB,
    estMinutes: INTEGER,
    version: INTEGER,
  });
  definePackModel(database, 'MediaFile', {
    contentType: TEXT,
    byteSize: INTEGER,
    data: {
      type: BLOB,
      set(base64) {
        this.setDataValue('data', Buffer.from(base64, 'base64'));
      },
    },
  });
}
