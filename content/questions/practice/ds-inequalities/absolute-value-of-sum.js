import { formatNumber, listCases, range } from '@ascentile/content/authoring';

const VALUES = range(-5, 5, 0.25).filter((value) => value !== 0);

export default {
  difficulty: 1.3,
  stem: 'If r and s are nonzero numbers, is |r + s| < |r| + |s|?',
  approach:
    'The two sides are equal when r and s have the same sign. The question is whether their signs differ.',
  listCases: () => listCases({ r: VALUES, s: VALUES }),
  getAnswer: ({ r, s }) => Math.abs(r + s) < Math.abs(r) + Math.abs(s),
  describeCase: ({ r, s }) => `(r, s) = (${formatNumber(r)}, ${formatNumber(s)})`,
  statements: {
    distance: {
      text: '|r − s| > |r + s|',
      holds: ({ r, s }) => Math.abs(r - s) > Math.abs(r + s),
      reason: 'Squaring both sides gives −2rs > 2rs, so rs < 0.',
    },
    quotient: {
      text: 'r/s < −1',
      holds: ({ r, s }) => r / s < -1,
      reason: 'A negative quotient means opposite signs.',
    },
    greater: {
      text: 'r > |s|',
      holds: ({ r, s }) => r > Math.abs(s),
      reason: 'This makes r positive, but s can have either sign.',
    },
    farther: {
      text: '|r − s| > |r|',
      holds: ({ r, s }) => Math.abs(r - s) > Math.abs(r),
      reason:
        'This holds for opposite signs, but also when s has the sign of r and is more than twice as large.',
    },
    positiveSum: {
      text: 'r + s > 0',
      holds: ({ r, s }) => r + s > 0,
      reason: 'At least one number is positive, and perhaps both are.',
    },
  },
  variants: [
    { pair: ['distance', 'greater'], key: 'A' },
    { pair: ['farther', 'quotient'], key: 'B', difficulty: 1.4 },
    {
      pair: ['greater', 'farther'],
      key: 'C',
      difficulty: 2,
      together:
        'With r positive, a positive s smaller than r would make |r − s| less than r. So s is negative.',
    },
    { pair: ['quotient', 'distance'], key: 'D', difficulty: 1.2 },
    {
      pair: ['positiveSum', 'greater'],
      key: 'E',
      difficulty: 1,
      together: 'The condition r > |s| already makes the sum positive, whatever the sign of s.',
    },
  ],
};
