import { formatNumber, isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  stem: 'If a, b, and c are numbers such that ab = 6, what is the value of the product abc?',
  approach: 'The product is 6c, so you need c. Nothing says that the numbers are positive.',
  listCases: () =>
    listCases({
      a: [-12, -6, -4, -3, -2, -1.5, -1, -0.5, 0.5, 1, 1.5, 2, 3, 4, 6, 12],
      c: range(-15, 15, 0.25),
    }).map(({ a, c }) => ({ a, b: 6 / a, c })),
  getAnswer: ({ a, b, c }) => a * b * c,
  describeCase: ({ a, b, c }) =>
    `(a, b, c) = (${formatNumber(a)}, ${formatNumber(b)}, ${formatNumber(c)})`,
  statements: {
    cube: {
      text: 'c³ = 125',
      holds: ({ c }) => c ** 3 === 125,
      reason: 'A cube root is unique, so c = 5 and the product is 30.',
    },
    quotient: {
      text: 'c/a = 5b/6',
      holds: ({ a, b, c }) => isClose(c / a, (5 * b) / 6),
      reason: 'Then c = 5ab/6 = 5, and the product is 30.',
    },
    first: {
      text: 'ac = 10',
      holds: ({ a, c }) => a * c === 10,
      reason: 'The value of a is unknown.',
    },
    second: {
      text: 'bc = 15',
      holds: ({ b, c }) => b * c === 15,
      reason: 'The value of b is unknown.',
    },
    value: {
      text: 'b = 3',
      holds: ({ b }) => b === 3,
      reason: 'This gives a = 2 but not c.',
    },
  },
  variants: [
    { pair: ['cube', 'first'], key: 'A', difficulty: -0.2 },
    { pair: ['second', 'quotient'], key: 'B', difficulty: 1 },
    {
      pair: ['value', 'first'],
      key: 'C',
      difficulty: -0.8,
      together: 'With a = 2, c = 5 and the product is 30.',
    },
    { pair: ['quotient', 'cube'], key: 'D' },
    {
      pair: ['first', 'second'],
      key: 'E',
      difficulty: 1.6,
      together: 'Multiplying gives 6c² = 150, so c is 5 or −5.',
    },
  ],
};
