import { findOnly, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.2,
  variants: [
    { count: 8, average: 35 },
    { count: 10, average: 47 },
    { count: 6, average: 53 },
    { count: 12, average: 41 },
    { count: 14, average: 61 },
  ],
  build({ count, average }) {
    const answer = average + count - 1;
    return {
      stem: `The houses on one side of a lane are numbered with ${count} consecutive even integers. If the sum of these house numbers is ${count * average}, what is the greatest of them?`,
      answer,
      solution: `In an evenly spaced list the mean is also the center: ${count * average}/${count} = ${average}. The list has ${count - 1} gaps of 2, so it spans ${2 * (count - 1)}, and the greatest number is half of that above the center: ${average} + ${count - 1} = ${answer}.`,
      distractors: [
        [average, 'is the mean, which lies between the two middle numbers.'],
        [average - count + 1, 'is the least of the numbers.'],
        [average + 1, 'is the greater of the two middle numbers.'],
        [average + count / 2, 'steps up from the middle by ones instead of twos.'],
      ],
    };
  },
  verify: ({ count, average }) =>
    findOnly(
      range(2, 200, 2),
      (last) => sum(range(last - 2 * (count - 1), last, 2)) === count * average,
    ),
};
