import { formatNumber, isWhole, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  stem: 'In the equation x² + kx + 36 = 0, k is a constant, and the equation has at least one real root. What is the value of k?',
  approach:
    'The roots multiply to 36 and add to −k, so they share a sign. Changing both signs changes k but not the product.',
  listCases: () =>
    [...range(0.25, 6, 0.25), ...range(-6, -0.25, 0.25)]
      .map((small) => ({ small, large: 36 / small }))
      .filter(({ large }) => isWhole(4 * large)),
  getAnswer: ({ small, large }) => -(small + large),
  describeCase: ({ small, large }) => `roots ${formatNumber(small)} and ${formatNumber(large)}`,
  statements: {
    root: {
      text: 'One root of the equation is 3.',
      holds: ({ small }) => small === 3,
      reason: 'The other is 12, so k = −15.',
    },
    factor: {
      text: 'x − 12 is a factor of x² + kx + 36.',
      holds: ({ large }) => large === 12,
      reason: 'The roots are 12 and 3, so k = −15.',
    },
    ratio: {
      text: 'One root is 4 times the other.',
      holds: ({ small, large }) => large === 4 * small,
      reason: 'From 4r² = 36, r is 3 or −3.',
    },
    negative: {
      text: 'k is negative.',
      holds: ({ small, large }) => small + large > 0,
      reason: 'The roots are positive, but their sizes are open.',
    },
    gap: {
      text: 'The roots differ by 9.',
      holds: ({ small, large }) => Math.abs(large - small) === 9,
      reason: 'The roots are 3 and 12, or their negatives.',
    },
  },
  variants: [
    { pair: ['root', 'negative'], key: 'A', difficulty: -0.2 },
    { pair: ['ratio', 'factor'], key: 'B' },
    {
      pair: ['gap', 'negative'],
      key: 'C',
      difficulty: 1.1,
      together: 'The roots are positive, so k = −15.',
    },
    { pair: ['factor', 'root'], key: 'D', difficulty: 0.3 },
    {
      pair: ['ratio', 'gap'],
      key: 'E',
      difficulty: 1.5,
      together: 'Both statements survive a change of both signs.',
    },
  ],
};
