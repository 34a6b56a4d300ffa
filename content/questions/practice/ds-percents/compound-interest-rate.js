import {
  formatMoney,
  formatNumber,
  formatPercent,
  isClose,
  listCases,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  stem: 'A deposit earned interest at a fixed positive annual rate, compounded once a year, with no other deposits or withdrawals. What was the annual rate?',
  approach:
    "Both the balance and each year's interest grow by the factor 1 + r every year. A ratio of two balances, or of two years' interest, gives r.",
  listCases: () =>
    listCases({ principal: range(500, 20000, 250), rate: range(1, 25) }).map((account) => ({
      ...account,
      firstInterest: (account.principal * account.rate) / 100,
    })),
  getAnswer: ({ rate }) => rate,
  describeCase: ({ principal, rate }) => `${formatMoney(principal)} at ${formatNumber(rate)}%`,
  format: formatPercent,
  statements: {
    balances: {
      text: 'The balance after 3 years was 21 percent greater than the balance after 1 year.',
      holds: ({ rate }) => (100 + rate) ** 2 === 12100,
      reason: 'From (1 + r)² = 1.21, the rate is 10%.',
    },
    interests: {
      text: 'The interest for the first two years was 2.1 times the interest for the first year.',
      holds: ({ rate }) => isClose(2 + rate / 100, 2.1),
      reason: 'The second year earned 1.1 times as much as the first, so the rate is 10%.',
    },
    first: {
      text: 'The interest for the first year was $400.',
      holds: ({ firstInterest }) => firstInterest === 400,
      reason: 'The deposit is unknown.',
    },
    gap: {
      text: 'The interest for the second year was $40 more than the interest for the first.',
      holds: ({ rate, firstInterest }) => firstInterest * rate === 4000,
      reason: "The $40 is interest on the first year's interest, which is unknown.",
    },
    floor: {
      text: 'The deposit was more than $3,000.',
      holds: ({ principal }) => principal > 3000,
      reason: 'This says nothing about interest.',
    },
  },
  variants: [
    { pair: ['balances', 'first'], key: 'A', difficulty: 0.9 },
    { pair: ['gap', 'interests'], key: 'B', difficulty: 1.6 },
    {
      pair: ['first', 'gap'],
      key: 'C',
      together: "The extra $40 is one year's interest on $400, so the rate is 10%.",
    },
    { pair: ['interests', 'balances'], key: 'D', difficulty: 1.6 },
    {
      pair: ['floor', 'first'],
      key: 'E',
      difficulty: -0.2,
      together: 'This only puts a ceiling on the rate.',
    },
  ],
};
