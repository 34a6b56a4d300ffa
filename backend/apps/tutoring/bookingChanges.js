// Every write to a booking first locks its learner's profile. That orders the writes, and guards
// the trial allowance, which is on the profile.
import { findSettlement } from '@ascentile/rules/bookings';
import { Op } from 'sequelize';
import { createNotFoundError } from '../../server/errors.js';
import { runAfterCommit, runTransaction } from '../../server/transactions.js';
import { getProfile, updateProfile } from '../accounts/service.js';
import { sendBookingMail } from './bookingMail.js';
import {
  getOwnBooking,
  getParticipantFilter,
  loadParticipants,
  serializeBooking,
} from './bookingRecords.js';

/**
 * @typedef {object} BookingEvent
 * @property {string} change The new status, or `joined`, `followed_up` or `rated`.
 * @property {string | null} actorId The user who caused it, or null for a deadline.
 */

const MAILED_CHANGES = ['booked', 'cancelled'];

/** Tells both participants about `event` once `transaction` commits. Returns the serialized row. */
export async function publishChange(context, row, event, transaction) {
  const usersById = await loadParticipants(context, [row], transaction);
  const booking = serializeBooking(row, usersById);
  runAfterCommit(transaction, () => {
    for (const user of usersById.values()) {
      context.realtime.emitToUser(user.id, 'booking.updated', { booking, ...event });
      if (MAILED_CHANGES.includes(event.change)) sendBookingMail(context, user, booking);
    }
  });
  return booking;
}

/** Returns the current row of a booking, or null if its learner has been deleted. */
async function lockBooking(context, { id, learnerId }, transaction) {
  await getProfile(context, learnerId, transaction);
  return context.models.Booking.findByPk(id, { transaction });
}

/** Gives a locked booking its final status. Any cancellation refunds a trial session. */
export async function closeBooking(context, booking, { actorId = null, ...fields }, transaction) {
  await booking.update(fields, { transaction });
  if (booking.status === 'cancelled' && booking.isTrialSession) {
    await updateProfile(context, booking.learnerId, { trialSessionUsed: false }, transaction);
  }
  return publishChange(context, booking, { change: booking.status, actorId }, transaction);
}

/** Closes the bookings whose deadline has passed: those of `user`, or without one everybody's. */
export async function settleDueBookings(context, user) {
  const now = context.clock.now();
  const getSettlement = (booking) =>
    findSettlement(booking, now, { hasVideo: Boolean(context.videoCall) });
  const startedBookings = await context.models.Booking.findAll({
    where: {
      status: 'booked',
      startsAt: { [Op.lt]: now },
      ...(user && getParticipantFilter(user)),
    },
  });
  for (const dueBooking of startedBookings.filter(getSettlement)) {
    await runTransaction(context.database, async (transaction) => {
      const booking = await lockBooking(context, dueBooking, transaction);
      const settlement = booking && getSettlement(booking);
      if (settlement) await closeBooking(context, booking, settlement, transaction);
    });
  }
}

/** Like getOwnBooking, with passed deadlines applied first. */
export async function getSettledBooking(context, user, bookingId) {
  await settleDueBookings(context, user);
  return getOwnBooking(context, user, bookingId);
}

/** Runs `task(booking, transaction)` on a booking of `user`, settled and locked. */
export async function changeBooking(context, user, bookingId, task) {
  const unlockedBooking = await getSettledBooking(context, user, bookingId);
  return runTransaction(context.database, async (transaction) => {
    const booking = await lockBooking(context, unlockedBooking, transaction);
    if (!booking) throw createNotFoundError('session');
    return task(booking, transaction);
  });
}
