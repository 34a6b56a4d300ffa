import { formatNumber, listPermutations, median } from '@ascentile/content/authoring';

export default {
  difficulty: -1.7,
  variants: [
    { values: [3, -6, 11, -2, 8, 5] },
    { values: [-4, 9, -8, 2, 14, 6] },
    { values: [7, -3, -9, 12, 1, 4] },
    { values: [-1, 13, 5, -7, 10, 2] },
    { values: [6, -5, 16, -2, 9, 12] },
  ],
  build({ values }) {
    const sorted = values.toSorted((a, b) => a - b);
    const low = sorted[0];
    const high = sorted[5];
    return {
      stem: `At dawn on six consecutive days, the temperatures at a mountain station, in degrees Celsius, were ${values.slice(0, 5).map(formatNumber).join(', ')}, and ${values[5]}. What was the range of these temperatures, in degrees Celsius?`,
      answer: high - low,
      solution: `The range is the greatest value minus the least. The greatest is ${high} and the least is ${formatNumber(low)}. Subtracting a negative number adds, so the range is ${high} + ${-low} = ${high - low}.`,
      distractors: [
        [high + low, `subtracts ${-low} instead of ${formatNumber(low)}.`],
        [
          high - sorted[1],
          `takes ${formatNumber(sorted[1])} to be lower than ${formatNumber(low)}.`,
        ],
        [high, 'is the highest temperature alone.'],
        [
          Math.abs(values[5] - values[0]),
          'compares the first and last days instead of the extremes.',
        ],
        [median(values), 'is the median, not the range.'],
      ],
    };
  },
  verify: ({ values }) =>
    Math.max(...listPermutations(values, 2).map(([first, second]) => first - second)),
};
