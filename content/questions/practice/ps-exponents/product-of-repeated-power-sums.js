import { formatPower } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  variants: [
    { a: 7, b: 5 },
    { a: 9, b: 4 },
    { a: 5, b: 6 },
    { a: 11, b: 3 },
    { a: 6, b: 8 },
  ],
  build({ a, b }) {
    const answer = a + 2 * b + 3;
    const two = formatPower(2, a);
    const four = formatPower(4, b);
    return {
      stem: `If p = ${two} + ${two} and q = ${four} + ${four} + ${four} + ${four}, and if the product pq is equal to 2ⁿ, what is the value of n?`,
      answer,
      solution: `Adding equal terms is multiplying. So p = 2 × ${two} = ${formatPower(2, a + 1)}, and q = 4 × ${four} = ${formatPower(4, b + 1)} = ${formatPower(2, 2 * b + 2)}. Multiplying adds the exponents: n = ${a + 1} + ${2 * b + 2} = ${answer}.`,
      distractors: [
        [2 * a + 8 * b, 'adds the exponents within each sum, as if its terms were multiplied.'],
        [a + b + 2, `does not convert ${formatPower(4, b + 1)} to base 2.`],
        [(a + 1) * (2 * b + 2), 'multiplies the exponents of p and q instead of adding them.'],
        [a + 2 * b, 'uses only one term from each sum.'],
        [a + 2 * b + 2, 'counts the four equal terms of q as one doubling instead of two.'],
        [2 * a + 4 * b, 'adds all six exponents as they stand.'],
      ],
    };
  },
  verify: ({ a, b }) => Math.log2((2 ** a + 2 ** a) * (4 ** b + 4 ** b + 4 ** b + 4 ** b)),
};
