import { gcd, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.8,
  variants: [
    { a: 2, b: 7, c: 3, d: 2 },
    { a: 3, b: 8, c: 4, d: 3 },
    { a: 2, b: 9, c: 5, d: 4 },
    { a: 3, b: 7, c: 5, d: 2 },
    { a: 4, b: 5, c: 7, d: 4 },
  ],
  build({ a, b, c, d }) {
    const answer = b * c - a * d;
    const example = range(1, answer).find((n) => (a * n + b) % answer === 0);
    return {
      stem: `If n is a positive integer, what is the greatest possible value of the greatest common divisor of ${a}n + ${b} and ${c}n + ${d}?`,
      answer,
      solution: `A common divisor also divides any combination of the two numbers, so eliminate n: ${c}(${a}n + ${b}) − ${a}(${c}n + ${d}) = ${answer}. The divisor is therefore at most ${answer}. It is reached at n = ${example}, where the numbers are ${a * example + b} and ${c * example + d}.`,
      distractors: [
        [1, 'generalizes from the first few values of n.'],
        [b - d, 'subtracts the constants without first matching the n terms.'],
        [a * c, 'is the matched coefficient of n, which cancels.'],
        [b * c + a * d, 'adds the scaled constants instead of subtracting them.'],
        [b * c, 'is one scaled constant, before the other is subtracted.'],
      ],
    };
  },
  verify: ({ a, b, c, d }) => Math.max(...range(1, 500).map((n) => gcd(a * n + b, c * n + d))),
};
