import { countWhere, range } from '@ascentile/content/authoring';

export default {
  difficulty: 2,
  variants: [
    { a: 4, b: 5 },
    { a: 7, b: 5 },
    { a: 2, b: 13 },
  ],
  build({ a, b }) {
    const low = (2 * b - a) / 3;
    const high = 2 * b + a;
    return {
      stem: `On the number line, the distance between the integer n and −${a} is more than twice the distance between n and ${b}. How many values of n are possible?`,
      answer: high - low - 1,
      solution: `Find where |n + ${a}| = 2|n − ${b}|. Between the two points, n + ${a} = 2(${b} − n) gives ${low}. Beyond ${b}, n + ${a} = 2(n − ${b}) gives ${high}. The inequality holds at n = ${b}, so it holds for ${low} < n < ${high}: ${high - low - 1} integers.`,
      distractors: [
        [high - low + 1, 'includes both endpoints, where the distance is exactly double.'],
        [high - low, 'subtracts the endpoints, which counts one of them.'],
        [b - low, `looks no farther right than ${b}.`],
        [high - b - 1, `counts only the integers greater than ${b}.`],
        [high - low - 2, `leaves out n = ${b}, though a distance of 0 qualifies.`],
        [2 * (b - low) - 1, `assumes that the solutions are symmetric about ${b}.`],
      ],
    };
  },
  verify: ({ a, b }) => countWhere(range(-100, 100), (n) => Math.abs(n + a) > 2 * Math.abs(n - b)),
};
