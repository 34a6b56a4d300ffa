import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { getStartTime } from '@ascentile/rules/bookings';
import { HOUR_MS } from '@ascentile/rules/time';
import { startServer } from '../support/server.js';
import {
  bookSession,
  createBookableTutor,
  createBookedPair,
  isTrialSessionUsed,
  listSlots,
  START_TIME,
  SUBSCRIBER,
} from '../support/tutoring.js';

const server = await startServer();
after(server.close);
beforeEach(() => server.clock.freeze(START_TIME));

const getRefusal = ({ status, body }) => [status, body.error?.code];
const findLatestMail = ({ email }) => server.mail.messages.find(({ to }) => to === email);
const isSlotListed = async (tutor, slotId) =>
  (await listSlots(tutor)).some(({ id }) => id === slotId);

async function bookFirstSlot(learner, tutor, kind) {
  const [slot] = await listSlots(tutor, kind);
  return learner.post('/bookings', { slotId: slot.id });
}

test('a booked slot is no longer listed', async () => {
  const { tutor, booking } = await createBookedPair(server);
  assert.equal(await isSlotListed(tutor, booking.slotId), false);
});

test('a trial learner cannot book an academic session', async () => {
  const response = await bookFirstSlot(
    await server.createLearner(),
    await createBookableTutor(server),
    'academic',
  );
  assert.deepEqual(getRefusal(response), [403, 'subscription_required']);
});

test('a trial learner cannot book a second strategy session', async () => {
  const { tutor, learner } = await createBookedPair(server);
  assert.deepEqual(getRefusal(await bookFirstSlot(learner, tutor)), [403, 'subscription_required']);
});

test('a repeated trial booking is a conflict, not a paywall', async () => {
  const { learner, booking } = await createBookedPair(server);
  const response = await learner.post('/bookings', { slotId: booking.slotId });
  assert.deepEqual(getRefusal(response), [409, 'already_booked']);
});

test('a subscriber books an academic session of 60 minutes outside the trial allowance', async () => {
  const learner = await server.createLearner(SUBSCRIBER);
  const { booking } = (await bookFirstSlot(learner, await createBookableTutor(server), 'academic'))
    .body;
  assert.deepEqual([booking.minutes, booking.isTrialSession], [60, false]);
});

test('a fourth upcoming booking is refused', async () => {
  const tutor = await createBookableTutor(server);
  const learner = await server.createLearner(SUBSCRIBER);
  for (const hoursAhead of [6, 20, 30]) await bookSession(learner, tutor, { hoursAhead });
  assert.deepEqual(getRefusal(await bookFirstSlot(learner, tutor)), [409, 'too_many_bookings']);
});

test('a learner cannot book two tutors for one time', async () => {
  const learner = await server.createLearner(SUBSCRIBER);
  await bookFirstSlot(learner, await createBookableTutor(server));
  const response = await bookFirstSlot(learner, await createBookableTutor(server));
  assert.deepEqual(getRefusal(response), [409, 'already_booked']);
});

test('a slot that has started cannot be booked', async () => {
  const [slot] = await listSlots(await createBookableTutor(server));
  const learner = await server.createLearner();
  server.clock.set(slot.startsAt);
  assert.deepEqual(getRefusal(await learner.post('/bookings', { slotId: slot.id })), [
    409,
    'slot_taken',
  ]);
});

test('a note of 501 characters is refused by name', async () => {
  const [slot] = await listSlots(await createBookableTutor(server));
  const learner = await server.createLearner();
  const { body } = await learner.post('/bookings', { slotId: slot.id, note: 'a'.repeat(501) });
  assert.match(body.error.fields.note, /at most 500/);
});

test('a learner can cancel at exactly 12 hours, and gets the trial session back', async () => {
  const { learner, booking, path } = await createBookedPair(server);
  server.clock.set(getStartTime(booking) - 12 * HOUR_MS);
  assert.equal((await learner.post(`${path}/cancel`)).body.booking.status, 'cancelled');
  assert.equal(await isTrialSessionUsed(learner), false);
});

test('a learner cannot cancel 1 ms inside 12 hours', async () => {
  const { learner, booking, path } = await createBookedPair(server);
  server.clock.set(getStartTime(booking) - 12 * HOUR_MS + 1);
  assert.deepEqual(getRefusal(await learner.post(`${path}/cancel`)), [409, 'too_late_to_cancel']);
});

test('a cancelled slot is listed again', async () => {
  const { tutor, learner, booking, path } = await createBookedPair(server);
  await learner.post(`${path}/cancel`);
  assert.equal(await isSlotListed(tutor, booking.slotId), true);
});

test('a repeated cancellation refunds once', async () => {
  const { tutor, learner, path } = await createBookedPair(server);
  await learner.post(`${path}/cancel`);
  await bookSession(learner, tutor, { hoursAhead: 30 });
  assert.equal((await learner.post(`${path}/cancel`)).status, 200);
  assert.equal(await isTrialSessionUsed(learner), true);
});

test('a tutor can cancel inside 12 hours, which refunds the trial session', async () => {
  const { tutor, learner, path } = await createBookedPair(server, { hoursAhead: 6 });
  assert.equal((await tutor.post(`${path}/cancel`, { reason: 'I am ill.' })).status, 200);
  assert.equal(await isTrialSessionUsed(learner), false);
});

