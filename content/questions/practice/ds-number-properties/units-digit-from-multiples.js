import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  stem: 'What is the units digit of the positive integer k?',
  approach:
    'The units digit of a product or power depends only on the units digits involved, so test the digits 0 through 9.',
  listCases: () => listCases({ k: range(1, 200) }),
  getAnswer: ({ k }) => k % 10,
  describeCase: ({ k }) => `k = ${formatNumber(k)}`,
  statements: {
    triple: {
      text: 'The units digit of 3k is 1.',
      holds: ({ k }) => (3 * k) % 10 === 1,
      reason: 'Among the ten digits, only 7 × 3 = 21 ends in 1.',
    },
    cube: {
      text: 'The units digit of k³ is 3.',
      holds: ({ k }) => k ** 3 % 10 === 3,
      reason: 'The cubes of the ten digits all end differently, and only 7³ = 343 ends in 3.',
    },
    square: {
      text: 'The units digit of k² is 9.',
      holds: ({ k }) => k ** 2 % 10 === 9,
      reason: 'Both 3² and 7² end in 9.',
    },
    quadruple: {
      text: 'The units digit of 4k is 8.',
      holds: ({ k }) => (4 * k) % 10 === 8,
      reason: 'Both 4 × 2 and 4 × 7 end in 8.',
    },
    fourth: {
      text: 'The units digit of k⁴ is 1.',
      holds: ({ k }) => k ** 4 % 10 === 1,
      reason: 'The fourth powers of 1, 3, 7 and 9 all end in 1.',
    },
  },
  variants: [
    { pair: ['triple', 'square'], key: 'A', difficulty: -0.2 },
    { pair: ['quadruple', 'cube'], key: 'B', difficulty: 0.5 },
    {
      pair: ['square', 'quadruple'],
      key: 'C',
      difficulty: 0.2,
      together: 'The only digit on both lists is 7.',
    },
    { pair: ['cube', 'triple'], key: 'D', difficulty: 0.4 },
    {
      pair: ['fourth', 'square'],
      key: 'E',
      together: 'A square ending in 9 always has a square ending in 1, so 3 and 7 both remain.',
    },
  ],
};
