import { formatNumber, listCases, median, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.1,
  stem: 'A tide gauge gave five readings, in centimeters: 14, 20, 23, 31, and x. What is the range of the five readings?',
  approach:
    'The four known readings span 17. The range stays 17 whenever x is from 14 to 31, and grows otherwise.',
  listCases: () =>
    listCases({ x: range(0, 60, 0.5) }).map(({ x }) => ({ x, readings: [14, 20, 23, 31, x] })),
  getAnswer: ({ readings }) => Math.max(...readings) - Math.min(...readings),
  describeCase: ({ x }) => `x = ${formatNumber(x)}`,
  statements: {
    between: {
      text: '16 < x < 28',
      holds: ({ x }) => x > 16 && x < 28,
      reason: 'The reading is not an extreme, so the range is 17.',
    },
    isMedian: {
      text: 'x is the median of the five readings.',
      holds: ({ x, readings }) => median(readings) === x,
      reason: 'Then x is from 20 to 23, so the range is 17.',
    },
    highMedian: {
      text: 'The median of the five readings is 23.',
      holds: ({ readings }) => median(readings) === 23,
      reason: 'This gives x ≥ 23, with no ceiling.',
    },
    mean: {
      text: 'The average (arithmetic mean) of the five readings is less than 23.',
      holds: ({ readings }) => sum(readings) < 115,
      reason: 'This gives x < 27, with no floor.',
    },
    floor: {
      text: 'x > 18',
      holds: ({ x }) => x > 18,
      reason: 'The reading may exceed 31.',
    },
  },
  variants: [
    { pair: ['between', 'floor'], key: 'A', difficulty: -0.7 },
    { pair: ['mean', 'isMedian'], key: 'B', difficulty: 0.3 },
    {
      pair: ['highMedian', 'mean'],
      key: 'C',
      difficulty: 0.9,
      together: 'Then 23 ≤ x < 27, so the range is 17.',
    },
    { pair: ['isMedian', 'between'], key: 'D' },
    { pair: ['floor', 'highMedian'], key: 'E', together: 'Neither statement sets a ceiling.' },
  ],
};
