import { listCombinations, median, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.4,
  stem: 'A family checked five suitcases for a flight. Did at least one of the suitcases weigh more than 20 kilograms?',
  approach:
    'The heaviest suitcase weighs at least as much as the mean and at least as much as the median.',
  listCases: () =>
    listCombinations(range(15, 24), 5, { allowRepeats: true }).map((weights) => ({ weights })),
  getAnswer: ({ weights }) => weights[4] > 20,
  describeCase: ({ weights }) => `weights of ${weights.join(', ')}`,
  statements: {
    total: {
      text: 'The five suitcases weighed a total of 102 kilograms.',
      holds: ({ weights }) => sum(weights) === 102,
      reason: 'Five suitcases of 20 kilograms or less would total at most 100.',
    },
    middle: {
      text: 'The median weight of the suitcases was 21 kilograms.',
      holds: ({ weights }) => median(weights) === 21,
      reason: 'The middle suitcase itself weighed 21 kilograms.',
    },
    lightest: {
      text: 'The lightest suitcase weighed 17 kilograms.',
      holds: ({ weights }) => weights[0] === 17 && weights[1] > 17,
      reason: 'The others may be slightly or much heavier.',
    },
    average: {
      text: 'The average (arithmetic mean) weight of the suitcases was 19 kilograms.',
      holds: ({ weights }) => sum(weights) === 95,
      reason: 'A mean below 20 neither requires nor prevents a weight above 20.',
    },
  },
  variants: [
    { pair: ['total', 'lightest'], key: 'A', difficulty: -0.6 },
    { pair: ['middle', 'total'], key: 'D' },
    {
      pair: ['lightest', 'average'],
      key: 'E',
      difficulty: 0.1,
      together: 'The other four average 19.5 kilograms, which settles nothing.',
    },
  ],
};
