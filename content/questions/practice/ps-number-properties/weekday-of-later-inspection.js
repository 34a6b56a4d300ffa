import { formatCount } from '@ascentile/content/authoring';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export default {
  difficulty: -0.3,
  variants: [
    { start: 1, gap: 10, count: 20 },
    { start: 3, gap: 12, count: 25 },
    { start: 5, gap: 9, count: 18 },
    { start: 2, gap: 11, count: 26 },
    { start: 4, gap: 16, count: 40 },
  ],
  build({ start, gap, count }) {
    const days = gap * (count - 1);
    const getWeekday = (offset) => (start + offset) % 7;
    return {
      stem: `An elevator is inspected every ${gap} days, including weekends and holidays. If the first inspection took place on a ${WEEKDAYS[start]}, on what day of the week will the ${count}th inspection take place?`,
      answer: getWeekday(days),
      format: (index) => WEEKDAYS[index],
      solution: `From the first inspection to the ${count}th there are ${count - 1} intervals, or ${days} days. Whole weeks change nothing, and ${days} leaves a remainder of ${days % 7} when divided by 7. Count ${formatCount(days % 7, 'day')} on from ${WEEKDAYS[start]} to reach ${WEEKDAYS[getWeekday(days)]}.`,
      distractors: [
        [getWeekday(gap * count), `counts ${count} intervals instead of ${count - 1}.`],
        [
          getWeekday(days - 1),
          `counts ${WEEKDAYS[start]} itself as the first of the ${days} days.`,
        ],
        [getWeekday(7 - (days % 7)), 'counts the remainder backward.'],
        [getWeekday(count - 1), 'moves just one weekday for each interval.'],
        [start, 'assumes that inspections stay on the same weekday.'],
        [getWeekday(gap), 'is the day of the second inspection.'],
      ],
    };
  },
  verify({ start, gap, count }) {
    const date = new Date(Date.UTC(2023, 0, 1 + start));
    for (let inspection = 2; inspection <= count; inspection++)
      date.setUTCDate(date.getUTCDate() + gap);
    return date.getUTCDay();
  },
};
