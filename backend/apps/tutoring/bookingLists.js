import { Op } from 'sequelize';
import { getSettledBooking, settleDueBookings } from './bookingChanges.js';
import { getOwnBooking, getParticipantFilter, serializeBookings } from './bookingRecords.js';

export const HISTORY_PAGE_SIZE = 50;

async function getCursorFilter(context, user, cursor) {
  const { id, startsAt } = await getOwnBooking(context, user, cursor);
  return {
    startsAt: { [Op.lte]: startsAt },
    [Op.or]: [{ startsAt: { [Op.lt]: startsAt } }, { id: { [Op.lt]: id } }],
  };
}

/** Returns a page of closed bookings, latest first. `cursor` is the previous page's `nextCursor`. */
export async function listHistory(context, user, cursor) {
  const rows = await context.models.Booking.findAll({
    where: {
      ...getParticipantFilter(user),
      ...(cursor && (await getCursorFilter(context, user, cursor))),
      status: { [Op.ne]: 'booked' },
    },
    order: [
      ['startsAt', 'DESC'],
      ['id', 'DESC'],
    ],
    limit: HISTORY_PAGE_SIZE + 1,
  });
  const bookings = await serializeBookings(context, rows.slice(0, HISTORY_PAGE_SIZE));
  return { bookings, nextCursor: rows.length > HISTORY_PAGE_SIZE ? bookings.at(-1).id : null };
}

/** Returns what a phone keeps: every upcoming booking, followed by the first page of history. */
export async function getAgenda(context, user) {
  await settleDueBookings(context, user);
  const upcomingRows = await context.models.Booking.findAll({
    where: { ...getParticipantFilter(user), status: 'booked' },
    order: ['startsAt'],
  });
  const history = await listHistory(context, user);
  // A booking that was closed between the two reads is in both results.
  const openRows = upcomingRows.filter((row) => !history.bookings.some(({ id }) => id === row.id));
  return {
    bookings: [...(await serializeBookings(context, openRows)), ...history.bookings],
    nextCursor: history.nextCursor,
    hasVideo: Boolean(context.videoCall),
  };
}

export async function getBookingDetails(context, user, bookingId) {
  const row = await getSettledBooking(context, user, bookingId);
  const [booking] = await serializeBookings(context, [row]);
  return booking;
}

export async function exportBookings(context, learnerId) {
  const rows = await context.models.Booking.findAll({ where: { learnerId }, order: ['startsAt'] });
  return { bookings: await serializeBookings(context, rows) };
}
