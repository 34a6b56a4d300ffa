import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  areOverlapping,
  findFocusBooking,
  findJoinRefusal,
  findNoteError,
  findSettlement,
  listReminders,
} from './bookings.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time.js';

const START = Date.parse('2027-03-02T12:00:00Z');
const END = START + 30 * MINUTE_MS;

const createBooking = (fields) => ({
  status: 'booked',
  startsAt: START,
  minutes: 30,
  learnerJoinedAt: null,
  tutorJoinedAt: null,
  focusTopicIds: [],
  ...fields,
});

test('a session that starts as another ends does not overlap it', () => {
  assert.equal(areOverlapping(createBooking(), createBooking({ startsAt: END })), false);
  assert.equal(areOverlapping(createBooking(), createBooking({ startsAt: END - 1 })), true);
});

test('Join is withdrawn from a late participant before the server has settled the booking', () => {
  const booking = createBooking({ tutorJoinedAt: START });
  assert.equal(findJoinRefusal(booking, 'learner', START + 16 * MINUTE_MS), 'not_booked');
});

test('a closed booking is never settled again', () => {
  assert.equal(findSettlement(createBooking({ status: 'no_show' }), END, { hasVideo: true }), null);
});

test('the latest session that set focus topics is in force', () => {
  const bookings = [
    createBooking({ startsAt: START - 2 * DAY_MS, focusTopicIds: ['ps-rates'] }),
    createBooking({ startsAt: START - DAY_MS, focusTopicIds: ['cr-plans'] }),
    createBooking(),
  ];
  assert.deepEqual(findFocusBooking(bookings, END).focusTopicIds, ['cr-plans']);
});

test('focus topics lapse 14 days after the session ends', () => {
  const booking = createBooking({ focusTopicIds: ['ps-rates'] });
  assert.equal(findFocusBooking([booking], END + 14 * DAY_MS - 1), booking);
  assert.equal(findFocusBooking([booking], END + 14 * DAY_MS), undefined);
});

test('reminders fall 24 hours and 15 minutes before the start', () => {
  const reminderTimes = listReminders([createBooking()], START - 2 * DAY_MS).map(({ at }) => at);
  assert.deepEqual(reminderTimes, [START - 24 * HOUR_MS, START - 15 * MINUTE_MS]);
});

test('the length of a note is counted in code points', () => {
  assert.equal(findNoteError('😀'.repeat(500)), null);
  assert.match(findNoteError('😀'.repeat(501)), /at most 500/);
});
