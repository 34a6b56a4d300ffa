import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  stem: 'An invoice number is the four-digit integer 5,2d4, where d stands for a smudged tens digit. What is d?',
  approach:
    'The digits add to 11 + d, which decides divisibility by 3 and by 9. The last two digits decide divisibility by 4.',
  listCases: () => listCases({ d: range(0, 9) }),
  getAnswer: ({ d }) => d,
  describeCase: ({ d }) => `d = ${formatNumber(d)}`,
  statements: {
    nine: {
      text: 'The invoice number is divisible by 9.',
      holds: ({ d }) => (5204 + 10 * d) % 9 === 0,
      reason: 'The sum 11 + d lies from 11 to 20, so it must be 18, and d = 7.',
    },
    rounded: {
      text: 'Rounded to the nearest ten, the invoice number is 5,270.',
      holds: ({ d }) => Math.round((5204 + 10 * d) / 10) === 527,
      reason: 'A units digit of 4 rounds down and leaves the tens digit unchanged, so d = 7.',
    },
    three: {
      text: 'The invoice number is divisible by 3.',
      holds: ({ d }) => (5204 + 10 * d) % 3 === 0,
      reason: 'The digit can be 1, 4 or 7.',
    },
    four: {
      text: 'The invoice number is divisible by 4.',
      holds: ({ d }) => (5204 + 10 * d) % 4 === 0,
      reason: 'The endings 04, 24, 44, 64 and 84 all work.',
    },
    six: {
      text: 'The invoice number is divisible by 6.',
      holds: ({ d }) => (5204 + 10 * d) % 6 === 0,
      reason: 'The number is even anyway, so this says only that 11 + d is a multiple of 3.',
    },
  },
  variants: [
    { pair: ['nine', 'six'], key: 'A' },
    { pair: ['three', 'rounded'], key: 'B', difficulty: -0.8 },
    {
      pair: ['three', 'four'],
      key: 'C',
      difficulty: -0.1,
      together: 'Of 1, 4 and 7, only 4 is even.',
    },
    { pair: ['rounded', 'nine'], key: 'D' },
    {
      pair: ['six', 'three'],
      key: 'E',
      difficulty: -0.3,
      together: 'For an even number the two statements say the same thing.',
    },
  ],
};
