// Turns a tutor's weekly hours into slots, and keeps those ahead of the booking horizon.
import { BOOKING_HORIZON_DAYS, listDates, listWallClockSlots } from '@ascentile/rules/availability';
import { SESSION_KINDS } from '@ascentile/rules/bookings';
import { DAY_MS, toIsoString } from '@ascentile/rules/time';
import { selectRows } from '../../server/database.js';
import { findInstant, getDateKeyInZone } from '../../server/timeZones.js';
import { countOpenSlots, replaceSlots } from './slots.js';
import { loadTutorProfile } from './tutorProfiles.js';

// The margin covers the part of today that has passed and the day until the next regeneration.
const GENERATED_DAY_COUNT = BOOKING_HORIZON_DAYS + 3;

const SELECT_STALE_TUTORS = `
  SELECT id, timezone FROM tutor_profiles JOIN users ON id = user_id
  WHERE slots_generated_at <= $cutoff OR slots_timezone <> timezone`;

const COUNT_BOOKINGS_OUTSIDE_HOURS = `
  SELECT count(*)::integer FROM bookings
  LEFT JOIN tutor_slots slot USING (tutor_id, starts_at, kind)
  WHERE tutor_id = $tutorId AND status = 'booked' AND starts_at > $now AND slot.id IS NULL`;

function generateSlots(availability, timezone, now) {
  const dates = listDates(getDateKeyInZone(now, timezone), GENERATED_DAY_COUNT);
  return listWallClockSlots(availability, dates).flatMap((wallClockSlot) => {
    const { kind } = wallClockSlot;
    const instant = findInstant(wallClockSlot, timezone);
    if (instant === null) return [];
    return { startsAt: toIsoString(instant), minutes: SESSION_KINDS[kind].minutes, kind };
  });
}

/** Stores `changes` to `weekly` and `daysOff`, and regenerates the tutor's slots. */
export function saveAvailability(context, { id, timezone }, changes) {
  const now = context.clock.now();
  return context.database.transaction(async (transaction) => {
    const profile = await loadTutorProfile(context, id, transaction);
    await profile.update(
      { ...changes, slotsGeneratedAt: now, slotsTimezone: timezone },
      { transaction },
    );
    await replaceSlots(context, id, generateSlots(profile, timezone, now), transaction);
  });
}

export const regenerateSlots = (context, tutor) => saveAvailability(context, tutor, {});

export async function regenerateStaleSlots(context) {
  const cutoff = toIsoString(context.clock.now() - DAY_MS);
  for (const tutor of await selectRows(context.database, SELECT_STALE_TUTORS, { cutoff })) {
    await regenerateSlots(context, tutor);
  }
}

export async function getAvailability(context, { id: tutorId, timezone }) {
  const now = context.clock.now();
  const today = getDateKeyInZone(now, timezone);
  const { weekly, daysOff } = await loadTutorProfile(context, tutorId);
  const bind = { tutorId, now: toIsoString(now) };
  const [outsideHours] = await selectRows(context.database, COUNT_BOOKINGS_OUTSIDE_HOURS, bind);
  return {
    weekly,
    daysOff: daysOff.filter((date) => date >= today).sort(),
    timezone,
    today,
    openSlotCount: await countOpenSlots(context, tutorId),
    outsideHoursCount: outsideHours.count,
  };
}
