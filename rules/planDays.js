// Which kind of day today is. A plan day is a date on which a task was finished.
import { getUpcomingTestDate } from './goal.js';
import { getWeekStart } from './time.js';

const REVIEW_INTERVAL = 7;

/** `daysPerWeek` is a Monday-to-Sunday quota. `planDates` must cover the current week. */
export function isRestDay({ daysPerWeek }, planDates, today) {
  const weekStart = getWeekStart(today);
  return new Set(planDates.filter((date) => date >= weekStart && date < today)).size >= daysPerWeek;
}

/** `pastPlanDayCount` counts the plan days before `today`. */
export function isReviewDay(profile, pastPlanDayCount, today) {
  return (
    getUpcomingTestDate(profile, today) !== null && (pastPlanDayCount + 1) % REVIEW_INTERVAL === 0
  );
}
