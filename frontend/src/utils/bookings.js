// How a booking is worded for each of its participants.
import { getEndTime, getStartTime, SESSION_KINDS } from '@ascentile/rules/bookings';
import { MINUTE_MS } from '@ascentile/rules/time';
import { formatTime } from './dates.js';

const COUNTDOWN_MINUTES = 60;

export const getPeerName = (booking, role) =>
  role === 'tutor' ? booking.learnerName : booking.tutorName;

export const getSessionTitle = ({ kind }) => `${SESSION_KINDS[kind].name} session`;

export const formatKind = (kind) =>
  `${SESSION_KINDS[kind].name} · ${SESSION_KINDS[kind].minutes} min`;

export const formatTimeRange = (session) =>
  `${formatTime(session.startsAt)}–${formatTime(getEndTime(session))}`;

// Intl reports these zones under the former names of their cities.
const CURRENT_CITY_NAMES = {
  'Asia/Calcutta': 'Kolkata',
  'Asia/Katmandu': 'Kathmandu',
  'Asia/Rangoon': 'Yangon',
  'Asia/Saigon': 'Ho Chi Minh',
  'Europe/Kiev': 'Kyiv',
};

/** "America/New_York" gives "New York". */
export const formatTimeZone = (timezone) =>
  CURRENT_CITY_NAMES[timezone] ?? timezone.split('/').at(-1).replaceAll('_', ' ');

function getBookedTag(booking, now) {
  const minutesToStart = Math.ceil((getStartTime(booking) - now) / MINUTE_MS);
  // Only the server knows the outcome, and this phone may not have heard it yet.
  if (now >= getEndTime(booking)) return { label: 'Ended', tone: 'muted', icon: 'time-outline' };
  if (minutesToStart > COUNTDOWN_MINUTES)
    return { label: 'Booked', tone: 'brand', icon: 'calendar-outline' };
  const label = minutesToStart > 0 ? `Starts in ${minutesToStart} min` : 'Started';
  return { label, tone: 'notice', icon: 'time-outline' };
}

/** Returns the props of the Tag that shows the status of `booking`. */
export function getStatusTag(booking, now) {
  const { status, cancelCause } = booking;
  if (status === 'booked') return getBookedTag(booking, now);
  if (status === 'completed') return { label: 'Completed', tone: 'right', icon: 'checkmark' };
  if (status === 'no_show') return { label: 'Missed', tone: 'wrong', icon: 'alert-circle-outline' };
  if (cancelCause === 'rescheduled')
    return { label: 'Moved', tone: 'muted', icon: 'swap-horizontal' };
  return { label: 'Cancelled', tone: 'muted', icon: 'close' };
}

/** Returns why `booking` did not take place, or null if it did or still may. */
export function explainOutcome(booking, role) {
  const learner = role === 'learner' ? 'You' : booking.learnerName;
  const tutor = role === 'tutor' ? 'You' : booking.tutorName;
  if (booking.status === 'no_show')
    return `${learner} did not join within 15 minutes of the start.`;
  const sentences = {
    learner: `${learner} cancelled this session.`,
    tutor: `${tutor} cancelled this session.`,
    rescheduled: `${learner} moved this session to another time.`,
    tutor_absent: `${tutor} did not join within 15 minutes of the start.`,
    video_unavailable: 'Video is not set up, so this session could not take place.',
  };
  return sentences[booking.cancelCause] ?? null;
}
