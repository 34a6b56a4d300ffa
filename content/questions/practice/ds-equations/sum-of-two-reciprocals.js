import { formatFraction, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  stem: 'Two resistors have resistances of x ohms and y ohms, where x and y are positive. What is the value of 1/x + 1/y?',
  approach:
    'Combine the fractions: 1/x + 1/y = (x + y)/(xy). You need the ratio of the sum to the product.',
  listCases: () => listCases({ x: range(0.25, 20, 0.25), y: range(0.25, 20, 0.25) }),
  getAnswer: ({ x, y }) => 1 / x + 1 / y,
  describeCase: ({ x, y }) => `(x, y) = (${formatNumber(x)}, ${formatNumber(y)})`,
  format: formatFraction,
  statements: {
    ratio: {
      text: 'xy = 2(x + y)',
      holds: ({ x, y }) => x * y === 2 * (x + y),
      reason: 'The sum is half of the product, so the value is 1/2.',
    },
    factored: {
      text: '(x − 2)(y − 2) = 4',
      holds: ({ x, y }) => (x - 2) * (y - 2) === 4,
      reason: 'Expanding gives xy = 2x + 2y, so the value is 1/2.',
    },
    total: {
      text: 'x + y = 9',
      holds: ({ x, y }) => x + y === 9,
      reason: 'The product is unknown.',
    },
    product: {
      text: 'xy = 18',
      holds: ({ x, y }) => x * y === 18,
      reason: 'The sum is unknown.',
    },
    order: {
      text: 'x > y',
      holds: ({ x, y }) => x > y,
      reason: 'An order gives no values.',
    },
  },
  variants: [
    { pair: ['ratio', 'product'], key: 'A' },
    { pair: ['total', 'factored'], key: 'B', difficulty: 1.4 },
    {
      pair: ['product', 'total'],
      key: 'C',
      difficulty: -0.2,
      together: 'The value is 9/18 = 1/2.',
    },
    { pair: ['factored', 'ratio'], key: 'D', difficulty: 1.3 },
    {
      pair: ['order', 'product'],
      key: 'E',
      difficulty: -0.6,
      together: 'Unequal pairs with a product of 18 have different sums.',
    },
  ],
};
