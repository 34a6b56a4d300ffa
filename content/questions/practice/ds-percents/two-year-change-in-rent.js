import { formatNumber, formatPercent, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  stem: 'The rent on a studio rose by x percent at the start of one year and by y percent at the start of the next, where x and y are positive. By what percent did the rent rise over the two increases combined?',
  approach: 'Successive increases multiply. The combined rise is x + y + xy/100 percent.',
  listCases: () => listCases({ x: range(1, 60), y: range(1, 60) }),
  getAnswer: ({ x, y }) => x + y + (x * y) / 100,
  describeCase: ({ x, y }) => `(x, y) = (${formatNumber(x)}, ${formatNumber(y)})`,
  format: formatPercent,
  statements: {
    expression: {
      text: 'x + y + xy/100 = 32',
      holds: ({ x, y }) => 100 * (x + y) + x * y === 3200,
      reason: 'This is the combined rise itself, 32%.',
    },
    ratio: {
      text: 'The rent before the increases was 25/33 of the rent after them.',
      holds: ({ x, y }) => 25 * (100 + x) * (100 + y) === 330000,
      reason: 'The rent was multiplied by 33/25, a rise of 32%.',
    },
    total: {
      text: 'x + y = 30',
      holds: ({ x, y }) => x + y === 30,
      reason: 'The term xy/100 depends on how 30 is split.',
    },
    product: {
      text: 'xy = 200',
      holds: ({ x, y }) => x * y === 200,
      reason: 'The sum x + y is unknown.',
    },
    order: {
      text: 'The second percent increase was greater than the first.',
      holds: ({ x, y }) => y > x,
      reason: 'An order gives no sizes.',
    },
  },
  variants: [
    { pair: ['expression', 'product'], key: 'A', difficulty: 1.1 },
    { pair: ['total', 'ratio'], key: 'B', difficulty: 0.7 },
    {
      pair: ['total', 'product'],
      key: 'C',
      together: 'The rise is 30 + 2 = 32%, whichever increase came first.',
    },
    { pair: ['ratio', 'expression'], key: 'D', difficulty: 1.1 },
    {
      pair: ['order', 'total'],
      key: 'E',
      difficulty: 0.5,
      together: 'Uneven splits of 30 have different products.',
    },
  ],
};
