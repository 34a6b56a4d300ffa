import { formatFraction, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  stem: 'If m and n are positive numbers, what is the value of (m + 2n)/(2m + n)?',
  approach:
    'Dividing the top and the bottom by n shows that the value depends only on the ratio m/n.',
  listCases: () => listCases({ m: range(0.25, 16, 0.25), n: range(0.25, 16, 0.25) }),
  getAnswer: ({ m, n }) => (m + 2 * n) / (2 * m + n),
  describeCase: ({ m, n }) => `(m, n) = (${formatNumber(m)}, ${formatNumber(n)})`,
  format: formatFraction,
  statements: {
    linear: {
      text: '2(m − n) = m + n',
      holds: ({ m, n }) => 2 * (m - n) === m + n,
      reason: 'This simplifies to m = 3n, so the value is 5/7.',
    },
    quadratic: {
      text: 'm² − 2mn = 3n²',
      holds: ({ m, n }) => m ** 2 - 2 * m * n === 3 * n ** 2,
      reason:
        'This factors as (m − 3n)(m + n) = 0. Since m + n is positive, m = 3n and the value is 5/7.',
    },
    twoRatios: {
      text: 'm² + 6n² = 5mn',
      holds: ({ m, n }) => m ** 2 + 6 * n ** 2 === 5 * m * n,
      reason: 'This factors as (m − 2n)(m − 3n) = 0, and both ratios are positive.',
    },
    gap: {
      text: 'm − n = 4',
      holds: ({ m, n }) => m - n === 4,
      reason: 'A difference does not fix a ratio.',
    },
    product: {
      text: 'mn = 12',
      holds: ({ m, n }) => m * n === 12,
      reason: 'A product does not fix a ratio.',
    },
  },
  variants: [
    { pair: ['linear', 'product'], key: 'A', difficulty: 0.3 },
    { pair: ['twoRatios', 'quadratic'], key: 'B', difficulty: 1.8 },
    {
      pair: ['gap', 'product'],
      key: 'C',
      difficulty: 0.6,
      together: 'Then n(n + 4) = 12, whose only positive root is 2. So m = 6 and the value is 5/7.',
    },
    { pair: ['quadratic', 'linear'], key: 'D' },
    {
      pair: ['twoRatios', 'gap'],
      key: 'E',
      difficulty: 1.5,
      together: 'Each of the two ratios can be scaled to give a difference of 4.',
    },
  ],
};
