import { formatMoney, isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.1,
  stem: 'Each month, a kitchen designer is paid a fixed salary plus 6 percent of her sales for that month. What were her sales in March?',
  approach:
    'Her commission is 0.06 times her sales, so any statement that isolates the commission in dollars is enough.',
  listCases: () => listCases({ salary: range(600, 4800, 100), sales: range(5000, 60000, 2500) }),
  getAnswer: ({ sales }) => sales,
  describeCase: ({ salary, sales }) =>
    `a salary of ${formatMoney(salary)} with a commission of ${formatMoney(0.06 * sales)}`,
  format: formatMoney,
  statements: {
    excess: {
      text: 'Her March pay was $1,200 more than her fixed salary.',
      holds: ({ sales }) => isClose(0.06 * sales, 1200),
      reason: 'The commission was $1,200, which is 6% of $20,000.',
    },
    higherRate: {
      text: 'At a rate of 8 percent instead of 6 percent, her March pay would have been $400 greater.',
      holds: ({ sales }) => isClose(0.02 * sales, 400),
      reason: 'Two percent of her sales is $400, so they were $20,000.',
    },
    pay: {
      text: 'Her March pay was $3,600.',
      holds: ({ salary, sales }) => isClose(salary + 0.06 * sales, 3600),
      reason: "The salary's part of this is unknown.",
    },
    share: {
      text: 'Her fixed salary was 2/3 of her March pay.',
      holds: ({ salary, sales }) => isClose(salary, 2 * 0.06 * sales),
      reason: 'A fraction gives no dollar amount.',
    },
    percent: {
      text: 'Her fixed salary was equal to 12 percent of her March sales.',
      holds: ({ salary, sales }) => isClose(salary, 0.12 * sales),
      reason: 'A percent gives no dollar amount.',
    },
  },
  variants: [
    { pair: ['excess', 'pay'], key: 'A', difficulty: -0.8 },
    { pair: ['share', 'higherRate'], key: 'B', difficulty: 0.1 },
    {
      pair: ['pay', 'share'],
      key: 'C',
      difficulty: -0.5,
      together: 'The commission was 1/3 of $3,600, or $1,200, so sales were $20,000.',
    },
    { pair: ['higherRate', 'excess'], key: 'D' },
    {
      pair: ['percent', 'share'],
      key: 'E',
      difficulty: 0.2,
      together: 'Both say that the salary was twice the commission.',
    },
  ],
};
