import { formatFraction, isWhole, lcm, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  variants: [
    { cork: [3, 8], slate: [5, 12] },
    { cork: [3, 4], slate: [9, 10] },
    { cork: [4, 9], slate: [5, 6] },
  ],
  build({ cork: [a, b], slate: [c, d] }) {
    const denominator = lcm(b, d);
    const cork = (a * denominator) / b;
    const slate = (c * denominator) / d;
    const units = lcm(cork, slate);
    return {
      stem: `Cork tiles are ${a}/${b} inch thick, and slate tiles are ${c}/${d} inch thick. A stack of the cork tiles is exactly as tall as a stack of the slate tiles. What is the least possible height, in inches, of each stack?`,
      answer: units / denominator,
      format: formatFraction,
      solution: `Measure in units of 1/${denominator} inch, so that the tiles are ${cork} and ${slate} units thick. The least common multiple of these is ${units} units, which is ${formatFraction(units / denominator)} inches.`,
      distractors: [
        [lcm(a, c), 'assumes that the height must be a whole number of inches.'],
        [denominator, 'is the common denominator, not a height.'],
        [units, 'leaves the height in fractional units instead of inches.'],
        [units / cork, 'is the number of cork tiles.'],
        [(a * c) / (b * d), 'multiplies the thicknesses, which gives less than one tile.'],
        [units / slate, 'is the number of slate tiles.'],
      ],
    };
  },
  verify: ({ cork: [a, b], slate: [c, d] }) =>
    range(1, 100)
      .map((count) => (count * a) / b)
      .find((height) => isWhole((height * d) / c)),
};
