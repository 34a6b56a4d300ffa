import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  stem: 'If u and v are positive numbers, what is the value of √u + √v?',
  approach: 'The square of the sum is u + v + 2√(uv), and u − v = (√u + √v)(√u − √v).',
  listCases: () =>
    listCases({ rootU: range(0.25, 13, 0.25), rootV: range(0.25, 13, 0.25) }).map(
      ({ rootU, rootV }) => ({ rootU, rootV, u: rootU ** 2, v: rootV ** 2 }),
    ),
  getAnswer: ({ rootU, rootV }) => rootU + rootV,
  describeCase: ({ u, v }) => `u = ${formatNumber(u)} with v = ${formatNumber(v)}`,
  statements: {
    square: {
      text: 'u + v = 64 − 2√(uv)',
      holds: ({ rootU, rootV, u, v }) => u + v === 64 - 2 * rootU * rootV,
      reason: 'The square of the sum is 64, and the sum is positive, so it is 8.',
    },
    scaled: {
      text: '√(4u) + √(4v) = 16',
      holds: ({ u, v }) => Math.sqrt(4 * u) + Math.sqrt(4 * v) === 16,
      reason: 'The left side is twice the sum, so the sum is 8.',
    },
    difference: {
      text: 'u − v = 48',
      holds: ({ u, v }) => u - v === 48,
      reason: 'This is the sum times the unknown difference of the roots.',
    },
    rootGap: {
      text: '√u − √v = 6',
      holds: ({ rootU, rootV }) => rootU - rootV === 6,
      reason: 'A difference does not give a sum.',
    },
    total: {
      text: 'u + v = 50',
      holds: ({ u, v }) => u + v === 50,
      reason: 'The sum of the roots is not the root of the sum.',
    },
    integers: {
      text: 'u and v are both squares of integers.',
      holds: ({ rootU, rootV }) => Number.isInteger(rootU) && Number.isInteger(rootV),
      reason: 'This gives no size.',
    },
  },
  variants: [
    { pair: ['square', 'difference'], key: 'A' },
    { pair: ['total', 'scaled'], key: 'B', difficulty: 0.5 },
    {
      pair: ['difference', 'rootGap'],
      key: 'C',
      difficulty: 0.9,
      together: 'The sum is 48/6 = 8.',
    },
    { pair: ['scaled', 'square'], key: 'D' },
    {
      pair: ['total', 'integers'],
      key: 'E',
      difficulty: 1.4,
      together: 'Fifty is both 49 + 1 and 25 + 25.',
    },
  ],
};
