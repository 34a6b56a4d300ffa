import { formatMoney, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.1,
  stem: 'A nursery sells ferns for f dollars each, ivies for i dollars each, and palms for p dollars each. What is the total price of one fern, one ivy, and one palm?',
  approach:
    'You need f + i + p. Two equations cannot give all three prices, but they may combine into this sum.',
  listCases: () => listCases({ f: range(1, 22), i: range(1, 22), p: range(1, 28) }),
  getAnswer: ({ f, i, p }) => f + i + p,
  describeCase: ({ f, i, p }) =>
    `(f, i, p) = (${formatNumber(f)}, ${formatNumber(i)}, ${formatNumber(p)})`,
  format: formatMoney,
  statements: {
    mean: {
      text: 'The average (arithmetic mean) of the three prices is $9.',
      holds: ({ f, i, p }) => f + i + p === 27,
      reason: 'The total is 3 × 9 = $27.',
    },
    balance: {
      text: 'Two ferns and two ivies cost $54 minus the price of two palms.',
      holds: ({ f, i, p }) => 2 * f + 2 * i === 54 - 2 * p,
      reason: 'Then 2(f + i + p) = 54, so the total is $27.',
    },
    first: {
      text: 'One fern, 2 ivies, and 3 palms cost $60.',
      holds: ({ f, i, p }) => f + 2 * i + 3 * p === 60,
      reason: 'The three prices carry different weights.',
    },
    second: {
      text: 'One fern, 3 ivies, and 5 palms cost $93.',
      holds: ({ f, i, p }) => f + 3 * i + 5 * p === 93,
      reason: 'This is not a multiple of f + i + p.',
    },
    third: {
      text: 'Two ferns and 1 ivy cost $21.',
      holds: ({ f, i }) => 2 * f + i === 21,
      reason: 'The price of a palm is unknown.',
    },
    fourth: {
      text: 'One fern and 2 ivies cost $18.',
      holds: ({ f, i }) => f + 2 * i === 18,
      reason: 'The price of a palm is unknown.',
    },
  },
  variants: [
    { pair: ['mean', 'first'], key: 'A', difficulty: -0.6 },
    { pair: ['third', 'balance'], key: 'B' },
    {
      pair: ['first', 'second'],
      key: 'C',
      difficulty: 1.9,
      together: 'Twice the $60 order minus the $93 order is one of each plant: $27.',
      trap: 'Three unknowns do not always need three equations.',
    },
    { pair: ['balance', 'mean'], key: 'D', difficulty: -0.2 },
    {
      pair: ['fourth', 'first'],
      key: 'E',
      difficulty: 1.2,
      together: 'Subtracting gives p = 14, but f + 2i = 18 does not fix f + i.',
    },
  ],
};
