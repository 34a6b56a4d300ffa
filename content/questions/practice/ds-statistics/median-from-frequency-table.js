import { formatCount, listCases, median, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  stem: 'Each guest at an inn rated the stay as 1, 2, or 3 stars, and each rating was given at least once. What was the median rating?',
  approach:
    'The median is 3 if more than half gave 3, and 1 if more than half gave 1. If both of those groups are under half, it is 2.',
  listCases: () =>
    listCases({ ones: range(1, 20), twos: range(1, 20), threes: range(1, 20) }).map((counts) => ({
      ...counts,
      total: sum(Object.values(counts)),
    })),
  getAnswer: ({ ones, twos, threes }) =>
    median([...Array(ones).fill(1), ...Array(twos).fill(2), ...Array(threes).fill(3)]),
  describeCase: ({ ones, twos, threes }) =>
    `${formatCount(ones, 'one')}, ${formatCount(twos, 'two')}, ${formatCount(threes, 'three')}`,
  statements: {
    majority: {
      text: 'Sixty percent of the guests gave 2 stars.',
      holds: ({ twos, total }) => 5 * twos === 3 * total,
      reason: 'A rating given by more than half must cover the middle.',
    },
    mean: {
      text: 'The average (arithmetic mean) rating was exactly 2.',
      holds: ({ ones, threes }) => ones === threes,
      reason: 'The 1s and 3s are equally many, so each is under half and the median is 2.',
    },
    low: {
      text: 'Twenty percent of the guests gave 1 star.',
      holds: ({ ones, total }) => 5 * ones === total,
      reason: 'The 3s may or may not be a majority.',
    },
    high: {
      text: 'Forty percent of the guests gave 3 stars.',
      holds: ({ threes, total }) => 5 * threes === 2 * total,
      reason: 'The 1s may or may not be a majority.',
    },
    mode: {
      text: 'More guests gave 3 stars than gave either other rating.',
      holds: ({ ones, twos, threes }) => threes > ones && threes > twos,
      reason: 'The most common rating need not be a majority.',
    },
  },
  variants: [
    { pair: ['majority', 'low'], key: 'A', difficulty: -0.5 },
    { pair: ['high', 'mean'], key: 'B', difficulty: 1.4 },
    {
      pair: ['low', 'high'],
      key: 'C',
      difficulty: -0.5,
      together: 'The 2s run from the 20% mark to the 60% mark, covering the middle.',
    },
    { pair: ['mean', 'majority'], key: 'D', difficulty: 1.3 },
    {
      pair: ['mode', 'low'],
      key: 'E',
      together: 'The 3s are more than 40% but may be under or over half.',
    },
  ],
};
