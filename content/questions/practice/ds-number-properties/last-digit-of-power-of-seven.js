import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  stem: 'If k is a positive integer, what is the units digit of the number 7ᵏ?',
  approach:
    'The units digits of the powers of 7 cycle through 7, 9, 3, 1. You need the remainder when k is divided by 4.',
  listCases: () => listCases({ k: range(1, 120) }),
  getAnswer: ({ k }) => Number(7n ** BigInt(k) % 10n),
  describeCase: ({ k }) => `k = ${formatNumber(k)}`,
  statements: {
    twelve: {
      text: 'When k is divided by 12, the remainder is 6.',
      holds: ({ k }) => k % 12 === 6,
      reason: 'Twelve is a multiple of 4, so k leaves 2 and the digit is 9.',
    },
    otherBase: {
      text: 'The units digit of 2ᵏ is 4.',
      holds: ({ k }) => 2n ** BigInt(k) % 10n === 4n,
      reason: 'Powers of 2 cycle through 2, 4, 8, 6, so k leaves 2 and the digit is 9.',
    },
    six: {
      text: 'k is a multiple of 6.',
      holds: ({ k }) => k % 6 === 0,
      reason: 'An even k may leave 0 or 2.',
    },
    notFour: {
      text: 'k is not a multiple of 4.',
      holds: ({ k }) => k % 4 !== 0,
      reason: 'Three remainders are still possible.',
    },
    nines: {
      text: 'The units digit of 9ᵏ is 1.',
      holds: ({ k }) => 9n ** BigInt(k) % 10n === 1n,
      reason: 'Powers of 9 alternate 9, 1, so this says only that k is even.',
    },
  },
  variants: [
    { pair: ['twelve', 'notFour'], key: 'A', difficulty: 0.7 },
    { pair: ['nines', 'otherBase'], key: 'B', difficulty: 1.3 },
    {
      pair: ['six', 'notFour'],
      key: 'C',
      difficulty: 0.9,
      together: 'An even number that is not a multiple of 4 leaves 2, so the digit is 9.',
    },
    { pair: ['otherBase', 'twelve'], key: 'D', difficulty: 1.2 },
    { pair: ['nines', 'six'], key: 'E', together: 'Both show only that k is even.' },
  ],
};
