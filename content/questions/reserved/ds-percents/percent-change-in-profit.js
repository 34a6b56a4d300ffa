import { formatMoney, formatPercent, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  stem: "A nursery's profit, which is its revenue minus its costs, was positive in both May and June. By what percent did its profit increase from May to June?",
  approach:
    'When revenue and costs grow by different percents, the growth of their difference depends on the ratio of costs to revenue.',
  listCases: () =>
    listCases({
      profit: [1000, 2000, 4000, 5000],
      costs: range(1000, 16000, 1000),
      revenueGrowth: [10, 20, 30],
      costGrowth: [0, 10],
    }),
  getAnswer: ({ profit, costs, revenueGrowth, costGrowth }) =>
    ((profit + costs) * revenueGrowth - costs * costGrowth) / profit,
  format: formatPercent,
  describeCase: ({ profit, costs, revenueGrowth, costGrowth }) =>
    `revenue of ${formatMoney(profit + costs)} up ${revenueGrowth}% with costs of ${formatMoney(costs)} up ${costGrowth}%`,
  statements: {
    same: {
      text: 'Revenue and costs each increased by 10 percent from May to June.',
      holds: ({ revenueGrowth, costGrowth }) => revenueGrowth === 10 && costGrowth === 10,
      reason: '1.1R − 1.1C = 1.1(R − C), so profit also rose 10%.',
    },
    different: {
      text: 'From May to June, revenue increased by 20 percent and costs increased by 10 percent.',
      holds: ({ revenueGrowth, costGrowth }) => revenueGrowth === 20 && costGrowth === 10,
      reason: 'The thinner the margin in May, the greater the percent gain.',
    },
    ratio: {
      text: 'In May, costs were 75 percent of revenue.',
      holds: ({ profit, costs }) => costs === 3 * profit,
      reason: 'This says nothing about June.',
    },
    dollars: {
      text: 'In May, the profit was $4,000.',
      holds: ({ profit }) => profit === 4000,
      reason: "June's profit is unknown.",
    },
  },
  variants: [
    { pair: ['same', 'ratio'], key: 'A' },
    {
      pair: ['ratio', 'different'],
      key: 'C',
      difficulty: 1,
      together:
        'Per $100 of May revenue, profit goes from $25 to 120 − 82.50 = $37.50, a rise of 50%.',
    },
    {
      pair: ['different', 'dollars'],
      key: 'E',
      together: 'The difference between revenue and costs does not give their ratio.',
    },
  ],
};
