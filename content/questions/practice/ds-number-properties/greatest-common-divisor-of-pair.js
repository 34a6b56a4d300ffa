import { formatNumber, gcd, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  stem: 'If x and y are positive integers, what is the greatest common divisor of x and y?',
  approach:
    'A common divisor of x and y also divides any sum or difference of their multiples. Use that for a ceiling, then look for a floor.',
  listCases: () => listCases({ x: range(1, 90), y: range(1, 90) }),
  getAnswer: ({ x, y }) => gcd(x, y),
  describeCase: ({ x, y }) => `(x, y) = (${formatNumber(x)}, ${formatNumber(y)})`,
  statements: {
    consecutive: {
      text: 'x/6 and y/6 are consecutive integers.',
      holds: ({ x, y }) => x % 6 === 0 && Math.abs(x - y) === 6,
      reason:
        'Both numbers are multiples of 6 and they differ by 6, so the greatest common divisor is exactly 6.',
    },
    combination: {
      text: 'y is a multiple of 6, and x = 2y − 6.',
      holds: ({ x, y }) => y % 6 === 0 && x === 2 * y - 6,
      reason: 'Both are multiples of 6, and any common divisor divides 2y − x = 6. It is 6.',
    },
    linear: {
      text: '3x − 4y = 6',
      holds: ({ x, y }) => 3 * x - 4 * y === 6,
      reason: 'The greatest common divisor divides 6, but it need not equal 6.',
    },
    bothMultiples: {
      text: 'x and y are both multiples of 6.',
      holds: ({ x, y }) => x % 6 === 0 && y % 6 === 0,
      reason: 'The greatest common divisor is a multiple of 6, but it may be larger than 6.',
    },
    total: {
      text: 'x + y = 60',
      holds: ({ x, y }) => x + y === 60,
      reason: 'The greatest common divisor can be any of several divisors of 60.',
    },
  },
  variants: [
    { pair: ['consecutive', 'linear'], key: 'A', difficulty: 1.1 },
    { pair: ['bothMultiples', 'combination'], key: 'B' },
    {
      pair: ['linear', 'bothMultiples'],
      key: 'C',
      difficulty: 1.9,
      together: 'The greatest common divisor both divides 6 and is a multiple of 6, so it is 6.',
    },
    { pair: ['combination', 'consecutive'], key: 'D', difficulty: 1.5 },
    {
      pair: ['total', 'bothMultiples'],
      key: 'E',
      difficulty: 0.8,
      together: 'Then x/6 and y/6 add to 10, and two such numbers may or may not share a factor.',
    },
  ],
};
