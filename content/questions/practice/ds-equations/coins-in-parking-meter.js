import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  stem: 'A parking meter contains only 10-cent coins and 25-cent coins, with at least one of each. How many 25-cent coins does it contain?',
  approach:
    'Let there be d ten-cent and q twenty-five-cent coins. Five of the first can be traded for two of the second, so a total fixes q only when no such trade is possible.',
  listCases: () => listCases({ dimes: range(1, 60), quarters: range(1, 40) }),
  getAnswer: ({ quarters }) => quarters,
  describeCase: ({ dimes, quarters }) =>
    `d = ${formatNumber(dimes)} with q = ${formatNumber(quarters)}`,
  statements: {
    small: {
      text: 'The coins are worth $1.00 in all.',
      holds: ({ dimes, quarters }) => 10 * dimes + 25 * quarters === 100,
      reason: 'Here q must be even, and q = 4 leaves no 10-cent coin. So q = 2.',
    },
    replaced: {
      text: 'Replacing each 25-cent coin with a 10-cent coin would lower the total value by 30 cents.',
      holds: ({ quarters }) => 15 * quarters === 30,
      reason: 'Each replacement loses 15 cents, so q = 2.',
    },
    large: {
      text: 'The coins are worth $1.50 in all.',
      holds: ({ dimes, quarters }) => 10 * dimes + 25 * quarters === 150,
      reason: 'Here q can be 2 or 4.',
    },
    count: {
      text: 'The meter contains fewer than 10 coins.',
      holds: ({ dimes, quarters }) => dimes + quarters < 10,
      reason: 'Many mixes have fewer than 10 coins.',
    },
    more: {
      text: 'The meter contains more 10-cent coins than 25-cent coins.',
      holds: ({ dimes, quarters }) => dimes > quarters,
      reason: 'This gives no amounts.',
    },
  },
  variants: [
    { pair: ['small', 'more'], key: 'A' },
    { pair: ['large', 'replaced'], key: 'B', difficulty: 0.8 },
    {
      pair: ['large', 'count'],
      key: 'C',
      together: 'The two mixes have 12 coins and 9 coins, so q = 4.',
    },
    { pair: ['replaced', 'small'], key: 'D', difficulty: 1.1 },
    {
      pair: ['more', 'large'],
      key: 'E',
      difficulty: 0.7,
      together: 'Both mixes have more 10-cent coins.',
    },
  ],
};
