import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  stem: 'The positive integer N equals 2ᵏ × m, where k is a nonnegative integer and m is odd. What is the value of k?',
  approach:
    'The exponent k counts the factors of 2 in N. Divisibility gives a floor, and nondivisibility a ceiling.',
  listCases: () =>
    listCases({ k: range(0, 9), m: range(1, 45, 2) }).map(({ k, m }) => ({
      k,
      number: 2 ** k * m,
    })),
  getAnswer: ({ k }) => k,
  describeCase: ({ number }) => `N = ${formatNumber(number)}`,
  statements: {
    oddQuotient: {
      text: 'N/24 is an odd integer.',
      holds: ({ number }) => (number / 24) % 2 === 1,
      reason: 'All of the 2s come from 24 = 2³ × 3, so k = 3.',
    },
    remainder: {
      text: 'When N is divided by 16, the remainder is 8.',
      holds: ({ number }) => number % 16 === 8,
      reason: 'Then N is 8 times an odd number, so k = 3.',
    },
    floor: {
      text: 'N is divisible by 40.',
      holds: ({ number }) => number % 40 === 0,
      reason: 'This gives k ≥ 3.',
    },
    ceiling: {
      text: 'N is not divisible by 80.',
      holds: ({ number }) => number % 80 !== 0,
      reason: 'The missing factor may be a 2 or the 5.',
    },
    otherCeiling: {
      text: 'N is not divisible by 48.',
      holds: ({ number }) => number % 48 !== 0,
      reason: 'The missing factor may be a 2 or the 3.',
    },
  },
  variants: [
    { pair: ['oddQuotient', 'floor'], key: 'A', difficulty: 0.5 },
    { pair: ['ceiling', 'remainder'], key: 'B' },
    {
      pair: ['floor', 'ceiling'],
      key: 'C',
      difficulty: 0.9,
      together: 'The 5 is present, so the missing factor is a fourth 2, and k = 3.',
    },
    { pair: ['remainder', 'oddQuotient'], key: 'D' },
    {
      pair: ['otherCeiling', 'floor'],
      key: 'E',
      difficulty: 1.6,
      together: 'If N lacks a 3, it can have any number of 2s from three up.',
    },
  ],
};
