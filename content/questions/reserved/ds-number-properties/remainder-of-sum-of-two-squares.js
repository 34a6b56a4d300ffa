import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.8,
  stem: 'If x and y are positive integers and x > y, what is the remainder when x² + y² is divided by 5?',
  approach: 'Only the remainders of x and y on division by 5 matter, so work with those.',
  listCases: () => listCases({ x: range(1, 30), y: range(1, 30) }).filter(({ x, y }) => x > y),
  getAnswer: ({ x, y }) => (x * x + y * y) % 5,
  describeCase: ({ x, y }) => `x = ${x} with y = ${y}`,
  statements: {
    linked: {
      text: 'x + 3y is a multiple of 5.',
      holds: ({ x, y }) => (x + 3 * y) % 5 === 0,
      reason: 'Write x = 5k − 3y. Then x² + y² = 25k² − 30ky + 10y², a multiple of 5.',
    },
    gap: {
      text: 'When x − y is divided by 5, the remainder is 3.',
      holds: ({ x, y }) => (x - y) % 5 === 3,
      reason: 'The remainder of y is still free.',
    },
    product: {
      text: 'When xy is divided by 5, the remainder is 4.',
      holds: ({ x, y }) => (x * y) % 5 === 4,
      reason: 'The remainders could be 1 and 4, or 2 and 2, among others.',
    },
    gapByTen: {
      text: 'The units digit of x − y is 8.',
      holds: ({ x, y }) => (x - y) % 10 === 8,
      reason: 'This gives x − y a remainder of 3 on division by 5, but says nothing of y.',
    },
  },
  variants: [
    { pair: ['linked', 'gap'], key: 'A', difficulty: 2.3 },
    {
      pair: ['gap', 'product'],
      key: 'C',
      difficulty: 1.5,
      together: 'x² + y² = (x − y)² + 2xy has the same remainder as 9 + 8, which is 2.',
    },
    {
      pair: ['gapByTen', 'gap'],
      key: 'E',
      difficulty: 1,
      together: 'The first statement already implies the second.',
    },
  ],
};
