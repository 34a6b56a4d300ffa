import { range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.1,
  stem: 'A herd consists only of goats and sheep, and the ratio of goats to sheep is 3 to 5. How many goats are in the herd?',
  approach: 'There are 3k goats and 5k sheep, 8k animals in all, for some positive integer k.',
  listCases: () => range(1, 30).map((k) => ({ goats: 3 * k, sheep: 5 * k })),
  getAnswer: ({ goats }) => goats,
  describeCase: ({ goats, sheep }) => `${goats} goats with ${sheep} sheep`,
  statements: {
    gap: {
      text: 'The herd has 12 more sheep than goats.',
      holds: ({ goats, sheep }) => sheep - goats === 12,
      reason: '2k = 12, so there are 18 goats.',
    },
    total: {
      text: 'The herd has fewer than 55 animals.',
      holds: ({ goats, sheep }) => goats + sheep < 55,
      reason: 'This gives k ≤ 6.',
    },
    goats: {
      text: 'The herd has more than 15 goats.',
      holds: ({ goats }) => goats > 15,
      reason: 'This gives k ≥ 6.',
    },
    sheep: {
      text: 'The herd has more than 22 sheep.',
      holds: ({ sheep }) => sheep > 22,
      reason: 'This gives k ≥ 5.',
    },
  },
  variants: [
    { pair: ['total', 'gap'], key: 'B', difficulty: -0.9 },
    {
      pair: ['goats', 'total'],
      key: 'C',
      difficulty: 0.5,
      together: 'Only k = 6 meets both limits.',
    },
    { pair: ['total', 'sheep'], key: 'E', together: 'k can be 5 or 6.' },
  ],
};
