import { findRoot, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { firstRadius: 4, secondRadius: 6, depth: 18 },
    { firstRadius: 3, secondRadius: 6, depth: 20 },
    { firstRadius: 6, secondRadius: 8, depth: 48 },
    { firstRadius: 4, secondRadius: 10, depth: 50 },
    { firstRadius: 6, secondRadius: 9, depth: 27 },
  ],
  build({ firstRadius, secondRadius, depth }) {
    const ratio = firstRadius / secondRadius;
    return {
      stem: `A cylindrical jar with an inside radius of ${firstRadius} centimeters holds water to a depth of ${depth} centimeters. All of the water is poured into an empty cylindrical pot with an inside diameter of ${2 * secondRadius} centimeters, and none spills. If both stand upright, how many centimeters deep is the water in the pot?`,
      answer: depth * ratio ** 2,
      solution: `The volume is unchanged: π × ${firstRadius}² × ${depth} = ${formatNumber(firstRadius ** 2 * depth)}π. The pot's radius is ${secondRadius}, so its base has area ${secondRadius ** 2}π. Depth is volume divided by base area, which is ${formatNumber(depth * ratio ** 2)} centimeters.`,
      distractors: [
        [depth * ratio, 'scales the depth by the ratio of the radii without squaring it.'],
        [(depth * ratio ** 2) / 4, "uses the pot's diameter as its radius."],
        [(depth * ratio) / 2, 'compares a radius with a diameter and does not square.'],
        [depth * (1 - ratio ** 2), 'is the decrease in depth, not the new depth.'],
        [depth / ratio, 'makes the water deeper in the wider container.'],
      ],
    };
  },
  verify: ({ firstRadius, secondRadius, depth }) =>
    findRoot(
      (height) => Math.PI * secondRadius ** 2 * height - Math.PI * firstRadius ** 2 * depth,
      0,
      100,
    ),
};
