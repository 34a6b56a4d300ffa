import { formatMoney, listCombinations, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  stem: 'Three paintings sold at an auction for three different prices. Was the average (arithmetic mean) of the prices greater than the median price?',
  approach:
    'For three values, the mean exceeds the median exactly when the top gap is wider than the bottom gap.',
  listCases: () =>
    listCombinations(range(100, 2000, 100), 3).map(([low, middle, high]) => ({
      low,
      middle,
      high,
    })),
  getAnswer: ({ low, middle, high }) => low + high > 2 * middle,
  describeCase: ({ low, middle, high }) =>
    `prices of ${formatMoney(low)}, ${formatMoney(middle)}, ${formatMoney(high)}`,
  statements: {
    double: {
      text: 'The highest price was twice the median price.',
      holds: ({ middle, high }) => high === 2 * middle,
      reason:
        'The top gap equals the median itself, and the bottom gap is less because the lowest price is positive.',
    },
    share: {
      text: 'The median price was 30 percent of the sum of the three prices.',
      holds: ({ low, middle, high }) => 10 * middle === 3 * (low + middle + high),
      reason: 'The mean is 1/3 of the sum, which is more than 30%.',
    },
    topGap: {
      text: 'The highest price was $600 more than the median price.',
      holds: ({ middle, high }) => high - middle === 600,
      reason: 'The bottom gap is unknown.',
    },
    spread: {
      text: 'The range of the prices was $1,000.',
      holds: ({ low, high }) => high - low === 1000,
      reason: 'The median can sit anywhere in the range.',
    },
    lowest: {
      text: 'The lowest price was $200.',
      holds: ({ low }) => low === 200,
      reason: 'Neither gap is known.',
    },
  },
  variants: [
    { pair: ['double', 'spread'], key: 'A', difficulty: 1.6 },
    { pair: ['topGap', 'share'], key: 'B' },
    {
      pair: ['topGap', 'spread'],
      key: 'C',
      difficulty: 0.7,
      together: 'The bottom gap is $400, less than the top gap of $600.',
    },
    { pair: ['share', 'double'], key: 'D', difficulty: 1.7 },
    {
      pair: ['lowest', 'spread'],
      key: 'E',
      difficulty: 0.3,
      together: 'The median can be on either side of $700.',
    },
  ],
};
