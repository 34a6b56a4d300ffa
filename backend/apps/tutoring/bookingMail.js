// The e-mail, with its calendar file, that each participant gets on booking and on cancellation.
import {
  getCancellationDeadline,
  getEndTime,
  getStartTime,
  SESSION_KINDS,
} from '@ascentile/rules/bookings';
import { createEvent } from 'ics';
import { formatInZone } from '../../server/timeZones.js';

const CANCELLATION_SENTENCES = {
  learner: ({ learnerName }) => `${learnerName} cancelled this session.`,
  tutor: ({ tutorName }) => `${tutorName} cancelled this session.`,
  rescheduled: ({ learnerName }) => `${learnerName} moved this session to another time.`,
  tutor_absent: ({ tutorName }) => `${tutorName} did not join, so this session was cancelled.`,
  video_unavailable: () => 'Video is not set up, so this session could not take place.',
};

function getTitle({ role }, { kind, learnerName, tutorName }) {
  return `${SESSION_KINDS[kind].name} session with ${role === 'tutor' ? learnerName : tutorName}`;
}

function describeCancellationRule(booking, now) {
  return now > getCancellationDeadline(booking)
    ? 'It starts in less than 12 hours, so it cannot be cancelled or moved.'
    : 'You can cancel or move it in the app until 12 hours before the start.';
}

function listBookedParagraphs({ role }, booking, now) {
  return [
    'Open Ascentile and tap Join from 5 minutes before the start.',
    role === 'learner' && describeCancellationRule(booking, now),
    booking.note && `Note from ${booking.learnerName}:\n${booking.note}`,
  ];
}

function listCancelledParagraphs({ role }, booking) {
  return [
    CANCELLATION_SENTENCES[booking.cancelCause](booking),
    booking.cancelReason && `Reason:\n${booking.cancelReason}`,
    role === 'learner' && booking.isTrialSession && 'It does not count as your trial session.',
  ];
}

// Calendars match the cancellation to the booking by `uid`, and apply the higher `sequence`.
function createCalendarFile(title, booking, now) {
  const isCancelled = booking.status === 'cancelled';
  const method = isCancelled ? 'CANCEL' : 'PUBLISH';
  const { error, value: content } = createEvent({
    productId: 'Ascentile',
    uid: booking.id,
    method,
    sequence: isCancelled ? 1 : 0,
    status: isCancelled ? 'CANCELLED' : 'CONFIRMED',
    timestamp: now,
    title,
    location: 'The Ascentile app',
    start: getStartTime(booking),
    end: getEndTime(booking),
  });
  if (error) throw error;
  return { filename: 'session.ics', contentType: `text/calendar; method=${method}`, content };
}

function composeMail(user, booking, now) {
  const isCancelled = booking.status === 'cancelled';
  const title = getTitle(user, booking);
  const startText = formatInZone(booking.startsAt, 'EEEE d MMMM, HH:mm', user.timezone);
  const paragraphs = [
    `${title}\n${startText} (${user.timezone}), ${booking.minutes} minutes`,
    ...(isCancelled
      ? listCancelledParagraphs(user, booking)
      : listBookedParagraphs(user, booking, now)),
  ];
  return {
    to: user.email,
    subject: `${isCancelled ? 'Cancelled' : 'Booked'}: ${title}, ${startText}`,
    text: paragraphs.filter(Boolean).join('\n\n'),
    attachments: [createCalendarFile(title, booking, now)],
  };
}

/** Never rejects, so a caller need not wait for it: a mail failure must not fail the booking. */
export async function sendBookingMail({ mail, clock, logger }, user, booking) {
  try {
    await mail.send(composeMail(user, booking, clock.now()));
  } catch (error) {
    logger.warn({ err: error, bookingId: booking.id }, 'booking mail failed');
  }
}
