import {
  formatNumber,
  gcd,
  listCases,
  listPrimeFactors,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  stem: 'If p and q are positive integers, can p/q be written as a decimal with only finitely many nonzero digits?',
  approach:
    'A fraction terminates exactly when its denominator, in lowest terms, has no prime factor other than 2 or 5. Watch for cancellation.',
  listCases: () => listCases({ p: range(1, 70), q: range(1, 100) }),
  getAnswer: ({ p, q }) =>
    listPrimeFactors(q / gcd(p, q)).every((prime) => prime === 2 || prime === 5),
  describeCase: ({ p, q }) => `(p, q) = (${formatNumber(p)}, ${formatNumber(q)})`,
  statements: {
    factor: {
      text: 'q is a factor of 400.',
      holds: ({ q }) => 400 % q === 0,
      reason: 'Since 400 = 2⁴ × 5², q has no prime factor but 2 or 5, whatever p is.',
    },
    scaled: {
      text: '8p is a multiple of q.',
      holds: ({ p, q }) => (8 * p) % q === 0,
      reason: 'Then p/q is an integer divided by 8, and eighths terminate.',
    },
    multiple: {
      text: 'q is a multiple of 12.',
      holds: ({ q }) => q % 12 === 0,
      reason: 'The denominator contains a 3, but p may cancel it.',
    },
    powerOfTwo: {
      text: 'p is a factor of 64.',
      holds: ({ p }) => 64 % p === 0,
      reason: 'The numerator is a power of 2, but the denominator decides.',
    },
    numerator: {
      text: 'p is a multiple of 9.',
      holds: ({ p }) => p % 9 === 0,
      reason: 'This says nothing about the denominator.',
    },
  },
  variants: [
    { pair: ['factor', 'numerator'], key: 'A', difficulty: 0.4 },
    { pair: ['powerOfTwo', 'scaled'], key: 'B' },
    {
      pair: ['multiple', 'powerOfTwo'],
      key: 'C',
      difficulty: 1.4,
      together:
        'The 3 in q cannot cancel against a power of 2, so the decimal never terminates: a definite no.',
    },
    { pair: ['scaled', 'factor'], key: 'D' },
    {
      pair: ['numerator', 'multiple'],
      key: 'E',
      difficulty: 1.2,
      together: 'One 3 cancels, but q may contain another prime, such as 7.',
    },
  ],
};
