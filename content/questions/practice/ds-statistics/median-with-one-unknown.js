import { formatNumber, listCases, mean, median, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  stem: 'Over five days, a kiosk sold 6, 11, 11, 18, and n umbrellas. What was the average (arithmetic mean) number sold per day minus the median number sold per day?',
  approach:
    'Wherever n falls, the middle value is 11. So the question needs the mean, (46 + n)/5, and thus n itself.',
  listCases: () =>
    listCases({ n: range(0, 70) }).map(({ n }) => ({ n, sales: [6, 11, 11, 18, n] })),
  getAnswer: ({ sales }) => mean(sales) - median(sales),
  describeCase: ({ n }) => `n = ${formatNumber(n)}`,
  statements: {
    total: {
      text: 'The kiosk sold 65 umbrellas over the five days.',
      holds: ({ sales }) => sum(sales) === 65,
      reason: 'The mean is 13, and 13 − 11 = 2.',
    },
    wideRange: {
      text: 'The range of the five numbers is 23.',
      holds: ({ sales }) => Math.max(...sales) - Math.min(...sales) === 23,
      reason: 'A count cannot be 18 − 23, so n = 6 + 23 = 29 and the mean is 15.',
    },
    mean: {
      text: 'The average of the five numbers is 15.',
      holds: ({ sales }) => sum(sales) === 75,
      reason: 'The median is 11 in any case, so the difference is 4.',
    },
    narrowRange: {
      text: 'The range of the five numbers is 13.',
      holds: ({ sales }) => Math.max(...sales) - Math.min(...sales) === 13,
      reason: 'The unknown can stretch the range at either end, as 5 or as 19.',
    },
    aboveMedian: {
      text: 'n is greater than the median of the five numbers.',
      holds: ({ n, sales }) => n > median(sales),
      reason: 'This gives only n > 11.',
    },
    median: {
      text: 'The median of the five numbers is 11.',
      holds: ({ sales }) => median(sales) === 11,
      reason: 'This is true for every n, so it adds nothing.',
    },
  },
  variants: [
    {
      pair: ['total', 'median'],
      key: 'A',
      trap: 'The median looks necessary, but the four known numbers already fix it.',
    },
    { pair: ['aboveMedian', 'wideRange'], key: 'B', difficulty: 1.1 },
    {
      pair: ['narrowRange', 'aboveMedian'],
      key: 'C',
      difficulty: 0.6,
      together: 'Only n = 19 remains, so the difference is 13 − 11 = 2.',
    },
    { pair: ['wideRange', 'mean'], key: 'D', difficulty: 1.2 },
    {
      pair: ['median', 'narrowRange'],
      key: 'E',
      difficulty: 0.8,
      together: 'Both 5 and 19 give a median of 11.',
    },
  ],
};
