// The notifications that bookings cause.
import { listReminders } from '@ascentile/rules/bookings';
import { getPeerName, getSessionTitle } from '../utils/bookings.js';
import { formatDayAndTime } from '../utils/dates.js';

const REMINDER_ID_PREFIX = 'session-reminder:';

// iOS keeps at most 64 scheduled notifications for an app.
const MAX_SCHEDULED_REMINDERS = 60;

const REMINDER_TITLES = {
  '24h': 'Your session is in 24 hours',
  '15min': 'Your session starts in 15 minutes',
};

const CHANGE_TITLES = {
  booked: 'New booking',
  cancelled: 'Session cancelled',
  followed_up: 'Notes from your session',
};

const getReminderId = ({ booking, leadTime }) => `${REMINDER_ID_PREFIX}${booking.id}:${leadTime}`;

export function createBookingNotices({
  adapters: { notifier },
  notifications,
  clock,
  role,
  userId,
}) {
  /** `shownAt` is the instant from which "Today" and "Tomorrow" count. */
  function describeBooking(booking, shownAt) {
    const startText = formatDayAndTime(booking.startsAt, shownAt);
    return {
      body: `${getSessionTitle(booking)} with ${getPeerName(booking, role)} · ${startText}`,
      target: { screen: 'Session', params: { bookingId: booking.id } },
    };
  }

  /** Makes the scheduled reminders match `bookings`. */
  async function reconcileReminders(bookings) {
    const now = clock.now();
    const reminders = listReminders(bookings, now).slice(0, MAX_SCHEDULED_REMINDERS);
    // A reminder that is due stays scheduled, because the system may deliver it late.
    const expectedIds = new Set(reminders.map(getReminderId));
    for (const id of await notifier.listScheduledIds()) {
      if (id.startsWith(REMINDER_ID_PREFIX) && !expectedIds.has(id)) await notifier.cancel(id);
    }
    for (const reminder of reminders) {
      // The app may have been suspended since `now`, and a past time would show the reminder again.
      if (reminder.at <= clock.now()) continue;
      await notifications.schedule('session_reminder', reminder.at, {
        id: getReminderId(reminder),
        title: REMINDER_TITLES[reminder.leadTime],
        ...describeBooking(reminder.booking, reminder.at),
      });
    }
  }

  /** Shows a `booking.updated` event, unless this user caused it. */
  async function announceChange({ booking, change, actorId }) {
    if (actorId === userId || !CHANGE_TITLES[change]) return;
    await notifications.schedule('session_change', null, {
      id: `session-change:${booking.id}`,
      title: CHANGE_TITLES[change],
      ...describeBooking(booking, clock.now()),
    });
  }

  return { reconcileReminders, announceChange };
}
