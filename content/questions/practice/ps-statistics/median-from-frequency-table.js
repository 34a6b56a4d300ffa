import { median, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  variants: [
    { counts: [8, 2, 4, 5, 1] },
    { counts: [2, 5, 3, 1, 9] },
    { counts: [10, 4, 2, 3, 6] },
    { counts: [4, 3, 2, 5, 11] },
    { counts: [16, 4, 2, 12, 6] },
  ],
  build({ counts }) {
    const total = sum(counts);
    const runningTotals = counts.map((_, index) => sum(counts.slice(0, index + 1)));
    const getValueAt = (position) => runningTotals.findIndex((running) => running >= position) + 1;
    const lower = Math.floor((total + 1) / 2);
    const upper = Math.ceil((total + 1) / 2);
    const answer = (getValueAt(lower) + getValueAt(upper)) / 2;
    const rows = counts.map((count, index) => `| ${index + 1} | ${count} |`).join('\n');
    return {
      stem: `| Nights | Bookings |\n| --- | --- |\n${rows}\n\nThe table shows the lengths of the ${total} bookings at an inn last week. What was the median number of nights per booking?`,
      answer,
      solution: `With the ${total} bookings in order, the median is ${lower === upper ? `at position ${lower}` : `midway between positions ${lower} and ${upper}`}. The running totals down the table are ${runningTotals.join(', ')}. ${lower === upper ? `Position ${lower} falls in the row for ${answer} nights.` : `Those positions hold ${getValueAt(lower)} and ${getValueAt(upper)}, so the median is ${answer}.`}`,
      distractors: [
        [3, 'takes the middle row without weighing the rows by their bookings.'],
        [
          sum(counts.map((count, index) => count * (index + 1))) / total,
          'is the mean, not the median.',
        ],
        [counts.indexOf(Math.max(...counts)) + 1, 'is the mode, the most common length.'],
        [median(counts), 'is the median of the bookings column.'],
        [total / 5, 'is the average number of bookings in a row.'],
        [getValueAt(upper), 'takes only the upper of the two middle values.'],
        [2.5, 'halves the greatest number of nights.'],
      ],
    };
  },
  verify: ({ counts }) => median(counts.flatMap((count, index) => Array(count).fill(index + 1))),
};
