import { formatMoney, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  stem: 'A diner paid the menu price of a meal, plus a tax and a tip that were each a percent of the menu price. What was the menu price?',
  approach:
    'You need one dollar amount together with the percent of the menu price that it represents.',
  listCases: () => listCases({ price: range(10, 120, 2.5), tax: range(2, 12), tip: range(10, 25) }),
  getAnswer: ({ price }) => price,
  describeCase: ({ price, tax, tip }) =>
    `a tax of ${formatNumber(tax)}% and a tip of ${formatNumber(tip)}% on ${formatMoney(price)}`,
  format: formatMoney,
  statements: {
    tip: {
      text: 'The tip, at 20 percent, was $10.',
      holds: ({ price, tip }) => tip === 20 && price * tip === 1000,
      reason: 'Ten dollars is 1/5 of $50.',
    },
    points: {
      text: 'If the tip rate had been 4 percentage points higher, the diner would have paid $2 more.',
      holds: ({ price }) => 4 * price === 200,
      reason: 'Four percent of the price is $2, so it is $50.',
    },
    total: {
      text: 'The diner paid $63 in all.',
      holds: ({ price, tax, tip }) => price * (100 + tax + tip) === 6300,
      reason: 'The rates are unknown.',
    },
    rates: {
      text: 'The tax and tip together were 26 percent of the menu price.',
      holds: ({ tax, tip }) => tax + tip === 26,
      reason: 'No dollar amount is given.',
    },
    tax: {
      text: 'The tax rate was 6 percent.',
      holds: ({ tax }) => tax === 6,
      reason: 'No dollar amount is given.',
    },
  },
  variants: [
    { pair: ['tip', 'total'], key: 'A', difficulty: -1.1 },
    { pair: ['tax', 'points'], key: 'B', difficulty: 0.2 },
    { pair: ['total', 'rates'], key: 'C', together: 'The price is 63/1.26 = $50.' },
    { pair: ['points', 'tip'], key: 'D', difficulty: 0 },
    {
      pair: ['rates', 'tax'],
      key: 'E',
      difficulty: -1.2,
      together: 'The rates are now known, but no dollar amount is.',
    },
  ],
};