test('a tutor must give a reason for cancelling', async () => {
  const { tutor, path } = await createBookedPair(server);
  assert.ok((await tutor.post(`${path}/cancel`)).body.error.fields.reason);
});

test('rescheduling carries the note and the trial allowance to the new booking', async () => {
  const { tutor, learner, path } = await createBookedPair(server, { note: 'Pacing' });
  const [slot] = await listSlots(tutor);
  const { booking } = (await learner.post(`${path}/reschedule`, { slotId: slot.id })).body;
  assert.deepEqual(
    [booking.startsAt, booking.note, booking.isTrialSession],
    [slot.startsAt, 'Pacing', true],
  );
  assert.equal((await learner.get(path)).body.booking.status, 'cancelled');
});

test('rescheduling to a taken slot leaves the booking in place and sends no mail', async () => {
  const { tutor, learner, path } = await createBookedPair(server);
  const { slotId } = await bookSession(await server.createLearner(), tutor, { hoursAhead: 30 });
  assert.deepEqual(getRefusal(await learner.post(`${path}/reschedule`, { slotId })), [
    409,
    'slot_taken',
  ]);
  assert.equal((await learner.get(path)).body.booking.status, 'booked');
  assert.match(findLatestMail(learner).subject, /^Booked/);
});

test('rescheduling follows the 12-hour rule', async () => {
  const { tutor, learner, path } = await createBookedPair(server, { hoursAhead: 6 });
  const [slot] = await listSlots(tutor);
  const response = await learner.post(`${path}/reschedule`, { slotId: slot.id });
  assert.deepEqual(getRefusal(response), [409, 'too_late_to_cancel']);
});

test('each participant is mailed the start time in their own zone', async () => {
  const tutor = await createBookableTutor(server);
  const learner = await server.createLearner({ timezone: 'Asia/Tokyo' });
  await bookSession(learner, tutor, { hoursAhead: 20 });
  assert.equal(
    findLatestMail(tutor).subject,
    'Booked: Strategy session with Alex Morgan, Tuesday 2 March, 05:00',
  );
  assert.equal(
    findLatestMail(learner).subject,
    'Booked: Strategy session with Sam Carter, Tuesday 2 March, 14:00',
  );
});

test('the calendar file of a cancellation withdraws the event of the booking', async () => {
  const { tutor, learner, booking, path } = await createBookedPair(server);
  const [invitation] = findLatestMail(tutor).attachments;
  await learner.post(`${path}/cancel`);
  const [cancellation] = findLatestMail(tutor).attachments;
  assert.match(invitation.content, new RegExp(`UID:${booking.id}.*DTSTART:20270302T050000Z`, 's'));
  assert.match(
    cancellation.content,
    new RegExp(`METHOD:CANCEL.*UID:${booking.id}.*SEQUENCE:1`, 's'),
  );
});

test('a mail failure does not fail the booking', async (testContext) => {
  testContext.mock.method(server.mail, 'send', () => Promise.reject(new Error('SMTP is down')));
  const response = await bookFirstSlot(
    await server.createLearner(),
    await createBookableTutor(server),
  );
  assert.equal(response.status, 201);
});

test('history is paged without gaps or repeats, even among equal start times', async () => {
  const { learner, booking } = await createBookedPair(server);
  const { id: _id, ...fields } = booking;
  await server.models.Booking.bulkCreate(
    Array(60).fill({ ...fields, status: 'cancelled', cancelCause: 'learner' }),
  );
  const firstPage = (await learner.get('/bookings')).body;
  const secondPage = (await learner.get(`/bookings/history?cursor=${firstPage.nextCursor}`)).body;
  const ids = [...firstPage.bookings, ...secondPage.bookings].map(({ id }) => id);
  assert.deepEqual([ids.length, new Set(ids).size, secondPage.nextCursor], [61, 61, null]);
});

test('deleting a learner frees their slot and tells the tutor', async () => {
  const { tutor, learner, booking } = await createBookedPair(server);
  await learner.delete('/me');
  assert.equal(await isSlotListed(tutor, booking.slotId), true);
  assert.match(findLatestMail(tutor).subject, /^Cancelled/);
});

for (const [role, createCaller] of Object.entries({
  learner: server.createLearner,
  tutor: server.createTutor,
})) {
  test(`another ${role} cannot see, join or change a booking`, async () => {
    const { booking, path } = await createBookedPair(server);
    const outsider = await createCaller();
    server.clock.set(booking.startsAt);
    const responses = await Promise.all([
      outsider.get(path),
      outsider.get(`${path}/brief`),
      outsider.get(`/bookings/history?cursor=${booking.id}`),
      outsider.post(`${path}/join`),
      outsider.post(`${path}/cancel`),
      outsider.post(`${path}/reschedule`, { slotId: booking.slotId }),
      outsider.put(`${path}/rating`, { rating: 1 }),
      outsider.put(`${path}/follow-up`, { tutorNotes: 'Notes', focusTopicIds: [] }),
    ]);
    assert.deepEqual(
      responses.map(({ status }) => status),
      Array(8).fill(404),
    );
    assert.deepEqual((await outsider.get('/bookings')).body.bookings, []);
  });
}
