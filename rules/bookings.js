// The life of a booking. Each `find…Refusal` returns a key of REFUSAL_MESSAGES, or null.
import { sortBy } from './collections.js';
import { findLengthError } from './text.js';
import { DAY_MS, getLocalDateKey, HOUR_MS, MINUTE_MS, toEpochMs } from './time.js';

export const SESSION_KINDS = {
  strategy: { name: 'Strategy', minutes: 30 },
  academic: { name: 'Academic', minutes: 60 },
};

export const MAX_UPCOMING_BOOKINGS = 3;
export const MAX_FOCUS_TOPICS = 3;
export const MAX_RATING = 5;

const MAX_NOTE_LENGTH = 500;
const MAX_TUTOR_NOTES_LENGTH = 5000;
const CANCELLATION_NOTICE_MS = 12 * HOUR_MS;
const EARLY_JOIN_MS = 5 * MINUTE_MS;
const LATE_JOIN_MS = 15 * MINUTE_MS;
const FOLLOW_UP_MS = 14 * DAY_MS;
const REMINDER_LEAD_TIMES_MS = { '24h': 24 * HOUR_MS, '15min': 15 * MINUTE_MS };

export const REFUSAL_MESSAGES = {
  slot_taken: 'That time is no longer free. Choose another.',
  already_booked: 'You already have a session at that time.',
  too_many_bookings: `You can have up to ${MAX_UPCOMING_BOOKINGS} upcoming sessions. Book another once one is over.`,
  not_booked: 'This session is over or was cancelled.',
  too_late_to_cancel: 'A session can be cancelled or moved until 12 hours before it starts.',
  too_early_to_join: 'You can join from 5 minutes before the start.',
  not_attended: 'You can write notes once you have joined the session.',
  follow_up_ended: 'Notes can be changed for 14 days after a session.',
  not_completed: 'You can rate a session once it is completed.',
};

/** The field that records when a user with each role first joined. */
export const JOINED_AT_FIELDS = { learner: 'learnerJoinedAt', tutor: 'tutorJoinedAt' };

// These take a slot or a booking.
export const getStartTime = ({ startsAt }) => toEpochMs(startsAt);
export const getEndTime = (session) => getStartTime(session) + session.minutes * MINUTE_MS;
export const getCancellationDeadline = (session) => getStartTime(session) - CANCELLATION_NOTICE_MS;
export const getJoinOpeningTime = (session) => getStartTime(session) - EARLY_JOIN_MS;
export const getJoinDeadline = (session) => getStartTime(session) + LATE_JOIN_MS;
export const getFollowUpDeadline = (session) => getEndTime(session) + FOLLOW_UP_MS;

export const areOverlapping = (left, right) =>
  getStartTime(left) < getEndTime(right) && getStartTime(right) < getEndTime(left);

/** A session that is in progress still counts as upcoming. */
export const isUpcoming = (booking, now) =>
  booking.status === 'booked' && now < getEndTime(booking);

export const listUpcomingBookings = (bookings, now) =>
  sortBy(
    bookings.filter((booking) => isUpcoming(booking, now)),
    getStartTime,
  );

/** Returns the sessions on `date` in the device's zone, in order, without the cancelled ones. */
export function listDayBookings(bookings, date) {
  const dayBookings = bookings.filter(
    ({ status, startsAt }) => status !== 'cancelled' && getLocalDateKey(startsAt) === date,
  );
  return sortBy(dayBookings, getStartTime);
}

export function findCancellationRefusal(booking, role, now) {
  if (!isUpcoming(booking, now)) return 'not_booked';
  return role === 'learner' && now > getCancellationDeadline(booking) ? 'too_late_to_cancel' : null;
}

export function findJoinRefusal(booking, role, now) {
  const isLate = now > getJoinDeadline(booking) && !booking[JOINED_AT_FIELDS[role]];
  if (!isUpcoming(booking, now) || isLate) return 'not_booked';
  return now < getJoinOpeningTime(booking) ? 'too_early_to_join' : null;
}

/** Returns the fields that the passing of a deadline changes in `booking`, or null. */
export function findSettlement(booking, now, { hasVideo }) {
  if (booking.status !== 'booked') return null;
  if (booking.learnerJoinedAt && booking.tutorJoinedAt) {
    return now >= getEndTime(booking) ? { status: 'completed' } : null;
  }
  if (now <= getJoinDeadline(booking)) return null;
  if (!hasVideo) return { status: 'cancelled', cancelCause: 'video_unavailable' };
  if (!booking.tutorJoinedAt) return { status: 'cancelled', cancelCause: 'tutor_absent' };
  return { status: 'no_show' };
}

/** Whether the tutor of `booking` may read its learner's brief. */
export const isBriefAvailable = (booking, now) =>
  booking.status !== 'cancelled' && now < getFollowUpDeadline(booking);

export const hasFollowUp = ({ tutorNotes, focusTopicIds }) =>
  tutorNotes !== '' || focusTopicIds.length > 0;

export function findFollowUpRefusal(booking, now) {
  if (booking.status === 'cancelled') return 'not_booked';
  if (!booking.tutorJoinedAt) return 'not_attended';
  return now < getFollowUpDeadline(booking) ? null : 'follow_up_ended';
}

export const findRatingRefusal = ({ status }) => (status === 'completed' ? null : 'not_completed');

/** Returns the booking whose focus topics are in force: the latest to set any, until it lapses. */
export function findFocusBooking(bookings, now) {
  const candidates = bookings.filter(
    (booking) => booking.focusTopicIds.length > 0 && now < getFollowUpDeadline(booking),
  );
  return sortBy(candidates, getStartTime).at(-1);
}

/** Returns `{ booking, leadTime, at }` for each reminder of the upcoming `bookings`, by time. */
export function listReminders(bookings, now) {
  const reminders = listUpcomingBookings(bookings, now).flatMap((booking) =>
    Object.entries(REMINDER_LEAD_TIMES_MS).map(([leadTime, durationMs]) => ({
      booking,
      leadTime,
      at: getStartTime(booking) - durationMs,
    })),
  );
  return sortBy(reminders, ({ at }) => at);
}

export const findNoteError = (note) => findLengthError(note, MAX_NOTE_LENGTH);

export const findCancelReasonError = (reason) =>
  reason === '' ? 'Tell your learner why.' : findLengthError(reason, MAX_NOTE_LENGTH);

export const findTutorNotesError = (notes) => findLengthError(notes, MAX_TUTOR_NOTES_LENGTH);
