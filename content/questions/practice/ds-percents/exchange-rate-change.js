import {
  formatNumber,
  formatPercent,
  isClose,
  isWhole,
  listCases,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  stem: 'A tourist changed dollars into crowns in April and again in May, with no fees. The number of crowns that she received per dollar was what percent greater in May than in April?',
  approach:
    'You need the ratio of the two rates. Dollars per crown is the reciprocal of crowns per dollar.',
  listCases: () =>
    listCases({ april: range(2, 40, 0.5), may: range(2.5, 50, 0.5) }).filter(
      ({ april, may }) => may > april && isWhole((1000 * may) / april),
    ),
  getAnswer: ({ april, may }) => 100 * (may / april - 1),
  describeCase: ({ april, may }) =>
    `${formatNumber(april)} rising to ${formatNumber(may)} crowns per dollar`,
  format: formatPercent,
  statements: {
    reciprocal: {
      text: 'A crown cost 20 percent less, in dollars, in May than in April.',
      holds: ({ april, may }) => isClose(1 / may, 0.8 / april),
      reason: 'The rate was multiplied by 1/0.8, a rise of 25%.',
    },
    sameCrowns: {
      text: 'In May, $400 bought as many crowns as $500 had bought in April.',
      holds: ({ april, may }) => 400 * may === 500 * april,
      reason: 'The rate was multiplied by 5/4, a rise of 25%.',
    },
    gap: {
      text: 'In May, $100 bought 200 more crowns than in April.',
      holds: ({ april, may }) => may - april === 2,
      reason: 'The rate rose by 2 crowns per dollar from an unknown base.',
    },
    may: {
      text: 'In May, a crown cost $0.10.',
      holds: ({ may }) => may === 10,
      reason: "April's rate is unknown.",
    },
    otherGap: {
      text: 'In April, $50 bought 100 fewer crowns than in May.',
      holds: ({ april, may }) => 50 * (may - april) === 100,
      reason: 'This is a difference of 2 crowns per dollar, with no base.',
    },
  },
  variants: [
    { pair: ['reciprocal', 'may'], key: 'A', difficulty: 1.1 },
    { pair: ['gap', 'sameCrowns'], key: 'B' },
    {
      pair: ['gap', 'may'],
      key: 'C',
      difficulty: 0.7,
      together: 'The rate went from 8 to 10, a rise of 25%.',
    },
    { pair: ['sameCrowns', 'reciprocal'], key: 'D', difficulty: 1.2 },
    {
      pair: ['otherGap', 'gap'],
      key: 'E',
      difficulty: 0.5,
      together: 'Both give the same difference in rates.',
    },
  ],
};
