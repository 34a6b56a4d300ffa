import { listDates } from '@ascentile/rules/availability';
import { getStartTime } from '@ascentile/rules/bookings';
import { groupBy } from '@ascentile/rules/collections';
import { countDaysBetween, getLocalDateKey, MINUTE_MS } from '@ascentile/rules/time';
import { useMemo, useState } from 'react';
import { useNow } from './useNow.js';

/** Divides `slots`, which are in time order, among the device's dates, and holds the selected date. */
export function useSlotDays(slots) {
  const now = useNow(MINUTE_MS);
  const [requestedDate, selectDate] = useState(null);
  const slotsByDate = useMemo(() => {
    const futureSlots = slots.filter((slot) => getStartTime(slot) > now);
    return groupBy(futureSlots, ({ startsAt }) => getLocalDateKey(startsAt));
  }, [slots, now]);

  const openDates = [...slotsByDate.keys()];
  const dayCount = openDates.length > 0 ? countDaysBetween(openDates[0], openDates.at(-1)) + 1 : 0;
  const selectedDate = slotsByDate.has(requestedDate) ? requestedDate : openDates[0];
  return {
    daySlots: slotsByDate.get(selectedDate) ?? [],
    dayStripProps: {
      dates: listDates(openDates[0], dayCount),
      value: selectedDate,
      isDisabled: (date) => !slotsByDate.has(date),
      onChange: selectDate,
    },
  };
}
