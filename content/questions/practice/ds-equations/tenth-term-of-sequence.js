import { formatNumber, listCases, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  stem: 'Each row of an amphitheater after the first has d more seats than the row in front of it, where d is a positive constant. If there are 20 rows, how many seats are in the 10th row?',
  approach:
    'Row n has a + (n − 1)d seats. Rows equally far before and after the 10th average to the 10th.',
  listCases: () => listCases({ first: range(1, 80), d: range(1, 12) }),
  getAnswer: ({ first, d }) => first + 9 * d,
  describeCase: ({ first, d }) =>
    `a first row of ${formatNumber(first)} with d = ${formatNumber(d)}`,
  statements: {
    symmetric: {
      text: 'The 7th and 13th rows have 96 seats altogether.',
      holds: ({ first, d }) => 2 * first + 18 * d === 96,
      reason: 'They lie 3 rows either side of the 10th, which has 96/2 = 48.',
    },
    total: {
      text: 'The first 19 rows have 912 seats altogether.',
      holds: ({ first, d }) => sum(range(first, first + 18 * d, d)) === 912,
      reason: 'The 10th is the middle one of 19 rows, so it has 912/19 = 48.',
    },
    fourth: {
      text: 'The 4th row has 30 seats.',
      holds: ({ first, d }) => first + 3 * d === 30,
      reason: 'The step d is unknown.',
    },
    gap: {
      text: 'The 15th row has 12 more seats than the 11th.',
      holds: ({ d }) => 4 * d === 12,
      reason: "This gives d = 3 but no row's size.",
    },
    seven: {
      text: 'The first 7 rows have 210 seats altogether.',
      holds: ({ first, d }) => sum(range(first, first + 6 * d, d)) === 210,
      reason:
        'This shows that the middle one of these rows, the 4th, has 30 seats, but it does not give d.',
    },
  },
  variants: [
    { pair: ['symmetric', 'gap'], key: 'A', difficulty: 1 },
    { pair: ['fourth', 'total'], key: 'B' },
    {
      pair: ['fourth', 'gap'],
      key: 'C',
      difficulty: -0.3,
      together: 'The 10th row has 30 + 6 × 3 = 48 seats.',
    },
    { pair: ['total', 'symmetric'], key: 'D', difficulty: 1.4 },
    {
      pair: ['seven', 'fourth'],
      key: 'E',
      difficulty: 1.4,
      together: 'The two statements are the same equation.',
    },
  ],
};
