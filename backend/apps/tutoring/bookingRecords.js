// Reads bookings, and shapes them for their two participants.
import { REFUSAL_MESSAGES } from '@ascentile/rules/bookings';
import { createConflictError, createNotFoundError } from '../../server/errors.js';
import { getUsersById } from '../accounts/service.js';

/** Returns the `where` clause that matches the bookings of `user`. */
export const getParticipantFilter = ({ id, role }) =>
  role === 'tutor' ? { tutorId: id } : { learnerId: id };

/** `refusal` is a key of REFUSAL_MESSAGES. */
export const createRefusalError = (refusal) =>
  createConflictError(refusal, REFUSAL_MESSAGES[refusal]);

export function assertNoRefusal(refusal) {
  if (refusal) throw createRefusalError(refusal);
}

/** Throws a 404 unless `user` is one of the booking's participants. */
export async function getOwnBooking({ models }, user, id) {
  const booking = await models.Booking.findOne({ where: { id, ...getParticipantFilter(user) } });
  if (!booking) throw createNotFoundError('session');
  return booking;
}

/** Returns the participants of `bookings`, by user id. */
export function loadParticipants(context, bookings, transaction) {
  const userIds = bookings.flatMap(({ learnerId, tutorId }) => [learnerId, tutorId]);
  return getUsersById(context, userIds, transaction);
}

export function serializeBooking(booking, usersById) {
  return {
    ...booking.get(),
    // A learner has no name until onboarding is finished, and no row once they are deleted.
    learnerName: usersById.get(booking.learnerId)?.displayName || 'A learner',
    tutorName: usersById.get(booking.tutorId).displayName,
  };
}

export async function serializeBookings(context, bookings, transaction) {
  const usersById = await loadParticipants(context, bookings, transaction);
  return bookings.map((booking) => serializeBooking(booking, usersById));
}
