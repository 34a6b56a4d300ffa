import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  stem: 'The sum of the three numbers x, y, and z is 0. If x < y < z, is y positive?',
  approach:
    'Three different numbers with a sum of 0 must have x negative and z positive. Also y = −(x + z).',
  listCases: () =>
    listCases({ x: range(-8, 0, 0.25), z: range(0, 8, 0.25) })
      .map(({ x, z }) => ({ x, y: 0 - x - z, z }))
      .filter(({ x, y, z }) => x < y && y < z),
  getAnswer: ({ y }) => y > 0,
  describeCase: ({ x, y, z }) => `the numbers ${[x, y, z].map(formatNumber).join(', ')}`,
  statements: {
    product: {
      text: 'xyz < 0',
      holds: ({ x, y, z }) => x * y * z < 0,
      reason: 'Since xz is negative, the product is negative only if y is positive.',
    },
    gaps: {
      text: 'z − y < y − x',
      holds: ({ x, y, z }) => z - y < y - x,
      reason: 'This says x + z < 2y, or −y < 2y. So y > 0.',
    },
    ends: {
      text: 'xz < 0',
      holds: ({ x, z }) => x * z < 0,
      reason: 'This is already known from the question.',
    },
    large: {
      text: 'x < −2',
      holds: ({ x }) => x < -2,
      reason: 'The size of x means nothing without that of z.',
    },
  },
  variants: [
    { pair: ['product', 'large'], key: 'A', difficulty: 0.7 },
    { pair: ['ends', 'gaps'], key: 'B' },
    { pair: ['gaps', 'product'], key: 'D', difficulty: 1.3 },
  ],
};
