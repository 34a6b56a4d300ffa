import {
  formatNumber,
  isWhole,
  listCases,
  listDivisors,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  stem: 'A toy set has b wooden blocks, where 1 < b < 1,000. What is the value of b?',
  approach:
    "In a perfect square every prime's exponent is even, and in a perfect cube every exponent is a multiple of 3.",
  listCases: () => listCases({ b: range(2, 999) }),
  getAnswer: ({ b }) => b,
  describeCase: ({ b }) => `b = ${formatNumber(b)}`,
  statements: {
    sevenDivisors: {
      text: 'b is even and has exactly 7 positive divisors.',
      holds: ({ b }) => b % 2 === 0 && listDivisors(b).length === 7,
      reason: 'Seven divisors require the sixth power of a prime, and the even one is 64.',
    },
    multiplier: {
      text: '25b is the cube of an even integer less than 20.',
      holds: ({ b }) => range(2, 18, 2).some((root) => root ** 3 === 25 * b),
      reason: 'That integer must also be a multiple of 5, so it is 10 and b = 40.',
    },
    power: {
      text: 'b is a power of 2 between 50 and 100.',
      holds: ({ b }) => isWhole(Math.log2(b)) && b > 50 && b < 100,
      reason: 'The powers run 32, 64, 128, so b = 64.',
    },
    both: {
      text: 'b is both the square of an integer and the cube of an integer.',
      holds: ({ b }) => isWhole(Math.sqrt(b)) && isWhole(Math.cbrt(b)),
      reason: 'Then b is a sixth power, and two of those are in range.',
    },
    even: {
      text: 'b is even.',
      holds: ({ b }) => b % 2 === 0,
      reason: 'Many even numbers are in range.',
    },
    divisors: {
      text: 'b has exactly 7 positive divisors.',
      holds: ({ b }) => listDivisors(b).length === 7,
      reason: 'Then b is the sixth power of a prime, and two of those are in range.',
    },
  },
  variants: [
    { pair: ['multiplier', 'even'], key: 'A' },
    { pair: ['both', 'power'], key: 'B', difficulty: 0.8 },
    {
      pair: ['both', 'even'],
      key: 'C',
      difficulty: 1,
      together: 'Of 64 and 729, only 64 is even.',
    },
    { pair: ['sevenDivisors', 'power'], key: 'D', difficulty: 1.5 },
    {
      pair: ['divisors', 'both'],
      key: 'E',
      difficulty: 1.8,
      together: 'Both statements allow 2⁶ and 3⁶.',
    },
  ],
};
