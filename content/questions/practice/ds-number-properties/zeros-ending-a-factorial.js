import {
  countWhere,
  formatNumber,
  listCases,
  listPrimeFactors,
  range,
} from '@ascentile/content/authoring';

const countFactors = (n, prime) =>
  countWhere(range(1, n).flatMap(listPrimeFactors), (factor) => factor === prime);

export default {
  difficulty: 1.6,
  stem: 'If n is a positive integer and P is the product of the integers from 1 to n, inclusive, how many consecutive zeros are at the end of P?',
  approach:
    'Each final zero needs a 2 and a 5, and 2s are plentiful. The count of 5s changes only when n reaches a multiple of 5.',
  listCases: () => listCases({ n: range(1, 60) }),
  getAnswer: ({ n }) => countFactors(n, 5),
  describeCase: ({ n }) => `n = ${formatNumber(n)}`,
  statements: {
    primeBounds: {
      text: 'P is divisible by 11 but not by 13.',
      holds: ({ n }) => countFactors(n, 11) > 0 && countFactors(n, 13) === 0,
      reason: 'Then n is 11 or 12. Either way only 5 and 10 supply 5s, so there are 2 zeros.',
    },
    twos: {
      text: 'P is divisible by 2¹⁰ but not by 2¹¹.',
      holds: ({ n }) => countFactors(n, 2) === 10,
      reason:
        'The numbers 2, 4, 6, 8, 10 and 12 supply ten 2s, and 14 adds another. So n is 12 or 13, with 2 zeros.',
    },
    thirteen: {
      text: 'The greatest prime factor of P is 13.',
      holds: ({ n }) => countFactors(n, 13) > 0 && countFactors(n, 17) === 0,
      reason: 'Then n runs from 13 to 16, and 15 brings another 5.',
    },
    sevens: {
      text: 'P is not divisible by 49.',
      holds: ({ n }) => countFactors(n, 7) < 2,
      reason: 'The second 7 arrives at 14, so n ≤ 13.',
    },
    hundred: {
      text: 'P is divisible by 100.',
      holds: ({ n }) => countFactors(n, 5) >= 2,
      reason: 'This gives at least 2 zeros.',
    },
  },
  variants: [
    {
      pair: ['primeBounds', 'sevens'],
      key: 'A',
      difficulty: 1.3,
      trap: 'You do not need n itself, only the multiples of 5 on either side of it.',
    },
    { pair: ['thirteen', 'twos'], key: 'B', difficulty: 2 },
    {
      pair: ['sevens', 'thirteen'],
      key: 'C',
      together: 'Only n = 13 fits both, and P ends in 2 zeros.',
    },
    { pair: ['twos', 'primeBounds'], key: 'D', difficulty: 2 },
    {
      pair: ['thirteen', 'hundred'],
      key: 'E',
      difficulty: 1.3,
      together: 'Every n from 13 to 16 gives at least 2 zeros, and 15 and 16 give 3.',
    },
  ],
};
