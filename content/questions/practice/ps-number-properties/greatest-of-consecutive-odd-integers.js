import { findOnly, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { count: 6, total: 288 },
    { count: 8, total: 512 },
    { count: 6, total: 444 },
    { count: 10, total: 860 },
    { count: 8, total: 336 },
  ],
  build({ count, total }) {
    const middle = total / count;
    const answer = middle + count - 1;
    return {
      stem: `The ${count} houses on one side of a lane are numbered with consecutive odd integers. If the sum of the ${count} house numbers is ${total}, what is the greatest of the house numbers?`,
      answer,
      solution: `Evenly spaced numbers are centered on their mean, here ${total}/${count} = ${middle}. So the two middle houses are ${middle - 1} and ${middle + 1}, and the upper half of the lane is ${range(middle + 1, answer, 2).join(', ')}.`,
      distractors: [
        [middle - count + 1, 'is the least of the numbers.'],
        [middle, 'is the mean, which falls between two house numbers.'],
        [middle + 1, 'is the greater of the two middle numbers.'],
        [middle + count / 2, 'steps up from the mean by 1 for each house instead of by 2.'],
      ],
    };
  },
  verify: ({ count, total }) =>
    findOnly(range(1, 301, 2), (last) => sum(range(last - 2 * (count - 1), last, 2)) === total),
};
