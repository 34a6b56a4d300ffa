import { range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.4,
  variants: [
    { first: 21, last: 80 },
    { first: 31, last: 100 },
    { first: 41, last: 90 },
  ],
  build({ first, last }) {
    const count = last - first + 1;
    return {
      stem: `The houses on a street are numbered with the integers from ${first} to ${last}, inclusive. The sum of the even house numbers is how much greater than the sum of the odd house numbers?`,
      answer: count / 2,
      solution: `Neither sum is needed. Pair ${first} with ${first + 1}, ${first + 2} with ${first + 3}, and so on. The ${count} numbers form ${count / 2} pairs, and in each pair the even number is greater by 1.`,
      distractors: [
        [count, 'counts a difference of 1 for each house instead of each pair.'],
        [last / 2, 'starts the numbering at 1.'],
        [last - first, 'compares only the last number with the first.'],
        [
          first + last,
          'adds the first and last numbers, which is only a step toward the total of all the numbers.',
        ],
        [1, 'is the difference within a single pair.'],
      ],
    };
  },
  verify: ({ first, last }) => sum(range(first, last).map((n) => (n % 2 ? -n : n))),
};
