import { formatNumber, listCombinations, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.7,
  stem: 'Five people each gave a different positive whole number of dollars to a fund, and the average (arithmetic mean) gift was $20. Was the largest gift more than $24?',
  approach:
    'The gifts total $100. To test a limit on the largest, push the other gifts as high as they can go.',
  listCases: () =>
    listCombinations(range(1, 27), 4)
      .map((lowest) => ({ gifts: [...lowest, 100 - sum(lowest)] }))
      .filter(({ gifts }) => gifts[4] > gifts[3]),
  getAnswer: ({ gifts }) => gifts[4] > 24,
  describeCase: ({ gifts }) => `gifts of ${gifts.map(formatNumber).join(', ')}`,
  statements: {
    smallest: {
      text: 'The smallest gift was $9.',
      holds: ({ gifts }) => gifts[0] === 9,
      reason: 'The other four total $91, but 21 + 22 + 23 + 24 is only 90. So one exceeds $24.',
    },
    lowMedian: {
      text: 'The median gift was $18.',
      holds: ({ gifts }) => gifts[2] === 18,
      reason:
        'The lowest three total at most 16 + 17 + 18 = 51, leaving at least $49 for two gifts. So one exceeds $24.',
    },
    median: {
      text: 'The median gift was $19.',
      holds: ({ gifts }) => gifts[2] === 19,
      reason: 'The lowest three total at most 54, so the top two can total as little as 46.',
    },
    higherSmallest: {
      text: 'The smallest gift was $14.',
      holds: ({ gifts }) => gifts[0] === 14,
      reason: 'The other four total $86, which they can do with or without passing $24.',
    },
    highMedian: {
      text: 'The median gift was $21.',
      holds: ({ gifts }) => gifts[2] === 21,
      reason: 'The top two can be as low as 22 and 23, or far higher.',
    },
  },
  variants: [
    { pair: ['smallest', 'highMedian'], key: 'A' },
    { pair: ['higherSmallest', 'lowMedian'], key: 'B' },
    {
      pair: ['median', 'higherSmallest'],
      key: 'C',
      difficulty: 1.9,
      together:
        'The lowest three total at most 14 + 18 + 19 = 51, so the top two total at least 49 and one exceeds $24.',
    },
    { pair: ['lowMedian', 'smallest'], key: 'D', difficulty: 2 },
    {
      pair: ['higherSmallest', 'highMedian'],
      key: 'E',
      difficulty: 1.5,
      together: 'The second gift can be as high as $20, which leaves just $45 for the top two.',
    },
  ],
};
