import { gcd, isPrime, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  stem: 'If m and n are positive integers and m is 12 greater than n, what is the greatest common divisor of m and n?',
  approach:
    'A common divisor also divides the difference, 12. So the question is which factors of 12 divide n.',
  listCases: () => listCases({ n: range(1, 120) }),
  getAnswer: ({ n }) => gcd(n, n + 12),
  describeCase: ({ n }) => `n = ${n} with m = ${n + 12}`,
  statements: {
    belowSix: {
      text: 'n + 1 is a multiple of 6.',
      holds: ({ n }) => (n + 1) % 6 === 0,
      reason: 'A neighbor of a multiple of 6 is divisible by neither 2 nor 3, so the answer is 1.',
    },
    prime: {
      text: 'm is a prime number.',
      holds: ({ n }) => isPrime(n + 12),
      reason: 'The only divisors of m are 1 and m, and m is too large to divide n.',
    },
    odd: {
      text: 'The product mn is odd.',
      holds: ({ n }) => (n * (n + 12)) % 2 === 1,
      reason: 'This rules out a shared 2 but not a shared 3.',
    },
    three: {
      text: 'm + n is a multiple of 3.',
      holds: ({ n }) => (2 * n + 12) % 3 === 0,
      reason: 'Since 3 divides 2n + 12, it divides n; but 2 or 4 may divide n too.',
    },
  },
  variants: [
    { pair: ['odd', 'belowSix'], key: 'B' },
    {
      pair: ['three', 'odd'],
      key: 'C',
      together: 'Of the primes in 12, n has 3 but not 2, so the answer is 3.',
    },
    { pair: ['belowSix', 'prime'], key: 'D' },
  ],
};
