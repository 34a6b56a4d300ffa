import assert from 'node:assert/strict';
import { WEEKDAYS } from '@ascentile/rules/availability';
import { getEndTime, getStartTime } from '@ascentile/rules/bookings';
import { HOUR_MS } from '@ascentile/rules/time';

/** Tests set the clock to this instant, a Monday, before they create anybody. */
export const START_TIME = Date.parse('2027-03-01T09:00:00Z');

export const SUBSCRIBER = { subscriptionStatus: 'active' };

export const createDailyRanges = (kind, start, end) =>
  WEEKDAYS.map((weekday) => ({ weekday, start, end, kind }));

const DEFAULT_WEEKLY = [
  ...createDailyRanges('strategy', '05:00', '06:00'),
  ...createDailyRanges('strategy', '15:00', '16:00'),
  ...createDailyRanges('academic', '18:00', '20:00'),
];

/** Returns a tutor whose default hours have strategy slots 6, 20 and 30 hours after START_TIME. */
export async function createBookableTutor(server, { weekly = DEFAULT_WEEKLY, ...fields } = {}) {
  const tutor = await server.createTutor(fields);
  assert.equal((await tutor.put('/tutor/availability', { weekly })).status, 200);
  return tutor;
}

export async function listSlots(tutor, kind = 'strategy') {
  const { slots } = (await tutor.get('/slots')).body;
  return slots.filter((slot) => slot.tutorId === tutor.id && slot.kind === kind);
}

/** Books the strategy slot of `tutor` that starts `hoursAhead` after START_TIME. */
export async function bookSession(learner, tutor, { hoursAhead = 20, note } = {}) {
  const startTime = START_TIME + hoursAhead * HOUR_MS;
  const slot = (await listSlots(tutor)).find((candidate) => getStartTime(candidate) === startTime);
  const { status, body } = await learner.post('/bookings', { slotId: slot.id, note });
  assert.equal(status, 201, JSON.stringify(body));
  return body.booking;
}

/** Returns a new trial `learner`, a new `tutor`, their `booking`, and its URL `path`. */
export async function createBookedPair(server, bookingOptions) {
  const tutor = await createBookableTutor(server);
  const learner = await server.createLearner();
  const booking = await bookSession(learner, tutor, bookingOptions);
  return { tutor, learner, booking, path: `/bookings/${booking.id}` };
}

/** Has both participants join, and leaves the clock at the end of the session. */
export async function completeSession(server, { tutor, learner, booking }) {
  server.clock.set(getStartTime(booking));
  for (const caller of [tutor, learner]) {
    assert.equal((await caller.post(`/bookings/${booking.id}/join`)).status, 200);
  }
  server.clock.set(getEndTime(booking));
}

export const isTrialSessionUsed = async (learner) =>
  (await learner.get('/me')).body.profile.trialSessionUsed;
