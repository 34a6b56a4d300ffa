import { mean, median, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -1.3,
  variants: [
    { values: [14, 3, 32, 9, 7] },
    { values: [21, 6, 4, 39, 10] },
    { values: [8, 45, 19, 5, 13] },
    { values: [12, 30, 2, 41, 15] },
    { values: [11, 52, 24, 6, 17] },
  ],
  build({ values }) {
    const sorted = values.toSorted((a, b) => a - b);
    const average = sum(values) / 5;
    const middle = sorted[2];
    return {
      stem: `On five mornings, a commuter train was late by ${values.slice(0, 4).join(', ')}, and ${values[4]} minutes. The average (arithmetic mean) of these delays is how many minutes greater than their median?`,
      answer: average - middle,
      solution: `The delays total ${sum(values)}, so the mean is ${sum(values)}/5 = ${average}. For the median, put them in order first: ${sorted.join(', ')}. The middle value is ${middle}, and the difference is ${average} − ${middle} = ${average - middle}.`,
      distractors: [
        [Math.abs(average - values[2]), 'compares the mean with the middle of the unsorted list.'],
        [middle, 'is the median itself.'],
        [average, 'is the mean itself.'],
        [
          (sorted[0] + sorted[4]) / 2 - middle,
          'averages only the least and greatest delays to get the mean.',
        ],
        [sorted[4] - sorted[0], 'is the range of the delays.'],
      ],
    };
  },
  verify: ({ values }) => mean(values.map((value) => value - median(values))),
};
