import { addDays, getLocalDateKey } from '@ascentile/rules/time';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { readStudyWeek } from '../offline/studyWeek.js';
import { useIdentity } from './useAccount.js';
import { useLocalQuery } from './useQueries.js';

/** Pages through the weeks since the account was made. A `show…` is null at its end of the range. */
export function useStudyWeek(currentWeekStart) {
  const { user } = useIdentity();
  const [weekOffset, setWeekOffset] = useState(0);
  const weekStart = addDays(currentWeekStart, 7 * weekOffset);
  const query = useLocalQuery(['studyWeek', weekStart], (sql) => readStudyWeek(sql, weekStart), {
    placeholderData: keepPreviousData,
  });

  return {
    query,
    showPrevious:
      weekStart > getLocalDateKey(user.createdAt) ? () => setWeekOffset(weekOffset - 1) : null,
    showNext: weekOffset < 0 ? () => setWeekOffset(weekOffset + 1) : null,
  };
}
