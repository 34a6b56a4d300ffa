import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  stem: 'The chairs in a hall are arranged in rows, with the same number of chairs in every row. How many rows are there?',
  approach:
    'With r rows of c chairs, the total is rc. Both are positive integers, so discard any negative root.',
  listCases: () => listCases({ rows: range(2, 100), chairs: range(2, 100) }),
  getAnswer: ({ rows }) => rows,
  describeCase: ({ rows, chairs }) => `${formatNumber(rows)} rows of ${formatNumber(chairs)}`,
  statements: {
    added: {
      text: 'Adding 3 chairs to every row would require 24 more chairs.',
      holds: ({ rows }) => 3 * rows === 24,
      reason: 'From 3r = 24, r = 8.',
    },
    removed: {
      text: 'Removing 2 rows would remove 1/4 of the chairs.',
      holds: ({ rows, chairs }) => 4 * 2 * chairs === rows * chairs,
      reason: 'Two rows are 1/4 of the rows, so there are 8.',
    },
    total: {
      text: 'The hall has 96 chairs.',
      holds: ({ rows, chairs }) => rows * chairs === 96,
      reason: 'The number 96 has several factor pairs.',
    },
    gap: {
      text: 'The number of chairs in a row is 4 more than the number of rows.',
      holds: ({ rows, chairs }) => chairs === rows + 4,
      reason: 'This gives no total.',
    },
    perimeter: {
      text: 'The number of rows and the number of chairs in a row add to 20.',
      holds: ({ rows, chairs }) => rows + chairs === 20,
      reason: 'Twenty can be split in many ways.',
    },
  },
  variants: [
    { pair: ['added', 'total'], key: 'A', difficulty: -0.7 },
    { pair: ['gap', 'removed'], key: 'B', difficulty: 0.1 },
    {
      pair: ['total', 'gap'],
      key: 'C',
      difficulty: -0.1,
      together: 'The equation r(r + 4) = 96 has roots 8 and −12, so r = 8.',
    },
    { pair: ['removed', 'added'], key: 'D' },
    {
      pair: ['perimeter', 'total'],
      key: 'E',
      difficulty: 0.7,
      together: 'The numbers are 8 and 12, but either could be the number of rows.',
    },
  ],
};
