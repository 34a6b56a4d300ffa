import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  stem: 'If u and v are numbers and v ≠ 0, is u/v greater than 1?',
  approach:
    'You cannot multiply by v without knowing its sign. The quotient exceeds 1 when u and v share a sign and u is farther from 0.',
  listCases: () =>
    listCases({ u: range(-6, 6, 0.25), v: range(-6, 6, 0.25).filter((v) => v !== 0) }),
  getAnswer: ({ u, v }) => u / v > 1,
  describeCase: ({ u, v }) => `(u, v) = (${formatNumber(u)}, ${formatNumber(v)})`,
  statements: {
    product: {
      text: 'uv > v²',
      holds: ({ u, v }) => u * v > v ** 2,
      reason: 'Dividing by v², which is positive, gives u/v > 1.',
    },
    ratio: {
      text: '3u = 4v',
      holds: ({ u, v }) => 3 * u === 4 * v,
      reason: 'The quotient is 4/3, whatever the signs.',
    },
    gap: {
      text: 'u = v + 2',
      holds: ({ u, v }) => u === v + 2,
      reason: 'Then u/v = 1 + 2/v, which depends on the sign of v.',
    },
    negative: {
      text: 'u + v < −2',
      holds: ({ u, v }) => u + v < -2,
      reason: 'This does not show which number is farther from 0.',
    },
    squares: {
      text: 'u² > v²',
      holds: ({ u, v }) => u ** 2 > v ** 2,
      reason: 'Here u is farther from 0, but the signs may differ.',
    },
  },
  variants: [
    { pair: ['product', 'gap'], key: 'A' },
    { pair: ['squares', 'ratio'], key: 'B', difficulty: 0.3 },
    {
      pair: ['gap', 'negative'],
      key: 'C',
      difficulty: 1.3,
      together:
        'Substituting gives 2v + 2 < −2, so v is negative and 1 + 2/v is less than 1: a definite no.',
    },
    { pair: ['ratio', 'product'], key: 'D', difficulty: 0.8 },
    {
      pair: ['gap', 'squares'],
      key: 'E',
      difficulty: 1.8,
      together: 'Substituting gives 4v + 4 > 0, or v > −1, so v can still be a negative fraction.',
      trap: 'Testing only integers hides the case between −1 and 0.',
    },
  ],
};
