import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  stem: 'If a, b, and c are numbers such that ac > bc, is a greater than b?',
  approach:
    'The given inequality is (a − b)c > 0, so a − b has the sign of c. The question is whether c is positive.',
  listCases: () =>
    listCases({ a: range(-4, 4, 0.5), b: range(-4, 4, 0.5), c: range(-3, 3, 0.25) }).filter(
      ({ a, b, c }) => a * c > b * c,
    ),
  getAnswer: ({ a, b }) => a > b,
  describeCase: ({ a, b, c }) =>
    `(a, b, c) = (${formatNumber(a)}, ${formatNumber(b)}, ${formatNumber(c)})`,
  statements: {
    cube: {
      text: 'c³ > c²',
      holds: ({ c }) => c ** 3 > c ** 2,
      reason: 'The cube exceeds a square, so c is positive.',
    },
    squared: {
      text: 'ac² > bc²',
      holds: ({ a, b, c }) => a * c ** 2 > b * c ** 2,
      reason: 'Dividing by the positive number c² gives a > b.',
    },
    positive: {
      text: 'b > 0',
      holds: ({ b }) => b > 0,
      reason: 'The sign of c is open.',
    },
    above: {
      text: 'c > b',
      holds: ({ b, c }) => c > b,
      reason: 'Both may be negative.',
    },
    square: {
      text: 'c² > c',
      holds: ({ c }) => c ** 2 > c,
      reason: 'This holds for c > 1 and for every negative c.',
    },
  },
  variants: [
    { pair: ['cube', 'positive'], key: 'A', difficulty: 0.4 },
    { pair: ['square', 'squared'], key: 'B' },
    {
      pair: ['above', 'positive'],
      key: 'C',
      difficulty: 0.2,
      together: 'Since c > b > 0, c is positive.',
    },
    { pair: ['squared', 'cube'], key: 'D' },
    {
      pair: ['positive', 'square'],
      key: 'E',
      together: 'The number c can still be negative or greater than 1.',
    },
  ],
};
