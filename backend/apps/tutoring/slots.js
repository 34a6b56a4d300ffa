import { BOOKING_HORIZON_DAYS } from '@ascentile/rules/availability';
import { DAY_MS, toIsoString } from '@ascentile/rules/time';
import { selectRows } from '../../server/database.js';

const FROM_OPEN_SLOTS = `
  FROM tutor_slots slot
  WHERE starts_at > $now AND starts_at <= $horizon AND NOT EXISTS (
    SELECT FROM bookings booking
    WHERE booking.tutor_id = slot.tutor_id AND booking.status = 'booked'
      AND tstzrange(booking.starts_at, booking.ends_at)
        && tstzrange(slot.starts_at, slot.starts_at + make_interval(mins => slot.minutes)))`;

// One JSON value, which is cheaper to parse than thousands of rows.
const SELECT_OPEN_SLOTS = `
  SELECT coalesce(json_agg(open_slot), '[]') AS slots FROM (
    SELECT id, tutor_id AS "tutorId", to_iso_string(starts_at) AS "startsAt", minutes, kind,
      false AS booked
    ${FROM_OPEN_SLOTS} ORDER BY starts_at, tutor_id
  ) open_slot`;

// A slot that is still offered keeps its id, so a learner who is about to confirm it can.
const REPLACE_SLOTS = `
  WITH offered AS (
    SELECT * FROM json_to_recordset($slots) AS item ("startsAt" timestamptz, minutes integer, kind text)
  ), withdrawn AS (
    DELETE FROM tutor_slots
    WHERE tutor_id = $tutorId AND (starts_at, kind) NOT IN (SELECT "startsAt", kind FROM offered)
  )
  INSERT INTO tutor_slots (tutor_id, starts_at, minutes, kind) SELECT $tutorId, * FROM offered
  ON CONFLICT DO NOTHING`;

function selectWithinHorizon({ database, clock }, sql, bind, transaction) {
  const now = clock.now();
  const horizon = toIsoString(now + BOOKING_HORIZON_DAYS * DAY_MS);
  return selectRows(database, sql, { ...bind, now: toIsoString(now), horizon }, transaction);
}

export async function listOpenSlots(context) {
  const [{ slots }] = await selectWithinHorizon(context, SELECT_OPEN_SLOTS);
  return slots;
}

export async function countOpenSlots(context, tutorId) {
  const sql = `SELECT count(*)::integer ${FROM_OPEN_SLOTS} AND tutor_id = $tutorId`;
  const [{ count }] = await selectWithinHorizon(context, sql, { tutorId });
  return count;
}

export async function isSlotOpen(context, slotId, transaction) {
  const sql = `SELECT id ${FROM_OPEN_SLOTS} AND id = $slotId`;
  return (await selectWithinHorizon(context, sql, { slotId }, transaction)).length > 0;
}

export function replaceSlots({ database }, tutorId, slots, transaction) {
  return selectRows(
    database,
    REPLACE_SLOTS,
    { tutorId, slots: JSON.stringify(slots) },
    transaction,
  );
}
