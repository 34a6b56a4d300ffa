import { formatNumber, gcd, lcm, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  stem: 'Two meshed gears have m teeth and n teeth, where m and n are integers greater than 1. What is the value of mn?',
  approach:
    'For any two positive integers, the product equals the greatest common divisor times the least common multiple.',
  listCases: () => listCases({ m: range(2, 100), n: range(2, 100) }),
  getAnswer: ({ m, n }) => m * n,
  describeCase: ({ m, n }) => `(m, n) = (${formatNumber(m)}, ${formatNumber(n)})`,
  statements: {
    primeMultiple: {
      text: 'The least common multiple of m and n is 23.',
      holds: ({ m, n }) => lcm(m, n) === 23,
      reason: 'Each number divides the prime 23 and exceeds 1, so both are 23.',
    },
    consecutive: {
      text: 'm and n are consecutive integers whose least common multiple is 72.',
      holds: ({ m, n }) => Math.abs(m - n) === 1 && lcm(m, n) === 72,
      reason: 'Consecutive integers share no factor, so the product is 72.',
    },
    coprime: {
      text: 'm/n is in lowest terms, and 72 is the least integer that is a positive multiple of both m and n.',
      holds: ({ m, n }) => gcd(m, n) === 1 && lcm(m, n) === 72,
      reason: 'The product is 1 × 72.',
    },
    divisor: {
      text: 'The greatest common divisor of m and n is 6.',
      holds: ({ m, n }) => gcd(m, n) === 6,
      reason: 'The least common multiple is unknown.',
    },
    multiple: {
      text: 'The least common multiple of m and n is 72.',
      holds: ({ m, n }) => lcm(m, n) === 72,
      reason: 'The greatest common divisor is unknown.',
    },
    even: {
      text: 'm and n are both even.',
      holds: ({ m, n }) => m % 2 === 0 && n % 2 === 0,
      reason: 'This gives no size.',
    },
    odd: {
      text: 'm and n are both odd.',
      holds: ({ m, n }) => m % 2 === 1 && n % 2 === 1,
      reason: 'This gives no size.',
    },
    order: {
      text: 'm < n',
      holds: ({ m, n }) => m < n,
      reason: 'This gives no size.',
    },
  },
  variants: [
    { pair: ['primeMultiple', 'odd'], key: 'A', difficulty: 1.2 },
    { pair: ['order', 'consecutive'], key: 'B', difficulty: 0.3 },
    {
      pair: ['divisor', 'multiple'],
      key: 'C',
      difficulty: 0.9,
      together: 'The product is 6 × 72 = 432, although m and n are not fixed.',
    },
    { pair: ['consecutive', 'coprime'], key: 'D' },
    {
      pair: ['multiple', 'even'],
      key: 'E',
      difficulty: 0.7,
      together: 'The greatest common divisor can be any even divisor of 72.',
    },
  ],
};
