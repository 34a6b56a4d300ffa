import { listCases, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  stem: 'A display has n rows of cans, where n > 1. The top row has 1 can, and each other row has 1 more can than the row above it. Is the total number of cans even?',
  approach: 'The total is n(n + 1)/2, which is even exactly when n or n + 1 is a multiple of 4.',
  listCases: () => listCases({ n: range(2, 100) }),
  getAnswer: ({ n }) => sum(range(1, n)) % 2 === 0,
  describeCase: ({ n }) => `${n} rows with ${sum(range(1, n))} cans`,
  statements: {
    remainder: {
      text: 'When n is divided by 8, the remainder is 3.',
      holds: ({ n }) => n % 8 === 3,
      reason: 'Then n + 1 = 8k + 4, a multiple of 4.',
    },
    oddRows: {
      text: 'Exactly 6 of the rows have an odd number of cans.',
      holds: ({ n }) => Math.ceil(n / 2) === 6,
      reason:
        'Whether n is 11 or 12, six odd numbers have an even sum, and the even rows keep it even.',
    },
    odd: {
      text: 'The bottom row has an odd number of cans.',
      holds: ({ n }) => n % 2 === 1,
      reason: 'Then n + 1 is even, but it need not be a multiple of 4.',
    },
    even: {
      text: 'n is a multiple of 6.',
      holds: ({ n }) => n % 6 === 0,
      reason: 'A multiple of 6 may or may not be a multiple of 4.',
    },
  },
  variants: [
    { pair: ['remainder', 'odd'], key: 'A', difficulty: 0.6 },
    { pair: ['even', 'oddRows'], key: 'B' },
    { pair: ['oddRows', 'remainder'], key: 'D', difficulty: 1.1 },
  ],
};
