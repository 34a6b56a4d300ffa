import { DataTypes } from 'sequelize';

const { ARRAY, BOOLEAN, DATE, INTEGER, JSONB, TEXT, UUID, UUIDV4 } = DataTypes;

export function defineModels(database) {
  database.define('TutorProfile', {
    userId: { type: UUID, primaryKey: true },
    credentials: TEXT,
    bio: TEXT,
    yearsTeaching: INTEGER,
    specialities: ARRAY(TEXT),
    weekly: JSONB,
    daysOff: ARRAY(TEXT),
    slotsGeneratedAt: DATE,
    slotsTimezone: TEXT,
  });
  database.define('TutorSlot', {
    id: { type: UUID, primaryKey: true, defaultValue: UUIDV4 },
    tutorId: UUID,
    startsAt: DATE,
    minutes: INTEGER,
    kind: TEXT,
  });
  database.define('Booking', {
    id: { type: UUID, primaryKey: true, defaultValue: UUIDV4 },
    slotId: UUID,
    tutorId: UUID,
    learnerId: UUID,
    kind: TEXT,
    minutes: INTEGER,
    startsAt: DATE,
    endsAt: DATE,
    status: TEXT,
    videoSessionName: TEXT,
    isTrialSession: BOOLEAN,
    note: TEXT,
    learnerJoinedAt: DATE,
    tutorJoinedAt: DATE,
    cancelCause: TEXT,
    cancelReason: TEXT,
    tutorNotes: TEXT,
    focusTopicIds: ARRAY(TEXT),
    rating: INTEGER,
    createdAt: DATE,
  });
}
