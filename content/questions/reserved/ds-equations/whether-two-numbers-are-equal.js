import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  stem: 'Points P and Q on the number line have coordinates x and y, respectively. Are P and Q the same point?',
  approach:
    'The question is whether x = y. Move everything to one side and factor; never divide by something that may be 0.',
  listCases: () => listCases({ x: range(-3, 3, 0.25), y: range(-3, 3, 0.25) }),
  getAnswer: ({ x, y }) => x === y,
  describeCase: ({ x, y }) => `x = ${formatNumber(x)} with y = ${formatNumber(y)}`,
  statements: {
    perfectSquare: {
      text: 'x(x − y) = y(x − y)',
      holds: ({ x, y }) => x * (x - y) === y * (x - y),
      reason: 'This rearranges to (x − y)² = 0, so x = y.',
    },
    cubes: {
      text: 'x³ − y³ = 0',
      holds: ({ x, y }) => x ** 3 === y ** 3,
      reason: 'Cubing keeps the sign, so different numbers have different cubes.',
    },
    squares: {
      text: 'x² − y² = 0',
      holds: ({ x, y }) => x * x === y * y,
      reason: 'The numbers may be equal or opposite.',
    },
    product: {
      text: 'x² = xy',
      holds: ({ x, y }) => x * x === x * y,
      reason: 'x(x − y) = 0 also holds whenever x = 0.',
    },
  },
  variants: [
    { pair: ['cubes', 'squares'], key: 'A', difficulty: -0.4 },
    { pair: ['product', 'perfectSquare'], key: 'B', difficulty: 1.1 },
    { pair: ['perfectSquare', 'cubes'], key: 'D', difficulty: 0.8 },
  ],
};
