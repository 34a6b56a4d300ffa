import { formatNumber, isClose, mean, median, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 2.2,
  variants: [
    { values: [4, 9, 11, 14] },
    { values: [3, 8, 12, 13] },
    { values: [6, 10, 15, 17] },
    { values: [2, 7, 11, 16] },
    { values: [5, 12, 16, 19] },
  ],
  build({ values }) {
    const total = sum(values);
    const low = 5 * values[1] - total;
    const middle = total / 4;
    const high = 5 * values[2] - total;
    return {
      stem: `The average (arithmetic mean) of the five numbers ${values.join(', ')}, and x is equal to their median. What is the sum of all the possible values of x?`,
      answer: low + middle + high,
      solution: `The mean is (${total} + x)/5, and the median depends on where x falls. If x ≤ ${values[1]}, the median is ${values[1]} and x = ${formatNumber(low)}. If x is between ${values[1]} and ${values[2]}, the median is x and x = ${middle}. If x ≥ ${values[2]}, the median is ${values[2]} and x = ${high}. Each value fits its case, and the sum is ${low + middle + high}.`,
      distractors: [
        [low + high, 'misses the case in which x is itself the median.'],
        [middle + high, `misses the case in which x is below ${values[1]}.`],
        [low + middle, `misses the case in which x is above ${values[2]}.`],
        [middle, 'considers only the case in which x is the median.'],
      ],
    };
  },
  verify: ({ values }) =>
    sum(range(-40, 80, 0.25).filter((x) => isClose(mean([...values, x]), median([...values, x])))),
};
