import { findRoot, formatRatio, lcm, mean } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { first: [2, 1], second: [1, 3], multiple: 2 },
    { first: [3, 1], second: [1, 2], multiple: 3 },
    { first: [4, 1], second: [1, 2], multiple: 2 },
    { first: [5, 1], second: [3, 5], multiple: 2 },
    { first: [3, 2], second: [3, 1], multiple: 4 },
  ],
  build({ first: [a, b], second: [c, d], multiple }) {
    const mass = lcm(a + b, c + d);
    const firstCopper = (mass * a) / (a + b);
    const secondCopper = (mass * c) / (c + d);
    const copper = firstCopper + multiple * secondCopper;
    const total = mass * (1 + multiple);
    const tin = total - copper;
    const swappedCopper = multiple * firstCopper + secondCopper;
    return {
      stem: `Two bars consist only of copper and tin. The ratio of copper to tin, by weight, is ${a} : ${b} in the first bar and ${c} : ${d} in the second, and the second bar weighs ${multiple} times as much as the first. If the bars are melted together, what will be the ratio of copper to tin?`,
      answer: copper / tin,
      format: formatRatio,
      solution: `Choose weights that both ratios divide evenly: ${mass} for the first bar and ${mass * multiple} for the second. They contain ${firstCopper} and ${multiple * secondCopper} of copper, or ${copper} of the total ${total}. The other ${tin} is tin, so the ratio is ${formatRatio(copper, tin)}.`,
      distractors: [
        [
          (a + multiple * c) / (b + multiple * d),
          'weights the ratio terms, although a part is a different share of each bar.',
        ],
        [(a + c) / (b + d), 'adds the ratios term by term.'],
        [
          (firstCopper + secondCopper) / (2 * mass - firstCopper - secondCopper),
          'treats the bars as equal in weight.',
        ],
        [copper / total, 'compares the copper with the whole, not with the tin.'],
        [swappedCopper / (total - swappedCopper), 'makes the first bar the heavier one.'],
        [tin / copper, 'is the ratio of tin to copper.'],
      ],
    };
  },
  verify: ({ first: [a, b], second: [c, d], multiple }) =>
    findRoot(
      (ratio) => ratio / (ratio + 1) - mean([a / (a + b), ...Array(multiple).fill(c / (c + d))]),
      0,
      100,
    ),
};
