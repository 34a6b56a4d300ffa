import { formatNumber, listCases } from '@ascentile/content/authoring';

const VALUES = [-3, -2, -1, -0.25, 0.25, 1, 2, 3];

export default {
  difficulty: 0.2,
  stem: 'If a, b, and c are nonzero numbers, is the product abc positive?',
  approach:
    'Even powers are positive and can be struck out. An odd power has the sign of its base.',
  listCases: () => listCases({ a: VALUES, b: VALUES, c: VALUES }),
  getAnswer: ({ a, b, c }) => a * b * c > 0,
  describeCase: ({ a, b, c }) =>
    `(a, b, c) = (${formatNumber(a)}, ${formatNumber(b)}, ${formatNumber(c)})`,
  statements: {
    oddPowers: {
      text: 'a³bc⁵ < 0',
      holds: ({ a, b, c }) => a ** 3 * b * c ** 5 < 0,
      reason: 'Removing the positive factor a²c⁴ leaves abc < 0: a definite no.',
    },
    quotient: {
      text: 'ab/c < 0',
      holds: ({ a, b, c }) => (a * b) / c < 0,
      reason: 'Multiplying by the positive number c² gives abc < 0: a definite no.',
    },
    outer: {
      text: 'ab²c > 0',
      holds: ({ a, b, c }) => a * b ** 2 * c > 0,
      reason: 'This gives ac > 0 but hides the sign of b.',
    },
    middle: {
      text: 'a²b³ < 0',
      holds: ({ a, b }) => a ** 2 * b ** 3 < 0,
      reason: 'This gives b < 0 and nothing about ac.',
    },
    firstPair: {
      text: 'ab < 0',
      holds: ({ a, b }) => a * b < 0,
      reason: 'The sign of c is unknown.',
    },
  },
  variants: [
    { pair: ['oddPowers', 'firstPair'], key: 'A', difficulty: 0 },
    { pair: ['outer', 'quotient'], key: 'B', difficulty: 0.1 },
    {
      pair: ['outer', 'middle'],
      key: 'C',
      together: 'A positive ac times a negative b is negative: a definite no.',
    },
    { pair: ['quotient', 'oddPowers'], key: 'D' },
    {
      pair: ['firstPair', 'outer'],
      key: 'E',
      difficulty: 0.6,
      together:
        'Now a and c share a sign and b has the other, so there may be one negative factor or two.',
    },
  ],
};
