import { formatMoney, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  stem: 'Tobiah put a sum of money into an account that pays simple annual interest, and he made no other deposits or withdrawals. How much interest did the account earn in the first 3 years?',
  approach: "Simple interest is the same each year, so one year's interest in dollars is enough.",
  listCases: () => listCases({ principal: range(500, 10000, 250), rate: range(1, 12, 0.5) }),
  getAnswer: ({ principal, rate }) => (3 * principal * rate) / 100,
  describeCase: ({ principal, rate }) => `${formatMoney(principal)} at ${formatNumber(rate)}%`,
  format: formatMoney,
  statements: {
    twoYears: {
      text: 'The account earned $400 in interest in the first 2 years.',
      holds: ({ principal, rate }) => (2 * principal * rate) / 100 === 400,
      reason: 'That is $200 a year, so $600 in 3 years.',
    },
    growth: {
      text: 'The balance after 5 years was $200 more than the balance after 4 years.',
      holds: ({ principal, rate }) => (principal * rate) / 100 === 200,
      reason: 'Every year earns the same $200, so 3 years earn $600.',
    },
    rate: {
      text: 'The annual interest rate was 5 percent.',
      holds: ({ rate }) => rate === 5,
      reason: 'The sum deposited is unknown.',
    },
    principal: {
      text: 'Tobiah deposited $4,000.',
      holds: ({ principal }) => principal === 4000,
      reason: 'The rate is unknown.',
    },
    fifth: {
      text: 'The interest for the first 4 years was 1/5 of the sum deposited.',
      holds: ({ rate }) => 4 * rate === 20,
      reason: 'This gives a rate of 5% but no dollar amount.',
    },
  },
  variants: [
    { pair: ['twoYears', 'rate'], key: 'A', difficulty: -0.8 },
    { pair: ['principal', 'growth'], key: 'B' },
    {
      pair: ['rate', 'principal'],
      key: 'C',
      difficulty: -1.6,
      together: 'The interest is 3 × 5% × $4,000 = $600.',
    },
    { pair: ['growth', 'twoYears'], key: 'D' },
    {
      pair: ['fifth', 'rate'],
      key: 'E',
      together: 'Both statements give the rate, and neither gives the deposit.',
    },
  ],
};
