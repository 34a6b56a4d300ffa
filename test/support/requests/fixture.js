// One learner, one tutor, and the rows between them that requests refer to.
import { randomUUID } from 'node:crypto';
import { PENDING_STATUSES } from '@ascentile/rules/essays';
import { LIVE_STATUSES } from '@ascentile/rules/examClock';
import { DAY_MS, MINUTE_MS } from '@ascentile/rules/time';
import { sendMessage } from '../../../backend/apps/messaging/service.js';
import { selectRows } from '../../../backend/server/database.js';
import { gradeEssay, submitEssay } from '../essays.js';
import { startTaker } from '../exams.js';
import { SUBSCRIBER } from '../tutoring.js';

/** `createLearner` makes the fixture's learner, and each one that a request deletes. */
export async function createFixture(
  server,
  createLearner = () => server.createLearner(SUBSCRIBER),
) {
  const { Lesson, MediaFile, Question } = server.models;
  const firstRow = { order: ['id'], raw: true };
  return {
    server,
    createLearner,
    learner: await createLearner(),
    tutor: await server.createTutor(),
    question: await Question.findOne({ ...firstRow, where: { reserved: false } }),
    lessonId: (await Lesson.findOne({ ...firstRow, attributes: ['id'] })).id,
    mediaId: (await MediaFile.findOne({ ...firstRow, attributes: ['id'] })).id,
  };
}

/** Deletes the rows that count toward the learner's limits, so that a fixture can be reused. */
export async function deleteOpenRows({ server: { models }, learner, tutor }) {
  await models.Booking.destroy({ where: { tutorId: tutor.id, status: 'booked' } });
  await models.Essay.destroy({ where: { userId: learner.id, status: PENDING_STATUSES } });
  await models.PracticeTest.destroy({ where: { userId: learner.id, status: LIVE_STATUSES } });
  await models.Thread.destroy({ where: { learnerId: learner.id, status: 'open' } });
  await models.Message.destroy({ where: { senderId: learner.id } });
}

/** Returns the cursor of a phone that has pulled every change. */
export async function readSyncCursor({ server, learner }) {
  const sql = 'SELECT change_counter AS cursor FROM learner_profiles WHERE user_id = $id';
  const [{ cursor }] = await selectRows(server.context.database, sql, { id: learner.id });
  return cursor;
}

// Each function below returns the id of the row that it creates.

export async function createSlot({ server, tutor }, daysAhead = 2) {
  const startsAt = server.clock.now() + daysAhead * DAY_MS;
  const fields = { tutorId: tutor.id, startsAt, minutes: 30, kind: 'strategy' };
  return (await server.models.TutorSlot.create(fields)).id;
}

export async function createBooking(fixture) {
  const { body } = await fixture.learner.post('/bookings', { slotId: await createSlot(fixture) });
  return body.booking.id;
}

/** The session starts now and both participants have joined. */
export async function createJoinedBooking(fixture, status = 'booked') {
  const { models, clock } = fixture.server;
  const id = await createBooking(fixture);
  const now = clock.now();
  await models.Booking.update(
    {
      status,
      startsAt: now,
      endsAt: now + 30 * MINUTE_MS,
      learnerJoinedAt: now,
      tutorJoinedAt: now,
    },
    { where: { id } },
  );
  return id;
}

export const createCompletedBooking = (fixture) => createJoinedBooking(fixture, 'completed');

export async function createAnsweredThread({ server, learner, tutor, question }) {
  const threadId = randomUUID();
  const input = { threadId, clientId: 'first', body: 'Why is it not B?', questionId: question.id };
  await sendMessage(server.context, { id: learner.id, role: 'learner' }, input);
  await sendMessage(server.context, { id: tutor.id, role: 'tutor' }, input);
  return threadId;
}

export async function createClaimedEssay({ learner, tutor }) {
  const { id } = await submitEssay(learner);
  await tutor.post(`/essays/${id}/claim`);
  return id;
}

export async function createReturnedEssay({ learner, tutor }) {
  return (await gradeEssay(tutor, (await submitEssay(learner)).id)).id;
}

/** Takes the test until `condition(test)` holds. */
export async function createLiveTest({ server, learner }, condition = () => true) {
  const taker = await startTaker(server, learner);
  return (await taker.advanceUntil(condition)).id;
}

export async function createPausedTest(fixture) {
  const id = await createLiveTest(fixture);
  await fixture.learner.post(`/tests/${id}/pause`, { pauseId: 'first' });
  return id;
}

export async function createEndedTest(fixture) {
  const id = await createLiveTest(fixture, ({ question }) => question);
  await fixture.learner.post(`/tests/${id}/quit`);
  return id;
}
