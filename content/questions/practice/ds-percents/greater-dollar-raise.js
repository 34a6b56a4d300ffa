import { formatMoney, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  stem: "Ngozi and Piet each received a raise this year. Was Ngozi's raise greater, in dollars, than Piet's?",
  approach:
    'A raise in dollars is the percent times the old salary. A higher percent on a higher base must win; a higher percent on a lower base may not.',
  listCases: () =>
    listCases({
      ngozi: range(40000, 80000, 2000),
      piet: range(40000, 80000, 2000),
      ngoziRate: [2, 4, 5, 8, 10, 20],
      pietRate: [2, 4, 5, 8, 10, 20],
    }),
  getAnswer: ({ ngozi, piet, ngoziRate, pietRate }) => ngozi * ngoziRate > piet * pietRate,
  describeCase: ({ ngozi, piet, ngoziRate, pietRate }) =>
    `${formatNumber(ngoziRate)}% on ${formatMoney(ngozi)} for Ngozi with ${formatNumber(pietRate)}% on ${formatMoney(piet)} for Piet`,
  statements: {
    widened: {
      text: 'Ngozi earned more than Piet before the raises, and her lead was greater after them.',
      holds: ({ ngozi, piet, ngoziRate, pietRate }) =>
        ngozi > piet && ngozi * (100 + ngoziRate) - piet * (100 + pietRate) > 100 * (ngozi - piet),
      reason: 'Her lead can grow only if she gained more dollars.',
    },
    overtook: {
      text: 'Ngozi earned less than Piet before the raises and more than Piet after them.',
      holds: ({ ngozi, piet, ngoziRate, pietRate }) =>
        ngozi < piet && ngozi * (100 + ngoziRate) > piet * (100 + pietRate),
      reason: 'To overtake him she had to gain more dollars.',
    },
    rates: {
      text: "Ngozi's raise was 8 percent, and Piet's was 5 percent.",
      holds: ({ ngoziRate, pietRate }) => ngoziRate === 8 && pietRate === 5,
      reason: 'The old salaries are unknown.',
    },
    after: {
      text: 'After the raises, Ngozi earned more than Piet.',
      holds: ({ ngozi, piet, ngoziRate, pietRate }) =>
        ngozi * (100 + ngoziRate) > piet * (100 + pietRate),
      reason: 'She may have been far ahead already.',
    },
    before: {
      text: 'Before the raises, Piet earned more than Ngozi.',
      holds: ({ ngozi, piet }) => piet > ngozi,
      reason: 'This says nothing about the raises.',
    },
    equalRates: {
      text: "The raises were the same percent, and Ngozi's new salary is greater than Piet's.",
      holds: ({ ngozi, piet, ngoziRate, pietRate }) => ngoziRate === pietRate && ngozi > piet,
      reason: 'Her old salary was greater too, and the same percent of more is more.',
    },
  },
  variants: [
    { pair: ['overtook', 'rates'], key: 'A' },
    { pair: ['after', 'widened'], key: 'B', difficulty: 0.1 },
    {
      pair: ['rates', 'after'],
      key: 'C',
      difficulty: 1.3,
      together:
        'Her raise is 8/108 of the larger new salary, and his is only 5/105 of the smaller.',
    },
    { pair: ['equalRates', 'widened'], key: 'D' },
    {
      pair: ['before', 'rates'],
      key: 'E',
      difficulty: 0.2,
      together: 'His raise is at least as large if his salary was at least 1.6 times hers.',
    },
  ],
};
