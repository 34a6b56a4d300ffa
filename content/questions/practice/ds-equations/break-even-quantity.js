import { formatMoney, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  stem: 'A candle maker has fixed monthly costs plus a constant cost per candle, and she sells every candle at one price, which exceeds that cost. How many candles must she sell in a month for revenue to equal total costs?',
  approach:
    'The break-even number is the fixed cost divided by the margin per candle, so only their ratio matters.',
  listCases: () =>
    listCases({ fixed: range(100, 4000, 100), margin: range(1, 20, 0.5) }).filter(
      ({ fixed, margin }) => fixed % margin === 0,
    ),
  getAnswer: ({ fixed, margin }) => fixed / margin,
  describeCase: ({ fixed, margin }) =>
    `fixed costs of ${formatMoney(fixed)} with a margin of ${formatMoney(margin)}`,
  statements: {
    mirror: {
      text: 'Her profit from selling 300 candles in a month would equal her loss from selling 100.',
      holds: ({ fixed, margin }) => 300 * margin - fixed === fixed - 100 * margin,
      reason: 'Profit rises steadily, so it is zero midway, at 200.',
    },
    triple: {
      text: 'Her monthly profit from selling 500 candles would be 3 times her profit from selling 300.',
      holds: ({ fixed, margin }) => 500 * margin - fixed === 3 * (300 * margin - fixed),
      reason: 'From 500m − F = 900m − 3F, F = 200m.',
    },
    fixed: {
      text: 'Her fixed costs are $1,200 per month.',
      holds: ({ fixed }) => fixed === 1200,
      reason: 'The margin is unknown.',
    },
    margin: {
      text: 'Each candle sells for $6 more than the cost per candle.',
      holds: ({ margin }) => margin === 6,
      reason: 'The fixed cost is unknown.',
    },
    extra: {
      text: 'Selling 50 more candles in a month would raise her profit by $300.',
      holds: ({ margin }) => 50 * margin === 300,
      reason: 'The margin is $6, but the fixed cost is unknown.',
    },
  },
  variants: [
    { pair: ['mirror', 'fixed'], key: 'A' },
    { pair: ['margin', 'triple'], key: 'B', difficulty: 1.7 },
    {
      pair: ['fixed', 'margin'],
      key: 'C',
      difficulty: -0.5,
      together: 'She must sell 1,200/6 = 200.',
    },
    { pair: ['triple', 'mirror'], key: 'D', difficulty: 1.8 },
    {
      pair: ['extra', 'margin'],
      key: 'E',
      difficulty: 0.2,
      together: 'Both give the margin only.',
    },
  ],
};
