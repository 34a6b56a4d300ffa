import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  stem: 'If p and q are numbers, what is the value of (p − q)⁴?',
  approach: 'An even power ignores sign, so |p − q| or (p − q)² is enough.',
  listCases: () => listCases({ p: range(-8, 8, 0.25), q: range(-8, 8, 0.25) }),
  getAnswer: ({ p, q }) => (p - q) ** 4,
  describeCase: ({ p, q }) => `(p, q) = (${formatNumber(p)}, ${formatNumber(q)})`,
  statements: {
    distance: {
      text: 'The distance between p and q on the number line is 2.',
      holds: ({ p, q }) => Math.abs(p - q) === 2,
      reason: 'The value is 16 whichever number is greater.',
    },
    expanded: {
      text: 'p(p − q) = q(p − q) + 4',
      holds: ({ p, q }) => p * (p - q) === q * (p - q) + 4,
      reason: 'This rearranges to (p − q)² = 4, so the value is 16.',
    },
    total: {
      text: 'p + q = 4',
      holds: ({ p, q }) => p + q === 4,
      reason: 'A sum does not give a difference.',
    },
    product: {
      text: 'pq = 3',
      holds: ({ p, q }) => p * q === 3,
      reason: 'A product does not give a difference.',
    },
    absolutes: {
      text: '|p| − |q| = 2',
      holds: ({ p, q }) => Math.abs(p) - Math.abs(q) === 2,
      reason: 'The numbers are 2 apart only if they do not have opposite signs.',
    },
    squares: {
      text: 'p² − q² = 8',
      holds: ({ p, q }) => p ** 2 - q ** 2 === 8,
      reason: 'The factor p + q is unknown.',
    },
  },
  variants: [
    { pair: ['distance', 'total'], key: 'A', difficulty: 0.1 },
    { pair: ['absolutes', 'expanded'], key: 'B', difficulty: 1.3 },
    {
      pair: ['total', 'product'],
      key: 'C',
      difficulty: 0.9,
      together: 'Here (p − q)² = 16 − 12 = 4, so the value is 16.',
    },
    { pair: ['expanded', 'distance'], key: 'D' },
    {
      pair: ['squares', 'absolutes'],
      key: 'E',
      difficulty: 1.7,
      together: 'These give |p| = 3 and |q| = 1, but the signs may or may not match.',
    },
  ],
};
