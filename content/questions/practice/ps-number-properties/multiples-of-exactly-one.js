import { countWhere, lcm, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  variants: [
    { total: 360, a: 4, b: 6 },
    { total: 540, a: 6, b: 9 },
    { total: 600, a: 6, b: 10 },
    { total: 480, a: 8, b: 12 },
    { total: 900, a: 10, b: 15 },
  ],
  build({ total, a, b }) {
    const first = total / a;
    const second = total / b;
    const both = total / lcm(a, b);
    const answer = first + second - 2 * both;
    return {
      stem: `The ${total} parts in a production run are numbered from 1 to ${total}. A part is weighed if its number is divisible by ${a} and is measured if its number is divisible by ${b}. How many of the parts undergo exactly one of these two checks?`,
      answer,
      solution: `There are ${first} multiples of ${a} and ${second} multiples of ${b}. The parts that get both checks are the ${both} multiples of ${lcm(a, b)}, the least common multiple. Remove them from each group: ${first - both} + ${second - both} = ${answer}.`,
      distractors: [
        [first + second - both, 'counts the parts that undergo at least one check.'],
        [first + second, 'never removes the parts that get both checks.'],
        [
          first + second - (2 * total) / (a * b),
          `takes the overlap to be the multiples of ${a * b}.`,
        ],
        [
          first + second - total / (a * b),
          `uses multiples of ${a * b} for the overlap and removes them only once.`,
        ],
        [total - first - second + both, 'counts the parts that undergo neither check.'],
      ],
    };
  },
  verify: ({ total, a, b }) =>
    countWhere(range(1, total), (part) => (part % a === 0) !== (part % b === 0)),
};
