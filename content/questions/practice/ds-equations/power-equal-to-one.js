import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  stem: 'If a and b are integers such that a ≠ 0 and aᵇ = 1, what is the value of ab?',
  approach:
    'A power equals 1 in three ways: the exponent is 0, the base is 1, or the base is −1 and the exponent is even.',
  listCases: () =>
    listCases({ a: range(-12, 12), b: range(-12, 12) }).filter(
      ({ a, b }) => a !== 0 && a ** b === 1,
    ),
  getAnswer: ({ a, b }) => a * b,
  describeCase: ({ a, b }) => `(a, b) = (${formatNumber(a)}, ${formatNumber(b)})`,
  statements: {
    evenBase: {
      text: 'a is even.',
      holds: ({ a }) => a % 2 === 0,
      reason: 'The base is not 1 or −1, so b = 0 and ab = 0.',
    },
    largeBase: {
      text: 'a² > 1',
      holds: ({ a }) => a ** 2 > 1,
      reason: 'The base is not 1 or −1, so b = 0 and ab = 0.',
    },
    exponent: {
      text: 'b = 4',
      holds: ({ b }) => b === 4,
      reason: 'The base may be 1 or −1.',
    },
    negative: {
      text: 'a < 0',
      holds: ({ a }) => a < 0,
      reason: 'The base −1 allows any even exponent.',
    },
    total: {
      text: 'a + b = 3',
      holds: ({ a, b }) => a + b === 3,
      reason: 'Each of the three ways has a solution with this sum.',
    },
    order: {
      text: 'a < b',
      holds: ({ a, b }) => a < b,
      reason: 'Each of the three ways is still possible.',
    },
  },
  variants: [
    { pair: ['evenBase', 'negative'], key: 'A', difficulty: 1.1 },
    { pair: ['total', 'largeBase'], key: 'B', difficulty: 1.3 },
    {
      pair: ['exponent', 'negative'],
      key: 'C',
      difficulty: 0.4,
      together: 'The base is −1, so ab = −4.',
    },
    { pair: ['largeBase', 'evenBase'], key: 'D' },
    {
      pair: ['total', 'order'],
      key: 'E',
      difficulty: 1.7,
      together: 'The exponent 0 is ruled out, but the bases 1 and −1 both remain.',
    },
  ],
};
