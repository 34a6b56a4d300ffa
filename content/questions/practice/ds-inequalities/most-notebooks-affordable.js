import { formatMoney, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  stem: 'Notebooks at a campus store all have the same price, and there is no tax. What is the greatest number of notebooks that Dashiell can buy with $40?',
  approach:
    'The answer is 40 divided by the price, rounded down. A range of prices is enough if both ends give the same whole number.',
  listCases: () => listCases({ cents: range(100, 2000, 5) }),
  getAnswer: ({ cents }) => Math.floor(4000 / cents),
  describeCase: ({ cents }) => `a price of ${formatMoney(cents / 100)}`,
  statements: {
    narrow: {
      text: 'A notebook costs between $5.80 and $6.50.',
      holds: ({ cents }) => cents > 580 && cents < 650,
      reason: 'Six cost under $39 and seven cost over $40.60, so the answer is 6.',
    },
    larger: {
      text: 'With $80, he could buy 13 notebooks but not 14.',
      holds: ({ cents }) => Math.floor(8000 / cents) === 13,
      reason: 'Half of the money covers 6.5 notebooks but not 7, so he can buy 6.',
    },
    smaller: {
      text: 'With $20, he could buy 3 notebooks but not 4.',
      holds: ({ cents }) => Math.floor(2000 / cents) === 3,
      reason: 'Twice the money buys at least 6 and fewer than 8.',
    },
    floor: {
      text: 'Five notebooks cost more than $29.',
      holds: ({ cents }) => 5 * cents > 2900,
      reason: 'The price is above $5.80, so he can buy at most 6.',
    },
    ceiling: {
      text: 'Five notebooks cost less than $32.',
      holds: ({ cents }) => 5 * cents < 3200,
      reason: 'The price is below $6.40, so he can buy at least 6.',
    },
  },
  variants: [
    { pair: ['narrow', 'smaller'], key: 'A', difficulty: 0.7 },
    { pair: ['ceiling', 'larger'], key: 'B', difficulty: 1.4 },
    { pair: ['smaller', 'floor'], key: 'C', together: 'He can buy at least 6 and at most 6.' },
    { pair: ['larger', 'narrow'], key: 'D', difficulty: 1.4 },
    { pair: ['smaller', 'ceiling'], key: 'E', together: 'A price just over $5 still buys 7.' },
  ],
};
