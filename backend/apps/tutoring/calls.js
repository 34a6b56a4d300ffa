import { findJoinRefusal, getEndTime, JOINED_AT_FIELDS } from '@ascentile/rules/bookings';
import { ApiError } from '../../server/errors.js';
import { changeBooking, getSettledBooking, publishChange } from './bookingChanges.js';
import { assertNoRefusal } from './bookingRecords.js';

async function createRoomToken({ videoCall, logger }, user, booking) {
  try {
    return await videoCall.createToken({
      roomName: booking.videoSessionName,
      userId: user.id,
      displayName: user.displayName,
      expiresAt: getEndTime(booking),
    });
  } catch (error) {
    logger.warn({ err: error, bookingId: booking.id }, 'video provider failed');
    throw new ApiError(502, 'video_failed', 'The call could not be started. Try again.');
  }
}

function recordAttendance(context, user, bookingId, now) {
  const field = JOINED_AT_FIELDS[user.role];
  return changeBooking(context, user, bookingId, async (booking, transaction) => {
    // The booking may have been cancelled while the provider was called.
    assertNoRefusal(findJoinRefusal(booking, user.role, now));
    if (booking[field]) return;
    await booking.update({ [field]: now }, { transaction });
    await publishChange(context, booking, { change: 'joined', actorId: user.id }, transaction);
  });
}

/** Returns `{ roomName, token }`. The user counts as having joined once the token is issued. */
export async function joinCall(context, user, bookingId) {
  const booking = await getSettledBooking(context, user, bookingId);
  const now = context.clock.now();
  assertNoRefusal(findJoinRefusal(booking, user.role, now));
  if (!context.videoCall) throw new ApiError(501, 'video_unavailable', 'Video is not set up.');
  const token = await createRoomToken(context, user, booking);
  await recordAttendance(context, user, bookingId, now);
  return { roomName: booking.videoSessionName, token };
}
