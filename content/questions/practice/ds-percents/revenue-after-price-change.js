import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.9,
  stem: 'From May to June, a ferry line raised its single ticket price by p percent, and the number of tickets it sold fell by q percent, where p and q are positive. Was its ticket revenue higher in June than in May?',
  approach:
    'Revenue is multiplied by (1 + p/100)(1 − q/100). That exceeds 1 exactly when p − q > pq/100.',
  listCases: () => listCases({ p: range(1, 100), q: range(1, 95) }),
  getAnswer: ({ p, q }) => (100 + p) * (100 - q) > 10000,
  describeCase: ({ p, q }) => `(p, q) = (${formatNumber(p)}, ${formatNumber(q)})`,
  statements: {
    equal: {
      text: 'p = q',
      holds: ({ p, q }) => p === q,
      reason: 'Then p − q = 0, which is less than pq/100. Revenue fell: a definite no.',
    },
    reciprocals: {
      text: '1/q − 1/p > 1/100',
      holds: ({ p, q }) => 100 * (p - q) > p * q,
      reason: 'Multiplying by pq gives p − q > pq/100, exactly the condition.',
    },
    bounds: {
      text: 'p > 25 and q < 20',
      holds: ({ p, q }) => p > 25 && q < 20,
      reason: 'The multiplier is more than 1.25 × 0.80 = 1.',
    },
    gap: {
      text: 'p = q + 5',
      holds: ({ p, q }) => p === q + 5,
      reason: 'A lead of 5 points is enough only while pq < 500.',
    },
    small: {
      text: 'q < 20',
      holds: ({ q }) => q < 20,
      reason: 'The price rise is unknown.',
    },
    greater: {
      text: 'p > q',
      holds: ({ p, q }) => p > q,
      reason: 'The gap p − q may or may not exceed pq/100.',
    },
  },
  variants: [
    { pair: ['equal', 'small'], key: 'A', difficulty: 0.8 },
    { pair: ['gap', 'reciprocals'], key: 'B', difficulty: 2 },
    {
      pair: ['gap', 'small'],
      key: 'C',
      together: 'Now q < 20 and p < 25, so pq < 500 and revenue rose.',
    },
    { pair: ['bounds', 'reciprocals'], key: 'D', difficulty: 2 },
    {
      pair: ['greater', 'small'],
      key: 'E',
      difficulty: 1.5,
      together: 'Even with q under 20, a very small lead is not enough.',
    },
  ],
};
