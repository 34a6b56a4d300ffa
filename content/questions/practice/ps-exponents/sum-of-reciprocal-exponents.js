import { findRoot, formatPower } from '@ascentile/content/authoring';

export default {
  difficulty: 2.2,
  variants: [
    { a: 4, b: 9, total: 2 },
    { a: 8, b: 27, total: 3 },
    { a: 5, b: 20, total: 2 },
    { a: 2, b: 32, total: 3 },
    { a: 3, b: 48, total: 2 },
  ],
  build({ a, b, total }) {
    const product = a * b;
    const answer = Math.round(product ** (1 / total));
    return {
      stem: `The positive numbers x, y, and k satisfy \\( ${a}^{x} = ${b}^{y} = k \\). If the sum of the reciprocals of x and y is ${total}, what is the value of k?`,
      answer,
      solution: `Solve for the bases: \\( ${a} = k^{1/x} \\) and \\( ${b} = k^{1/y} \\). Multiplying these equations adds the exponents, and the exponents total ${total}. So ${formatPower('k', total)} = ${a} × ${b} = ${product}, and k = ${answer}.`,
      distractors: [
        [product, `is ${formatPower('k', total)}, not k.`],
        [a + b, 'adds the bases, but adding exponents corresponds to multiplying.'],
        [product * total, `multiplies ${product} by ${total} instead of taking a root.`],
        [b, 'takes y = 1, for which the reciprocals have the wrong sum.'],
        [a, 'takes x = 1, for which the reciprocals have the wrong sum.'],
      ],
    };
  },
  verify: ({ a, b, total }) =>
    findRoot((k) => Math.log(a) / Math.log(k) + Math.log(b) / Math.log(k) - total, 1.1, 500),
};
