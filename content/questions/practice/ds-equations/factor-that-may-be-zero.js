import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  stem: 'If a and b are numbers such that ab = 5a, what is the value of b?',
  approach: 'The equation says a(b − 5) = 0. Either b = 5, or a = 0 and b can be anything.',
  listCases: () =>
    listCases({ a: range(-8, 8, 0.25), b: range(-10, 10, 0.25) }).filter(
      ({ a, b }) => a * b === 5 * a,
    ),
  getAnswer: ({ b }) => b,
  describeCase: ({ a, b }) => `(a, b) = (${formatNumber(a)}, ${formatNumber(b)})`,
  statements: {
    nonzero: {
      text: 'a² > a',
      holds: ({ a }) => a ** 2 > a,
      reason: 'This rules out a = 0, so b = 5.',
    },
    total: {
      text: 'a + b = 5',
      holds: ({ a, b }) => a + b === 5,
      reason: 'If a = 0, the sum gives b = 5. If not, b = 5 anyway.',
    },
    product: {
      text: 'ab < 0',
      holds: ({ a, b }) => a * b < 0,
      reason: 'A nonzero product rules out a = 0, so b = 5.',
    },
    otherTotal: {
      text: 'a + b = 3',
      holds: ({ a, b }) => a + b === 3,
      reason: 'Either a = 0 and b = 3, or b = 5 and a = −2.',
    },
    square: {
      text: 'b² = 25',
      holds: ({ b }) => b ** 2 === 25,
      reason: 'The value −5 is possible when a = 0.',
    },
    positive: {
      text: 'b > a',
      holds: ({ a, b }) => b > a,
      reason: 'This allows a = 0 with any positive b.',
    },
  },
  variants: [
    { pair: ['nonzero', 'positive'], key: 'A', difficulty: 1 },
    {
      pair: ['square', 'total'],
      key: 'B',
      difficulty: 1.7,
      trap: 'The two cases of the given equation lead to the same value of b.',
    },
    {
      pair: ['otherTotal', 'square'],
      key: 'C',
      together: 'Of 3 and 5, only 5 has a square of 25.',
    },
    { pair: ['product', 'nonzero'], key: 'D', difficulty: 1.1 },
    {
      pair: ['positive', 'otherTotal'],
      key: 'E',
      together: 'Both cases have b > a.',
      trap: 'Dividing ab = 5a by a assumes that a is not 0.',
    },
  ],
};
