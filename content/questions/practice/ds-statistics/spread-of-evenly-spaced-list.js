import { formatNumber, listCases, range, standardDeviation } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  stem: 'The weights in a calibration set, listed from lightest to heaviest, increase by the same number of grams at each step. If the set has 7 weights, what is their standard deviation, in grams?',
  approach:
    'Standard deviation depends on the gaps, not on where the list starts. With 7 evenly spaced values, you need only the step.',
  listCases: () => listCases({ first: range(1, 60), step: range(1, 20) }),
  getAnswer: ({ first, step }) => standardDeviation(range(first, first + 6 * step, step)),
  describeCase: ({ first, step }) =>
    `a lightest weight of ${formatNumber(first)} with a step of ${formatNumber(step)}`,
  statements: {
    spread: {
      text: 'The range of the weights is 30 grams.',
      holds: ({ step }) => 6 * step === 30,
      reason: 'Six steps make 30, so the step is 5 and every distance from the mean is known.',
    },
    aboveMedian: {
      text: 'The heaviest weight is 15 grams more than the median weight.',
      holds: ({ step }) => 3 * step === 15,
      reason: 'Three steps make 15, so the step is 5.',
    },
    mean: {
      text: 'The average (arithmetic mean) of the weights is 25 grams.',
      holds: ({ first, step }) => first + 3 * step === 25,
      reason: 'This gives the middle weight but not the step.',
    },
    lightest: {
      text: 'The lightest weight is 10 grams.',
      holds: ({ first }) => first === 10,
      reason: 'The step is unknown.',
    },
    ends: {
      text: 'The lightest and heaviest weights add to 50 grams.',
      holds: ({ first, step }) => 2 * first + 6 * step === 50,
      reason: 'This gives the middle weight but not the step.',
    },
  },
  variants: [
    {
      pair: ['spread', 'mean'],
      key: 'A',
      trap: 'The formula uses the mean, but only distances from the mean matter.',
    },
    { pair: ['lightest', 'aboveMedian'], key: 'B' },
    {
      pair: ['mean', 'lightest'],
      key: 'C',
      difficulty: 0.5,
      together: 'Three steps take 10 to 25, so the step is 5.',
    },
    { pair: ['aboveMedian', 'spread'], key: 'D', difficulty: 1 },
    {
      pair: ['ends', 'mean'],
      key: 'E',
      difficulty: 1,
      together: 'Both give only the middle weight.',
    },
  ],
};
