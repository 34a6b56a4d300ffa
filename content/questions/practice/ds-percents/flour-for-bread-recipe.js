import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1,
  stem: "A baker's dough contains rye flour, wheat flour, and water in the ratio 2 : 5 : 4 by weight, and nothing else. How many kilograms of rye flour are in today's dough?",
  approach:
    'Write the weights as 2k, 5k and 4k. One actual weight fixes k, and another ratio does not.',
  listCases: () => listCases({ k: range(0.25, 20, 0.25) }),
  getAnswer: ({ k }) => 2 * k,
  describeCase: ({ k }) => `${formatNumber(11 * k)} kilograms of dough`,
  statements: {
    total: {
      text: 'The dough weighs 33 kilograms.',
      holds: ({ k }) => 11 * k === 33,
      reason: 'From 11k = 33, the rye weighs 6 kilograms.',
    },
    gap: {
      text: 'The dough has 3 kilograms more wheat flour than water.',
      holds: ({ k }) => 5 * k - 4 * k === 3,
      reason: 'The gap is k, so the rye weighs 6 kilograms.',
    },
    ratio: {
      text: 'The dough has twice as much water as rye flour, by weight.',
      holds: ({ k }) => 4 * k === 2 * (2 * k),
      reason: 'The given ratio already says this.',
    },
    floor: {
      text: 'The dough has at least 12 kilograms of water.',
      holds: ({ k }) => 4 * k >= 12,
      reason: 'This gives k ≥ 3.',
    },
    ceiling: {
      text: 'The dough has at most 21 kilograms of flour.',
      holds: ({ k }) => 7 * k <= 21,
      reason: 'This gives k ≤ 3.',
    },
  },
  variants: [
    { pair: ['total', 'ratio'], key: 'A', difficulty: -1.5 },
    { pair: ['floor', 'gap'], key: 'B' },
    {
      pair: ['floor', 'ceiling'],
      key: 'C',
      difficulty: 0.4,
      together: 'The two bounds meet at k = 3, so the rye weighs 6 kilograms.',
    },
    { pair: ['gap', 'total'], key: 'D', difficulty: -1.2 },
    { pair: ['ratio', 'ceiling'], key: 'E', difficulty: -0.9, together: 'Any k up to 3 fits.' },
  ],
};
