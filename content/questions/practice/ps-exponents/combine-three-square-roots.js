import { formatRadical } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  variants: [
    { radicand: 2, a: 5, b: 4, c: 3 },
    { radicand: 3, a: 5, b: 4, c: 2 },
    { radicand: 5, a: 4, b: 3, c: 2 },
    { radicand: 2, a: 7, b: 6, c: 4 },
    { radicand: 3, a: 6, b: 3, c: 2 },
  ],
  build({ radicand, a, b, c }) {
    const root = Math.sqrt(radicand);
    const answer = (a + b - c) * root;
    return {
      stem: `A point on the number line starts at 0, moves √${a * a * radicand} units to the right, then √${b * b * radicand} units farther to the right, and finally √${c * c * radicand} units to the left. At what number does the point stop?`,
      answer,
      format: formatRadical,
      solution: `Roots can be combined only when they have the same number under the radical. Take the largest perfect square out of each: the moves are ${a}√${radicand}, ${b}√${radicand} and ${c}√${radicand}. The result is (${a} + ${b} − ${c})√${radicand} = ${formatRadical(answer)}.`,
      distractors: [
        [
          Math.sqrt(a * a + b * b - c * c) * root,
          'combines the numbers under the radicals and then takes one root.',
        ],
        [(a + b + c) * root, 'adds the last move instead of subtracting it.'],
        [
          (a * a + b * b - c * c) * root,
          'moves each perfect square outside without taking its root.',
        ],
        [(a + b - c) * radicand, `drops the radical from √${radicand}.`],
        [(a + b) * root, 'omits the move to the left.'],
      ],
    };
  },
  verify: ({ radicand, a, b, c }) =>
    Math.sqrt(a * a * radicand) + Math.sqrt(b * b * radicand) - Math.sqrt(c * c * radicand),
};
