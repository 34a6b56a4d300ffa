import { Op } from 'sequelize';
import { findListPage } from '../../server/paging.js';
import { getSettledBooking, settleDueBookings } from './bookingChanges.js';
import { getOwnBooking, getParticipantFilter, serializeBookings } from './bookingRecords.js';

export const HISTORY_PAGE_SIZE = 50;

/** Returns a page of closed bookings, latest first. `cursor` is the previous page's `nextCursor`. */
export async function listHistory(context, user, cursor) {
  const lastRow = cursor && (await getOwnBooking(context, user, cursor));
  const options = {
    where: { ...getParticipantFilter(user), status: { [Op.ne]: 'booked' } },
    timeField: 'startsAt',
    direction: 'DESC',
    pageSize: HISTORY_PAGE_SIZE,
    raw: false,
  };
  const position = { afterTime: lastRow?.startsAt, afterId: lastRow?.id };
  const { rows, next } = await findListPage(context.models.Booking, options, position);
  return { bookings: await serializeBookings(context, rows), nextCursor: next?.afterId ?? null };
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
