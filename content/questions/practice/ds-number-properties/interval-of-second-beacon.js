import { formatNumber, gcd, isPrime, lcm, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  stem: 'One beacon flashes every 12 seconds and another every n seconds, where n is a positive integer. The two have just flashed together. What is the value of n?',
  approach:
    'They next flash together after the least common multiple of 12 and n. That reveals only the prime powers of n that 12 lacks.',
  listCases: () => listCases({ n: range(1, 400) }),
  getAnswer: ({ n }) => n,
  describeCase: ({ n }) => `n = ${formatNumber(n)}`,
  statements: {
    coprime: {
      text: 'They next flash together after 60 seconds, and n is prime.',
      holds: ({ n }) => lcm(12, n) === 60 && isPrime(n),
      reason: 'The factor 5 of 60 must come from n, and a prime multiple of 5 is 5.',
    },
    flashes: {
      text: 'The second beacon flashes 12 more times, up to and including the next joint flash, while the first flashes 5 more times.',
      holds: ({ n }) => lcm(12, n) / n === 12 && lcm(12, n) / 12 === 5,
      reason: 'The wait is 5 × 12 = 60 seconds, so 12n = 60 and n = 5.',
    },
    minute: {
      text: 'They next flash together after 60 seconds.',
      holds: ({ n }) => lcm(12, n) === 60,
      reason: 'Then n is 5, 10, 15, 20, 30 or 60.',
    },
    noFactor: {
      text: 'n and 12 have no common factor greater than 1.',
      holds: ({ n }) => gcd(12, n) === 1,
      reason: 'This says only that n is a multiple of neither 2 nor 3.',
    },
    odd: {
      text: 'n is odd.',
      holds: ({ n }) => n % 2 === 1,
      reason: 'Any odd interval is possible.',
    },
  },
  variants: [
    { pair: ['coprime', 'odd'], key: 'A', difficulty: 0.5 },
    { pair: ['minute', 'flashes'], key: 'B', difficulty: 0.8 },
    {
      pair: ['noFactor', 'minute'],
      key: 'C',
      difficulty: 1,
      together: 'Of 5, 10, 15, 20, 30 and 60, only 5 shares no factor with 12.',
    },
    { pair: ['flashes', 'coprime'], key: 'D' },
    {
      pair: ['minute', 'odd'],
      key: 'E',
      difficulty: 1.1,
      together: 'A factor of 3 in n is hidden by the 3 in 12.',
    },
  ],
};
