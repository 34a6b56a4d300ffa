import { sumBy } from '@ascentile/rules/collections';
import { getStudiedMinutes } from '@ascentile/rules/progress';
import { addDays, getLocalDateKey, toIsoString } from '@ascentile/rules/time';
import { parseISO } from 'date-fns/parseISO';
import { readCatalog } from './content.js';

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

// A lesson's length already includes its check questions.
const SELECT_DAYS = `
  WITH days (date, startsAt, endsAt) AS (VALUES ${DAY_OFFSETS.map(() => '(?, ?, ?)').join(', ')})
  SELECT date,
    (SELECT total(minutes) FROM tasks WHERE tasks.date = days.date AND done = 1) AS taskMinutes,
    (SELECT total(secondsSpent) FROM attempts
     WHERE answeredAt >= startsAt AND answeredAt < endsAt AND context <> 'lesson') AS answerSeconds
  FROM days ORDER BY date`;

/** Returns the instant at which `dateKey` begins in the device's time zone. */
export const getDayStart = (dateKey) => toIsoString(parseISO(dateKey));

/** Returns the `minutes` studied in the week from `weekStart`, and its `days` with theirs. */
export async function readStudyWeek(sql, weekStart) {
  const dates = DAY_OFFSETS.map((offset) => addDays(weekStart, offset));
  const rows = await sql.all(
    SELECT_DAYS,
    dates.flatMap((date) => [date, getDayStart(date), getDayStart(addDays(date, 1))]),
  );
  const { lessons } = await readCatalog(sql);
  const completions = await sql.all(
    'SELECT lessonId, updatedAt FROM progress WHERE completed = 1 AND updatedAt >= ?',
    [getDayStart(weekStart)],
  );
  const getLessonMinutes = ({ lessonId }) =>
    lessons.find(({ id }) => id === lessonId)?.estMinutes ?? 0;

  const days = rows.map((row) => {
    const completed = completions.filter(
      ({ updatedAt }) => getLocalDateKey(updatedAt) === row.date,
    );
    const lessonMinutes = sumBy(completed, getLessonMinutes);
    return { date: row.date, minutes: getStudiedMinutes({ ...row, lessonMinutes }) };
  });
  return { days, minutes: sumBy(days, ({ minutes }) => minutes) };
}
