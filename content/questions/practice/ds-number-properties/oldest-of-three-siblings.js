import { formatNumber, listCombinations, listDivisors, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  stem: 'The ages of three siblings, in whole years, are each at least 1 and have a product of 96. No two are the same age. How old is the oldest?',
  approach:
    'List the sets: 1, 2, 48; 1, 3, 32; 1, 4, 24; 1, 6, 16; 1, 8, 12; 2, 3, 16; 2, 4, 12; 2, 6, 8; and 3, 4, 8.',
  listCases: () =>
    listCombinations(listDivisors(96), 3)
      .filter(([first, second, third]) => first * second * third === 96)
      .map((ages) => ({ ages })),
  getAnswer: ({ ages }) => ages[2],
  describeCase: ({ ages }) => `ages ${ages.map(formatNumber).join(', ')}`,
  statements: {
    under: {
      text: 'All three are younger than 10.',
      holds: ({ ages }) => ages[2] < 10,
      reason: 'The sets 2, 6, 8 and 3, 4, 8 remain, and in both the oldest is 8.',
    },
    total: {
      text: 'The sum of the three ages is less than 18.',
      holds: ({ ages }) => sum(ages) < 18,
      reason: 'Only 2, 6, 8 and 3, 4, 8 have sums this small, and in both the oldest is 8.',
    },
    youngest: {
      text: 'The youngest is 2.',
      holds: ({ ages }) => ages[0] === 2,
      reason: 'Three sets begin with 2.',
    },
    middle: {
      text: 'The middle sibling is 6.',
      holds: ({ ages }) => ages[1] === 6,
      reason: 'The other two ages multiply to 16, as 1 and 16 or as 2 and 8.',
    },
    even: {
      text: 'All three ages are even.',
      holds: ({ ages }) => ages.every((age) => age % 2 === 0),
      reason: 'Two sets are all even.',
    },
  },
  variants: [
    {
      pair: ['under', 'youngest'],
      key: 'A',
      trap: 'Two sets of ages remain, but they agree on the age that is asked for.',
    },
    { pair: ['even', 'total'], key: 'B', difficulty: 1.3 },
    {
      pair: ['youngest', 'middle'],
      key: 'C',
      difficulty: -0.3,
      together: 'The oldest is 96/12 = 8.',
    },
    { pair: ['total', 'under'], key: 'D', difficulty: 1.4 },
    {
      pair: ['even', 'youngest'],
      key: 'E',
      difficulty: 0.7,
      together: 'Both all-even sets begin with 2.',
    },
  ],
};
