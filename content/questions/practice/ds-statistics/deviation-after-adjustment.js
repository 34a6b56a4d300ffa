import {
  formatMoney,
  isClose,
  listCases,
  median,
  range,
  standardDeviation,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  stem: 'A shop raised the prices of its 4 bicycle models. Before the change, the standard deviation of the 4 prices was $40. What was the standard deviation after the change?',
  approach:
    'Adding the same amount to every value leaves the standard deviation alone. Multiplying every value by a positive number multiplies it by that number.',
  listCases: () => listCases({ low: range(262, 330, 2), high: range(342, 430, 2) }),
  getAnswer: ({ low, high }) => standardDeviation([low, low, high, high]),
  describeCase: ({ low, high }) =>
    `two $260 models rising to ${formatMoney(low)} while two $340 models rise to ${formatMoney(high)}`,
  format: formatMoney,
  statements: {
    scaled: {
      text: 'Each price rose by 10 percent.',
      holds: ({ low, high }) => isClose(low, 1.1 * 260) && isClose(high, 1.1 * 340),
      reason: 'Every gap grows by 10%, so it is $44.',
    },
    sameAmount: {
      text: 'All 4 prices rose by the same number of dollars.',
      holds: ({ low, high }) => low - 260 === high - 340,
      reason: 'Whatever the amount, the gaps are unchanged, so it is still $40.',
    },
    distances: {
      text: 'Each price is as far from the new average (arithmetic mean) as it was from the old average.',
      holds: ({ low, high }) => Math.abs(high - low) === 80,
      reason: 'The standard deviation depends only on these distances, so it is still $40.',
    },
    samePercent: {
      text: 'All 4 prices rose by the same percent.',
      holds: ({ low, high }) => 340 * low === 260 * high,
      reason: 'The standard deviation grew by that percent, which is unknown.',
    },
    mean: {
      text: 'The average (arithmetic mean) price rose by 10 percent.',
      holds: ({ low, high }) => low + high === 660,
      reason: 'A mean says nothing about spread.',
    },
    median: {
      text: 'The median price rose by $30.',
      holds: ({ low, high }) => median([low, low, high, high]) === 330,
      reason: 'A median says nothing about spread.',
    },
  },
  variants: [
    { pair: ['sameAmount', 'mean'], key: 'A' },
    { pair: ['median', 'scaled'], key: 'B', difficulty: 0.3 },
    {
      pair: ['samePercent', 'mean'],
      key: 'C',
      difficulty: 1.1,
      together: 'The common percent must be 10, so the standard deviation is $44.',
    },
    { pair: ['distances', 'sameAmount'], key: 'D' },
    {
      pair: ['mean', 'median'],
      key: 'E',
      difficulty: 0.4,
      together: 'Both describe the center, and neither describes the spread.',
    },
  ],
};
