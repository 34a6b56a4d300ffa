// Keeps the stored agenda and its reminders in step with the server.
import { Mutex } from 'async-mutex';
import { readAgenda, writeAgenda } from '../offline/agenda.js';
import { createBookingNotices } from './bookingNotices.js';

export function createTutoring(account) {
  const { api, clock, connection, database, identity, lifecycle, notifications, realtime } =
    account;
  const notices = createBookingNotices(account);
  // Keeps a slow reply from overwriting a later one.
  const refreshMutex = new Mutex();

  function refreshAgenda() {
    return refreshMutex.runExclusive(async () => {
      const agenda = await api.tutoring.getAgenda();
      await database.write((sql) => writeAgenda(sql, agenda, clock.now()));
      await notices.reconcileReminders(agenda.bookings);
      return agenda;
    });
  }

  /** The profile holds the trial allowance. Never rejects: the next catch-up repeats both calls. */
  const refreshAfterChange = () => Promise.allSettled([refreshAgenda(), identity.refresh()]);

  /** Wraps an API call. A refusal also refreshes, since it suggests that the stored copy is stale. */
  function createMutation(sendRequest) {
    return async (...args) => {
      try {
        return await sendRequest(...args);
      } finally {
        if (connection.getState().isOnline) await refreshAfterChange();
      }
    };
  }

  /** Asks for the notification permission, then schedules without waiting for the next catch-up. */
  async function offerReminders() {
    await notifications.offerPermission();
    await refreshMutex.runExclusive(async () => {
      const agenda = await database.read(readAgenda);
      if (agenda) await notices.reconcileReminders(agenda.bookings);
    });
  }

  const handleUpdate = (event) =>
    Promise.allSettled([refreshAfterChange(), notices.announceChange(event)]);

  lifecycle.onCatchUp(refreshAgenda);
  lifecycle.onStart(() => [realtime.subscribe('booking.updated', handleUpdate)]);

  return {
    refreshAgenda,
    offerReminders,
    bookSlot: createMutation(api.tutoring.bookSlot),
    cancelBooking: createMutation(api.tutoring.cancelBooking),
    rescheduleBooking: createMutation(api.tutoring.rescheduleBooking),
    joinCall: createMutation(api.tutoring.joinCall),
    rateBooking: createMutation(api.tutoring.rateBooking),
    saveFollowUp: createMutation(api.tutoring.saveFollowUp),
  };
}
