import { range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.7,
  variants: [
    { count: 7, average: 20, minimum: 8 },
    { count: 9, average: 15, minimum: 5 },
    { count: 5, average: 24, minimum: 6 },
    { count: 11, average: 16, minimum: 4 },
    { count: 7, average: 30, minimum: 10 },
  ],
  build({ count, average, minimum }) {
    const below = (count - 1) / 2;
    const total = count * average;
    const rest = total - below * minimum;
    return {
      stem: `A charity's ${count} branches have an average (arithmetic mean) of ${average} volunteers each, and every branch has at least ${minimum}. If branches may have equal numbers, what is the greatest possible median number of volunteers per branch?`,
      answer: rest / (below + 1),
      solution: `The total is ${total}. Give the ${below} branches below the median only ${minimum} each, which leaves ${rest}. The median cannot exceed any branch above it, so share that amount equally among the top ${below + 1}: ${rest}/${below + 1} = ${rest / (below + 1)}.`,
      distractors: [
        [average, 'assumes that the median cannot exceed the mean.'],
        [Math.floor(total / (below + 1)), 'gives the smallest branches no volunteers at all.'],
        [
          Math.floor(rest / below),
          `shares the remainder among ${below} branches, leaving out the median branch.`,
        ],
        [total - (count - 1) * minimum, 'is the greatest possible size of a single branch.'],
        [
          Math.floor(rest / (below + 1) - below / 2),
          `makes the top ${below + 1} branches all different in size.`,
        ],
      ],
    };
  },
  verify: ({ count, average, minimum }) =>
    range(minimum, 200).findLast(
      (middle) =>
        sum(range(1, count).map((rank) => (rank < count / 2 ? minimum : middle))) <=
        count * average,
    ),
};
