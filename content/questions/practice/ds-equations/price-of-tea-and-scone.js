import { formatMoney, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  stem: 'At a café, every pot of tea has one price and every scone has another. What is the total price of 1 pot of tea and 1 scone?',
  approach:
    'With prices t and s, the question asks for t + s. A multiple of that sum is enough, even if neither price is known.',
  listCases: () => listCases({ tea: range(0.5, 12, 0.25), scone: range(0.5, 12, 0.25) }),
  getAnswer: ({ tea, scone }) => tea + scone,
  describeCase: ({ tea, scone }) =>
    `tea at ${formatMoney(tea)} with scones at ${formatMoney(scone)}`,
  format: formatMoney,
  statements: {
    threeEach: {
      text: 'The total price of 3 pots of tea and 3 scones is $21.',
      holds: ({ tea, scone }) => 3 * tea + 3 * scone === 21,
      reason: 'Dividing by 3 gives t + s = 7.',
    },
    change: {
      text: 'A customer who pays for 2 pots of tea and 2 scones with $20 receives $6 in change.',
      holds: ({ tea, scone }) => 20 - 2 * tea - 2 * scone === 6,
      reason: 'Here 2t + 2s = 14, so t + s = 7.',
    },
    twoTeas: {
      text: 'The total price of 2 pots of tea and 1 scone is $11.',
      holds: ({ tea, scone }) => 2 * tea + scone === 11,
      reason: 'The expression 2t + s is not a multiple of t + s.',
    },
    gap: {
      text: 'A pot of tea costs $1 more than a scone.',
      holds: ({ tea, scone }) => tea - scone === 1,
      reason: 'A difference does not fix a sum.',
    },
    fourTeas: {
      text: 'The total price of 4 pots of tea and 2 scones is $22.',
      holds: ({ tea, scone }) => 4 * tea + 2 * scone === 22,
      reason: 'This reduces to 2t + s = 11, which leaves t + s open.',
    },
  },
  variants: [
    {
      pair: ['threeEach', 'gap'],
      key: 'A',
      trap: 'Both statements would give the separate prices, but only their sum is asked for.',
    },
    { pair: ['twoTeas', 'change'], key: 'B', difficulty: -0.5 },
    {
      pair: ['gap', 'twoTeas'],
      key: 'C',
      difficulty: -1.1,
      together: 'Adding the equations gives 3t = 12, so t = 4 and s = 3.',
    },
    { pair: ['change', 'threeEach'], key: 'D', difficulty: -0.9 },
    {
      pair: ['twoTeas', 'fourTeas'],
      key: 'E',
      difficulty: -0.6,
      together: 'One equation is just the other doubled.',
    },
  ],
};
