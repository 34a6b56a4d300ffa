import { formatNumber, isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  stem: 'If x and y are integers and y is positive, what is the value of x + y?',
  approach:
    'A number can be a power in several ways. Remember the exponent 1, and negative bases with even exponents.',
  listCases: () => listCases({ x: range(-90, 90), y: range(1, 8) }),
  getAnswer: ({ x, y }) => x + y,
  describeCase: ({ x, y }) => `(x, y) = (${formatNumber(x)}, ${formatNumber(y)})`,
  statements: {
    primes: {
      text: '2ˣ × 5ʸ = 5,000',
      holds: ({ x, y }) => isClose(2 ** x * 5 ** y, 5000),
      reason: 'Since 5,000 = 2³ × 5⁴ and prime factorizations are unique, x = 3 and y = 4.',
    },
    sameBase: {
      text: '2ˣ × 2ʸ = 128',
      holds: ({ x, y }) => 2 ** (x + y) === 128,
      reason: 'The left side is 2ˣ⁺ʸ and 128 = 2⁷, so x + y = 7.',
    },
    power: {
      text: 'xʸ = 81',
      holds: ({ x, y }) => x ** y === 81,
      reason: 'The base could be 81, 9, −9, 3 or −3.',
    },
    order: {
      text: 'x < y',
      holds: ({ x, y }) => x < y,
      reason: 'An order gives no values.',
    },
    positiveGap: {
      text: 'y − x = 1',
      holds: ({ x, y }) => y - x === 1,
      reason: 'Any two consecutive integers with y positive fit.',
    },
  },
  variants: [
    { pair: ['primes', 'power'], key: 'A', difficulty: 0.7 },
    { pair: ['power', 'sameBase'], key: 'B', difficulty: 0.2 },
    {
      pair: ['power', 'positiveGap'],
      key: 'C',
      difficulty: 0.4,
      together:
        'Of the five ways to write 81 as a power, only 3⁴ has an exponent 1 more than its base.',
    },
    { pair: ['sameBase', 'primes'], key: 'D' },
    {
      pair: ['power', 'order'],
      key: 'E',
      difficulty: 1.2,
      together: 'The exponent must be 4, but the base may be 3 or −3.',
    },
  ],
};
