import { formatRatio, lcm, listSequences, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  variants: [
    { counts: [2, 3, 4] },
    { counts: [3, 4, 6] },
    { counts: [4, 5, 10] },
    { counts: [2, 5, 6] },
    { counts: [6, 8, 9] },
  ],
  build({ counts: [a, b, c] }) {
    const mass = lcm(lcm(a, b), c);
    const answer = formatRatio(mass / a, mass / b, mass / c);
    return {
      stem: `On a balance, ${a} identical cubes weigh the same as ${b} identical cones, which weigh the same as ${c} identical spheres. What is the ratio of the weight of one cube to that of one cone to that of one sphere?`,
      answer,
      solution: `Let each of the three equal groups weigh ${mass}, the least common multiple of ${a}, ${b} and ${c}. Then a cube weighs ${mass / a}, a cone ${mass / b} and a sphere ${mass / c}. The fewer objects it takes, the heavier each one is.`,
      distractors: [
        [formatRatio(a, b, c), 'is the ratio of the numbers of objects, not of their weights.'],
        [
          formatRatio(c, b, a),
          'reverses the counts, which inverts a ratio of two terms but not one of three.',
        ],
        [formatRatio(mass / c, mass / b, mass / a), 'lists the weights from sphere to cube.'],
        [
          formatRatio(b + c, a + c, a + b),
          'adds the other two counts for each object instead of multiplying them.',
        ],
        [formatRatio(mass / a, mass / c, mass / b), 'exchanges the cone and the sphere.'],
      ],
    };
  },
  verify: ({ counts: [a, b, c] }) =>
    listSequences(range(1, 15), 3)
      .find(([cube, cone, sphere]) => a * cube === b * cone && b * cone === c * sphere)
      .join(' : '),
};
