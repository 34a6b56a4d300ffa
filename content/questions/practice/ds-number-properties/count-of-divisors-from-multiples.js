import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  stem: 'If n = 2ᵃ × 3ᵇ, where a and b are positive integers, how many positive divisors does n have?',
  approach:
    'The number of divisors is (a + 1)(b + 1). Doubling n adds b + 1 divisors, and tripling it adds a + 1.',
  listCases: () => listCases({ a: range(1, 30), b: range(1, 30) }),
  getAnswer: ({ a, b }) => (a + 1) * (b + 1),
  describeCase: ({ a, b }) => `(a, b) = (${formatNumber(a)}, ${formatNumber(b)})`,
  statements: {
    square: {
      text: 'n² has exactly 35 positive divisors.',
      holds: ({ a, b }) => (2 * a + 1) * (2 * b + 1) === 35,
      reason:
        'Here (2a + 1)(2b + 1) = 35 with both factors at least 3, so a and b are 2 and 3 in some order. Either order gives 12.',
    },
    product: {
      text: 'ab = 6 and neither a nor b is 1.',
      holds: ({ a, b }) => a * b === 6 && a > 1 && b > 1,
      reason: 'The exponents are 2 and 3 in some order, and both orders give 3 × 4 = 12.',
    },
    doubled: {
      text: '2n has 4 more positive divisors than n has.',
      holds: ({ b }) => b + 1 === 4,
      reason: 'This gives b = 3 and leaves a open.',
    },
    tripled: {
      text: '3n has 3 more positive divisors than n has.',
      holds: ({ a }) => a + 1 === 3,
      reason: 'This gives a = 2 and leaves b open.',
    },
    divisible: {
      text: 'n is divisible by 108.',
      holds: ({ a, b }) => a >= 2 && b >= 3,
      reason: 'Since 108 = 2² × 3³, this gives only a ≥ 2 and b ≥ 3.',
    },
  },
  variants: [
    {
      pair: ['square', 'doubled'],
      key: 'A',
      difficulty: 2,
      trap: 'You need the number of divisors, not n, so the order of the exponents does not matter.',
    },
    { pair: ['divisible', 'product'], key: 'B', difficulty: 1 },
    {
      pair: ['doubled', 'tripled'],
      key: 'C',
      together: 'With a = 2 and b = 3, there are 3 × 4 = 12 divisors.',
    },
    { pair: ['product', 'square'], key: 'D', difficulty: 1.7 },
    {
      pair: ['tripled', 'divisible'],
      key: 'E',
      difficulty: 1.4,
      together: 'Now a = 2, but b can be any integer from 3 up.',
    },
  ],
};
