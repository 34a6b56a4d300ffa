import { formatTerms, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.9,
  variants: [
    { average: 30, middle: 30, factor: 4 },
    { average: 48, middle: 50, factor: 2 },
    { average: 31, middle: 25, factor: 3 },
    { average: 53, middle: 45, factor: 3 },
    { average: 22, middle: 25, factor: 4 },
  ],
  build({ average, middle, factor }) {
    const total = 5 * average;
    const least = (total - 2 * middle) / (factor + 2);
    const lowestLeast = (total - 2 * middle) / (2 * factor + 1);
    return {
      stem: `Five sacks of grain have an average (arithmetic mean) weight of ${average} kilograms and a median weight of ${middle} kilograms. The heaviest weighs ${factor} times as much as the lightest, and sacks may have equal weights. What is the greatest possible range of the five weights, in kilograms?`,
      answer: (factor - 1) * least,
      solution: `With a lightest weight x, the range is ${formatTerms([factor - 1, 'x'])}, so make x as great as possible. The total is fixed at ${total}, so the second and fourth sacks should be as light as allowed: x, x, ${middle}, ${middle}, ${factor}x. Then ${factor + 2}x = ${total - 2 * middle}, x = ${least}, and the range is ${(factor - 1) * least}.`,
      distractors: [
        [
          (factor - 1) * lowestLeast,
          'makes the second and fourth sacks as heavy as possible, which gives the least range.',
        ],
        [factor * least, 'is the greatest possible weight, not the range.'],
        [
          ((factor - 1) * (total - 3 * middle)) / (factor + 1),
          'sets all three middle weights equal to the median.',
        ],
        [factor * least - middle, 'measures from the median instead of from the lightest sack.'],
        [least, 'is the weight of the lightest sack.'],
      ],
    };
  },
  verify({ average, middle, factor }) {
    const feasible = range(1, middle, 0.25).filter((lightest) =>
      range(lightest, middle, 0.25).some((second) => {
        const fourth = 5 * average - lightest - second - middle - factor * lightest;
        return fourth >= middle && fourth <= factor * lightest;
      }),
    );
    return Math.max(...feasible.map((lightest) => factor * lightest - lightest));
  },
};
