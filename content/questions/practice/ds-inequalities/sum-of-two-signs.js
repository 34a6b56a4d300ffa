import { formatNumber, listCases, range } from '@ascentile/content/authoring';

const VALUES = range(-5, 5, 0.25).filter((value) => value !== 0);

export default {
  difficulty: 1,
  stem: 'If m and n are nonzero numbers, what is the value of m/|m| + n/|n|?',
  approach:
    'Each term is 1 for a positive number and −1 for a negative one. You need to know how many of the two are positive, but not which.',
  listCases: () => listCases({ m: VALUES, n: VALUES }),
  getAnswer: ({ m, n }) => Math.sign(m) + Math.sign(n),
  describeCase: ({ m, n }) => `(m, n) = (${formatNumber(m)}, ${formatNumber(n)})`,
  statements: {
    opposite: {
      text: 'mn < 0',
      holds: ({ m, n }) => m * n < 0,
      reason: 'One term is 1 and the other −1, so the value is 0.',
    },
    linear: {
      text: '2m + 3n = 0',
      holds: ({ m, n }) => 2 * m + 3 * n === 0,
      reason: 'The numbers have opposite signs, so the value is 0.',
    },
    same: {
      text: '|m + n| = |m| + |n|',
      holds: ({ m, n }) => Math.abs(m + n) === Math.abs(m) + Math.abs(n),
      reason: 'The signs match, but may be positive or negative.',
    },
    total: {
      text: 'm + n < 0',
      holds: ({ m, n }) => m + n < 0,
      reason: 'One or both are negative.',
    },
    order: {
      text: 'm > n',
      holds: ({ m, n }) => m > n,
      reason: 'An order does not give the signs.',
    },
  },
  variants: [
    {
      pair: ['opposite', 'order'],
      key: 'A',
      difficulty: 0.8,
      trap: 'You do not need to know which number is the negative one.',
    },
    { pair: ['total', 'linear'], key: 'B' },
    {
      pair: ['same', 'total'],
      key: 'C',
      difficulty: 1.1,
      together: 'Both are negative, so the value is −2.',
    },
    { pair: ['linear', 'opposite'], key: 'D' },
    { pair: ['order', 'same'], key: 'E', difficulty: 0.9, together: 'Either sign allows m > n.' },
  ],
};
