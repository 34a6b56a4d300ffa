// Booking, cancelling and rescheduling.
import { randomUUID } from 'node:crypto';
import { getEffectiveStatus } from '@ascentile/rules/access';
import {
  areOverlapping,
  findCancellationRefusal,
  getEndTime,
  MAX_UPCOMING_BOOKINGS,
} from '@ascentile/rules/bookings';
import { ApiError } from '../../server/errors.js';
import { runTransaction } from '../../server/transactions.js';
import { assertAccess, lockProfile, updateProfile } from '../accounts/service.js';
import { changeBooking, closeBooking, publishChange, settleDueBookings } from './bookingChanges.js';
import { assertNoRefusal, createRefusalError, serializeBookings } from './bookingRecords.js';
import { isSlotOpen } from './slots.js';
import { loadTutorProfile } from './tutorProfiles.js';

async function getSlot({ models }, slotId, transaction) {
  const slot = await models.TutorSlot.findByPk(slotId, { transaction });
  if (slot) return slot;
  throw new ApiError(404, 'not_found', 'That time is no longer offered. Choose another.');
}

/** Locks the learner and then the tutor, so the checks hold until the commit. Returns the profile. */
async function assertBookable(context, learnerId, slot, transaction) {
  const profile = await lockProfile(context, learnerId, transaction);
  const upcomingBookings = await context.models.Booking.findAll({
    where: { learnerId, status: 'booked' },
    transaction,
  });
  // Checked before access, so that retrying a trial booking does not open the paywall.
  if (upcomingBookings.some(({ slotId }) => slotId === slot.id)) {
    throw createRefusalError('already_booked');
  }
  await assertAccess(context, learnerId, slot.kind, transaction);
  if (upcomingBookings.some((booking) => areOverlapping(booking, slot))) {
    throw createRefusalError('already_booked');
  }
  if (upcomingBookings.length >= MAX_UPCOMING_BOOKINGS)
    throw createRefusalError('too_many_bookings');

  await loadTutorProfile(context, slot.tutorId, transaction);
  if (!(await isSlotOpen(context, slot.id, transaction))) throw createRefusalError('slot_taken');
  return profile;
}

async function createBooking(context, learnerId, { slotId, note }, transaction) {
  const now = context.clock.now();
  const slot = await getSlot(context, slotId, transaction);
  const profile = await assertBookable(context, learnerId, slot, transaction);
  const isTrialSession = getEffectiveStatus(profile, now) === 'trialing';
  if (isTrialSession)
    await updateProfile(context, learnerId, { trialSessionUsed: true }, transaction);
  const booking = await context.models.Booking.create(
    {
      slotId,
      learnerId,
      tutorId: slot.tutorId,
      kind: slot.kind,
      minutes: slot.minutes,
      startsAt: slot.startsAt,
      endsAt: getEndTime(slot),
      status: 'booked',
      videoSessionName: `session-${randomUUID()}`,
      isTrialSession,
      note: note ?? '',
      createdAt: now,
    },
    { transaction },
  );
  return publishChange(context, booking, { change: 'booked', actorId: learnerId }, transaction);
}

export async function bookSlot(context, learner, input) {
  await settleDueBookings(context, learner);
  return runTransaction(context.database, (transaction) =>
    createBooking(context, learner.id, input, transaction),
  );
}

/** A repeated call returns the cancelled booking and changes nothing. */
export function cancelBooking(context, user, bookingId, cancelReason = '') {
  return changeBooking(context, user, bookingId, async (booking, transaction) => {
    if (booking.status === 'cancelled') {
      const [unchangedBooking] = await serializeBookings(context, [booking], transaction);
      return unchangedBooking;
    }
    assertNoRefusal(findCancellationRefusal(booking, user.role, context.clock.now()));
    const fields = { status: 'cancelled', cancelCause: user.role, cancelReason, actorId: user.id };
    return closeBooking(context, booking, fields, transaction);
  });
}

/** Cancels and books in one transaction, so a refusal leaves the first booking in place. */
export function rescheduleBooking(context, learner, bookingId, { slotId, note }) {
  return changeBooking(context, learner, bookingId, async (booking, transaction) => {
    assertNoRefusal(findCancellationRefusal(booking, learner.role, context.clock.now()));
    const fields = { status: 'cancelled', cancelCause: 'rescheduled', actorId: learner.id };
    await closeBooking(context, booking, fields, transaction);
    return createBooking(context, learner.id, { slotId, note: note ?? booking.note }, transaction);
  });
}

/** Cancels the sessions of a locked learner who is being deleted, so their tutors are told. */
export async function cancelLearnerBookings(context, learnerId, transaction) {
  const where = { learnerId, status: 'booked' };
  const fields = { status: 'cancelled', cancelCause: 'learner', actorId: learnerId };
  for (const booking of await context.models.Booking.findAll({ where, transaction })) {
    await closeBooking(context, booking, fields, transaction);
  }
}
