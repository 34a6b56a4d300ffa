import {
  formatNumber,
  listCombinations,
  range,
  standardDeviation,
  sum,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  stem: 'A weather station recorded the noon temperature, in degrees Celsius, on each of 5 days. What was the range of the 5 temperatures?',
  approach:
    'The range is the highest value minus the lowest. It is 0 exactly when all the values are equal.',
  listCases: () =>
    listCombinations(range(8, 20), 5, { allowRepeats: true }).map((readings) => ({ readings })),
  getAnswer: ({ readings }) => readings[4] - readings[0],
  describeCase: ({ readings }) => `readings of ${readings.map(formatNumber).join(', ')}`,
  statements: {
    meanIsTop: {
      text: 'None of the temperatures was greater than their average (arithmetic mean).',
      holds: ({ readings }) => 5 * readings[4] <= sum(readings),
      reason:
        'A value below the mean would need another above it, so all are equal and the range is 0.',
    },
    deviation: {
      text: 'The standard deviation of the temperatures was 0.',
      holds: ({ readings }) => standardDeviation(readings) === 0,
      reason: 'No value differs from the mean, so the range is 0.',
    },
    mean: {
      text: 'The average (arithmetic mean) of the temperatures was 14.',
      holds: ({ readings }) => sum(readings) === 70,
      reason: 'A mean alone says nothing about spread.',
    },
    lowest: {
      text: 'The lowest temperature was 14.',
      holds: ({ readings }) => readings[0] === 14,
      reason: 'The highest is unknown.',
    },
    median: {
      text: 'The median temperature was 14.',
      holds: ({ readings }) => readings[2] === 14,
      reason: 'A median says nothing about the extremes.',
    },
  },
  variants: [
    { pair: ['meanIsTop', 'median'], key: 'A', difficulty: 1.3 },
    { pair: ['lowest', 'deviation'], key: 'B', difficulty: 0.2 },
    {
      pair: ['mean', 'lowest'],
      key: 'C',
      together: 'Five values of at least 14 can average 14 only if all are 14. The range is 0.',
    },
    { pair: ['deviation', 'meanIsTop'], key: 'D', difficulty: 1.3 },
    {
      pair: ['lowest', 'median'],
      key: 'E',
      difficulty: 0.6,
      together: 'The lowest three are 14, but the top two are free.',
    },
  ],
};
