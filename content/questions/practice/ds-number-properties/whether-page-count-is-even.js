import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.1,
  stem: 'A booklet has n numbered pages, where n is an integer greater than 3. Is the number of pages even?',
  approach:
    'Adding an even number, multiplying by an odd number and squaring all preserve parity. Multiplying by an even number hides it.',
  listCases: () => listCases({ n: range(4, 80) }),
  getAnswer: ({ n }) => n % 2 === 0,
  describeCase: ({ n }) => `n = ${formatNumber(n)}`,
  statements: {
    triple: {
      text: '3n + 4 is even.',
      holds: ({ n }) => (3 * n + 4) % 2 === 0,
      reason: 'Then 3n is even, and so is n.',
    },
    square: {
      text: 'n² + 5 is odd.',
      holds: ({ n }) => (n ** 2 + 5) % 2 === 1,
      reason: 'Then n² is even, and so is n.',
    },
    double: {
      text: '2n + 6 is even.',
      holds: ({ n }) => (2 * n + 6) % 2 === 0,
      reason: 'This holds for every integer.',
    },
    nines: {
      text: 'n is a multiple of 9.',
      holds: ({ n }) => n % 9 === 0,
      reason: 'Multiples of 9 alternate between odd and even.',
    },
    between: {
      text: 'The booklet has between 30 and 40 pages.',
      holds: ({ n }) => n > 30 && n < 40,
      reason: 'The range holds both odd and even numbers.',
    },
  },
  variants: [
    { pair: ['triple', 'double'], key: 'A', difficulty: -1.2 },
    { pair: ['nines', 'square'], key: 'B' },
    { pair: ['nines', 'between'], key: 'C', difficulty: -1.5, together: 'Only 36 fits.' },
    { pair: ['square', 'triple'], key: 'D', difficulty: -1 },
    {
      pair: ['double', 'nines'],
      key: 'E',
      difficulty: -1,
      together: 'The statement about 2n + 6 adds nothing.',
    },
  ],
};
