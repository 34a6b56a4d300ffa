import {
  formatMoney,
  formatPercent,
  isClose,
  listCases,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  stem: "A dealer bought a lamp, set a list price above its cost, and later sold it at a discount from the list price. The dealer's profit was what percent of the cost?",
  approach:
    'The answer depends on the ratio of the selling price to the cost. Chain multipliers, and note the base of each percent.',
  listCases: () =>
    listCases({ cost: range(20, 300, 10), markup: range(10, 100, 5), discount: range(5, 40, 5) })
      .map(({ cost, markup, discount }) => ({
        cost,
        list: (cost * (100 + markup)) / 100,
        price: (cost * (100 + markup) * (100 - discount)) / 10000,
      }))
      .filter(({ cost, price }) => price > cost),
  getAnswer: ({ cost, price }) => 100 * (price / cost - 1),
  describeCase: ({ cost, list, price }) =>
    `cost ${formatMoney(cost)}, listed at ${formatMoney(list)}, sold for ${formatMoney(price)}`,
  format: formatPercent,
  statements: {
    margin: {
      text: 'The profit was 1/6 of the selling price.',
      holds: ({ cost, price }) => isClose(6 * (price - cost), price),
      reason: 'The cost was the other 5/6, so the profit was 1/5 of the cost, or 20%.',
    },
    equivalent: {
      text: 'The selling price of 5 such lamps would equal the cost of 6.',
      holds: ({ cost, price }) => isClose(5 * price, 6 * cost),
      reason: 'The price was 6/5 of the cost, a 20% profit.',
    },
    markup: {
      text: 'The list price was 50 percent greater than the cost.',
      holds: ({ cost, list }) => isClose(list, 1.5 * cost),
      reason: 'The discount is unknown.',
    },
    discount: {
      text: 'The discount was 20 percent of the list price.',
      holds: ({ list, price }) => isClose(price, 0.8 * list),
      reason: 'The markup is unknown.',
    },
    dollars: {
      text: 'The discount was $30.',
      holds: ({ list, price }) => isClose(list - price, 30),
      reason: 'This is not tied to the cost.',
    },
  },
  variants: [
    { pair: ['margin', 'markup'], key: 'A', difficulty: 0.9 },
    { pair: ['discount', 'equivalent'], key: 'B' },
    {
      pair: ['markup', 'discount'],
      key: 'C',
      difficulty: -0.2,
      together: 'The price was 1.5 × 0.8 = 1.2 times the cost, a 20% profit.',
    },
    { pair: ['equivalent', 'margin'], key: 'D', difficulty: 1 },
    {
      pair: ['dollars', 'markup'],
      key: 'E',
      difficulty: 0.2,
      together: 'A $30 discount is a large cut on a cheap lamp and a small cut on a costly one.',
    },
  ],
};
