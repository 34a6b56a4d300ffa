import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  stem: "A fund's value fell by d percent in March and then rose by u percent in April, where 0 < d < 100 and u > 0. Was its value at the end of April at least as great as at the start of March?",
  approach:
    'A fall needs a larger percent rise to undo it, because the rise starts from a smaller base. In dollars, the two changes compare directly.',
  listCases: () => listCases({ d: range(2.5, 90, 2.5), u: range(0.5, 150, 0.5) }),
  getAnswer: ({ d, u }) => (100 - d) * (100 + u) >= 10000,
  describeCase: ({ d, u }) => `(d, u) = (${formatNumber(d)}, ${formatNumber(u)})`,
  statements: {
    smallerRise: {
      text: 'u < d',
      holds: ({ d, u }) => u < d,
      reason: 'A smaller percent of a smaller base cannot recover the loss: a definite no.',
    },
    dollars: {
      text: "April's gain, in dollars, was half of March's loss.",
      holds: ({ d, u }) => 2 * u * (100 - d) === 100 * d,
      reason: 'Half of the loss remains: a definite no.',
    },
    double: {
      text: 'u = 2d',
      holds: ({ d, u }) => u === 2 * d,
      reason: 'Doubling is enough for small falls, but a 60% fall needs a 150% rise.',
    },
    moderate: {
      text: 'The fund kept more than half of its value in March.',
      holds: ({ d }) => d < 50,
      reason: 'The rise is unknown.',
    },
    rise: {
      text: 'u > 30',
      holds: ({ u }) => u > 30,
      reason: 'The fall is unknown.',
    },
  },
  variants: [
    { pair: ['smallerRise', 'moderate'], key: 'A', difficulty: 0.6 },
    { pair: ['rise', 'dollars'], key: 'B', difficulty: 0.4 },
    {
      pair: ['double', 'moderate'],
      key: 'C',
      difficulty: 2,
      together:
        'With the fall as a fraction f, the multiplier (1 − f)(1 + 2f) is 1 + f(1 − 2f), which exceeds 1 when f < 1/2.',
    },
    { pair: ['dollars', 'smallerRise'], key: 'D' },
    {
      pair: ['rise', 'double'],
      key: 'E',
      difficulty: 1.7,
      together: 'A fall of more than 50% is not undone by twice that percent.',
    },
  ],
};
