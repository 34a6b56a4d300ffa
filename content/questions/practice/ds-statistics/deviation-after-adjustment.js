import {
  formatMoney,
  formatNumber,
  isClose,
  listCases,
  mean,
  median,
  range,
  standardDeviation,
} from '@ascentile/content/authoring';

const PRICE_STEP = 40 * Math.sqrt(1.5);
const OLD_PRICES = [300 - PRICE_STEP, 300, 300 + PRICE_STEP];

export default {
  difficulty: 0.6,
  stem: 'A shop changed the prices of its 3 bicycle models. Before the change, the standard deviation of the 3 prices was $40. What was the standard deviation after the change?',
  approach:
    'Adding the same amount to every value leaves the standard deviation alone. Multiplying every value by a positive number multiplies it by that number.',
  listCases: () =>
    listCases({ percent: range(0, 50, 5), added: range(0, 60, 5) })
      .filter(({ percent, added }) => percent + added > 0)
      .map(({ percent, added }) => ({
        percent,
        added,
        getPrices: () => OLD_PRICES.map((price) => price * (1 + percent / 100) + added),
      })),
  getAnswer: ({ getPrices }) => standardDeviation(getPrices()),
  describeCase: ({ percent, added }) =>
    `prices centered on $300 each rising ${formatNumber(percent)}% plus ${formatMoney(added)}`,
  statements: {
    flat: {
      text: 'Each price rose by $30.',
      holds: ({ percent, added }) => percent === 0 && added === 30,
      reason: 'The gaps between prices are unchanged, so it is still $40.',
    },
    scaled: {
      text: 'Each price rose by 10 percent.',
      holds: ({ percent, added }) => percent === 10 && added === 0,
      reason: 'Every gap grows by 10%, so it is $44.',
    },
    sameAmount: {
      text: 'All 3 prices rose by the same number of dollars.',
      holds: ({ percent }) => percent === 0,
      reason: 'Whatever the amount, the gaps are unchanged, so it is still $40.',
    },
    samePercent: {
      text: 'All 3 prices rose by the same percent.',
      holds: ({ added }) => added === 0,
      reason: 'The standard deviation grew by that percent, which is unknown.',
    },
    mean: {
      text: 'The average (arithmetic mean) price rose by 10 percent.',
      holds: ({ getPrices }) => isClose(mean(getPrices()), 330),
      reason: 'A mean says nothing about spread.',
    },
    median: {
      text: 'The median price rose by $30.',
      holds: ({ getPrices }) => isClose(median(getPrices()), 330),
      reason: 'The middle price says nothing about the other two.',
    },
  },
  variants: [
    { pair: ['sameAmount', 'mean'], key: 'A', difficulty: 0.8 },
    { pair: ['median', 'scaled'], key: 'B', difficulty: 0.3 },
    {
      pair: ['samePercent', 'mean'],
      key: 'C',
      difficulty: 1.1,
      together: 'The common percent must be 10, so the standard deviation is $44.',
    },
    { pair: ['flat', 'sameAmount'], key: 'D' },
    {
      pair: ['mean', 'median'],
      key: 'E',
      difficulty: 0.4,
      together: 'Both describe the center, and neither describes the spread.',
    },
  ],
};
