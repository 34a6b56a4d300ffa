import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  stem: 'Kasimir and Lupe each have some postcards, and Kasimir has more than Lupe. How many postcards must Kasimir give Lupe so that they have the same number?',
  approach:
    'Each card given closes the gap by 2, so the answer is half of the difference. The separate amounts are not needed.',
  listCases: () =>
    listCases({ kasimir: range(2, 90), lupe: range(2, 90) }).filter(
      ({ kasimir, lupe }) => kasimir > lupe && (kasimir - lupe) % 2 === 0,
    ),
  getAnswer: ({ kasimir, lupe }) => (kasimir - lupe) / 2,
  describeCase: ({ kasimir, lupe }) =>
    `${formatNumber(kasimir)} for Kasimir with ${formatNumber(lupe)} for Lupe`,
  statements: {
    gap: {
      text: 'Kasimir has 16 more postcards than Lupe.',
      holds: ({ kasimir, lupe }) => kasimir - lupe === 16,
      reason: 'He must give half of 16, or 8.',
    },
    reverse: {
      text: 'If Lupe gave Kasimir 2 postcards, he would have 20 more than she would.',
      holds: ({ kasimir, lupe }) => kasimir + 2 - (lupe - 2) === 20,
      reason: 'That gift would widen the gap by 4, so it is now 16 and he must give 8.',
    },
    triple: {
      text: 'Kasimir has 3 times as many postcards as Lupe.',
      holds: ({ kasimir, lupe }) => kasimir === 3 * lupe,
      reason: 'A ratio does not fix the gap.',
    },
    total: {
      text: 'Together they have 32 postcards.',
      holds: ({ kasimir, lupe }) => kasimir + lupe === 32,
      reason: 'Each would end with 16, from an unknown start.',
    },
    share: {
      text: 'Lupe has 1/4 of all their postcards.',
      holds: ({ kasimir, lupe }) => 4 * lupe === kasimir + lupe,
      reason: 'A fraction does not fix the gap.',
    },
  },
  variants: [
    { pair: ['gap', 'total'], key: 'A', difficulty: -0.8 },
    { pair: ['triple', 'reverse'], key: 'B', difficulty: -0.1 },
    {
      pair: ['total', 'triple'],
      key: 'C',
      difficulty: -1.1,
      together: 'They have 24 and 8, so he must give 8.',
    },
    { pair: ['reverse', 'gap'], key: 'D', difficulty: -0.3 },
    { pair: ['share', 'triple'], key: 'E', together: 'Both statements give the ratio 3 to 1.' },
  ],
};
