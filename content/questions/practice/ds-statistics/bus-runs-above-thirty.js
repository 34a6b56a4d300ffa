import { countWhere, formatNumber, listCombinations, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  stem: 'A bus route was run 9 times yesterday, and no two runs carried the same number of passengers. How many of the runs carried more than 30 passengers?',
  approach: 'With 9 different values, exactly 4 lie above the median and 4 below it.',
  listCases: () =>
    listCombinations([18, 22, 24, 26, 27, 28, 30, 31, 32, 33, 34, 36, 38, 42], 9).map((loads) => ({
      loads,
    })),
  getAnswer: ({ loads }) => countWhere(loads, (load) => load > 30),
  describeCase: ({ loads }) => `loads of ${loads.map(formatNumber).join(', ')}`,
  statements: {
    median: {
      text: 'The median number of passengers was 30.',
      holds: ({ loads }) => loads[4] === 30,
      reason: 'Exactly 4 runs were above the median.',
    },
    ratio: {
      text: 'The runs that carried 30 or fewer passengers outnumbered the other runs by 1.',
      holds: ({ loads }) => countWhere(loads, (load) => load <= 30) === 5,
      reason: 'The split is 5 and 4.',
    },
    mean: {
      text: 'The average (arithmetic mean) number of passengers was 30.',
      holds: ({ loads }) => sum(loads) === 270,
      reason: 'A mean need not have equal numbers on each side.',
    },
    lowMedian: {
      text: 'The median number of passengers was 28.',
      holds: ({ loads }) => loads[4] === 28,
      reason: 'At most 4 runs were above 30.',
    },
    fourth: {
      text: 'The fourth-busiest run carried 32 passengers.',
      holds: ({ loads }) => loads[5] === 32,
      reason: 'At least 4 runs were above 30, and the fifth-busiest may have carried 31.',
    },
    spread: {
      text: 'The range of the numbers of passengers was 20.',
      holds: ({ loads }) => loads[8] - loads[0] === 20,
      reason: 'A range does not place the values.',
    },
  },
  variants: [
    { pair: ['median', 'mean'], key: 'A', difficulty: 0.2 },
    { pair: ['spread', 'ratio'], key: 'B', difficulty: -0.7 },
    {
      pair: ['lowMedian', 'fourth'],
      key: 'C',
      difficulty: 0.8,
      together: 'At most 4 and at least 4 means exactly 4.',
    },
    { pair: ['ratio', 'median'], key: 'D' },
    {
      pair: ['mean', 'spread'],
      key: 'E',
      together: 'Neither says how many values lie on each side of 30.',
    },
  ],
};
