import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  stem: 'The number of cells in a yeast culture is multiplied by the same factor, greater than 1, every hour. How many cells were in the culture at 3 p.m.?',
  approach:
    'The hourly counts form a geometric sequence. You need one count and the factor, or counts placed symmetrically around 3 p.m.',
  listCases: () => listCases({ initial: range(50, 3600, 25), factor: range(1.5, 9, 0.5) }),
  getAnswer: ({ initial, factor }) => initial * factor ** 2,
  describeCase: ({ initial, factor }) =>
    `${formatNumber(initial)} cells at 1 p.m. with a factor of ${formatNumber(factor)}`,
  statements: {
    symmetric: {
      text: 'The product of the numbers of cells at 2 p.m. and 4 p.m. was 810,000.',
      holds: ({ initial, factor }) => initial ** 2 * factor ** 4 === 810000,
      reason: 'If the count at 3 p.m. is N, this is N/r × Nr = N², so N = 900.',
    },
    twoCounts: {
      text: 'There were 100 cells at 1 p.m. and 8,100 cells at 5 p.m.',
      holds: ({ initial, factor }) => initial === 100 && initial * factor ** 4 === 8100,
      reason: 'Four hours multiply the count by 81, so two hours multiply it by 9, giving 900.',
    },
    factor: {
      text: 'There were 9 times as many cells at 4 p.m. as at 2 p.m.',
      holds: ({ factor }) => factor ** 2 === 9,
      reason: 'The factor is 3, but no count is known.',
    },
    increase: {
      text: 'The number of cells rose by 200 from 1 p.m. to 2 p.m.',
      holds: ({ initial, factor }) => initial * (factor - 1) === 200,
      reason: 'A small culture growing fast and a large one growing slowly can both gain 200.',
    },
    percent: {
      text: 'The number of cells rose by 200 percent from 1 p.m. to 2 p.m.',
      holds: ({ factor }) => factor - 1 === 2,
      reason: 'The factor is 3, but no count is known.',
    },
  },
  variants: [
    { pair: ['symmetric', 'factor'], key: 'A', difficulty: 1.6 },
    { pair: ['increase', 'twoCounts'], key: 'B', difficulty: 0.5 },
    {
      pair: ['factor', 'increase'],
      key: 'C',
      together: 'Tripling added 200, so there were 100 cells at 1 p.m. and 900 at 3 p.m.',
    },
    { pair: ['twoCounts', 'symmetric'], key: 'D', difficulty: 1.6 },
    {
      pair: ['percent', 'factor'],
      key: 'E',
      difficulty: 0.2,
      together: 'Both give the factor, and neither gives a count.',
    },
  ],
};
