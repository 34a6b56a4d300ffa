import { countWhere, range } from '@ascentile/content/authoring';

export default {
  difficulty: 2.2,
  variants: [
    { p: 3, q: 4, limit: 120 },
    { p: 3, q: 5, limit: 210 },
    { p: 4, q: 5, limit: 240 },
  ],
  build({ p, q, limit }) {
    const divisor = p * q;
    const blocks = limit / divisor;
    const split = range(p, divisor, p).find((n) => (n + 1) % q === 0);
    return {
      stem: `For how many of the integers n from 1 to ${limit}, inclusive, is the sum of n and the square of n a multiple of ${divisor}?`,
      answer: 4 * blocks,
      solution: `The sum is n(n + 1), and consecutive integers share no factor. So ${p} must divide one of the two and ${q} must divide one of the two: 2 × 2 = 4 ways. Among the first ${divisor} integers these are ${split}, ${divisor - 1 - split}, ${divisor - 1} and ${divisor}. The pattern occurs ${blocks} times, giving ${4 * blocks}.`,
      distractors: [
        [2 * blocks, `requires n or n + 1 to be a multiple of ${divisor} by itself.`],
        [blocks, `counts only the multiples of ${divisor}.`],
        [3 * blocks, `lets ${p} divide n and ${q} divide n + 1, but misses the reverse.`],
        [2 * blocks - 1, `misses the split factors and also leaves out n = ${limit}.`],
      ],
    };
  },
  verify: ({ p, q, limit }) => countWhere(range(1, limit), (n) => (n + n * n) % (p * q) === 0),
};
