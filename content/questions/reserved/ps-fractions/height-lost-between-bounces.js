import { formatFraction, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { height: 108, share: 2 / 3 },
    { height: 128, share: 3 / 4 },
    { height: 250, share: 3 / 5 },
  ],
  build({ height, share }) {
    const [first, second, third] = [1, 2, 3].map((bounce) => Math.round(height * share ** bounce));
    return {
      stem: `A ball is dropped from a height of ${height} centimeters. After each bounce it rises to ${formatFraction(share)} of the height from which it last fell. How many centimeters higher does it rise after the first bounce than after the third?`,
      answer: first - third,
      solution: `Multiply by ${formatFraction(share)} once for each bounce. The ball rises to ${first}, then ${second}, then ${third} centimeters, and ${first} − ${third} = ${first - third}.`,
      distractors: [
        [third, 'is the height after the third bounce.'],
        [height - third, 'compares the third bounce with the original drop.'],
        [height - second, 'counts the original drop as the first bounce.'],
        [first, 'is the height after the first bounce.'],
        [first - second, 'compares the first bounce with the second.'],
      ],
    };
  },
  verify: ({ height, share }) =>
    sum([1, 2].map((bounce) => height * share ** bounce * (1 - share))),
};
