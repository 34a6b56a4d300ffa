import { formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  variants: [
    { a: 7, b: 2 },
    { a: 9, b: 3 },
    { a: 6, b: 4 },
    { a: 8, b: 5 },
    { a: 4, b: 3 },
  ],
  build({ a, b }) {
    const answer = a / 100 + b / 10;
    const square = formatNumber((a * a) / 1e4);
    const cube = formatNumber(b ** 3 / 1e3);
    return {
      stem: `If r is the positive square root of ${square} and s is the cube root of ${cube}, what is the value of r + s?`,
      answer,
      solution: `A square root has half as many decimal places as its square, and a cube root has a third as many as its cube. So ${square}, with four places, gives r = ${a / 100}, and ${cube}, with three, gives s = ${b / 10}. The sum is ${formatNumber(answer)}.`,
      distractors: [
        [(a + b) / 10, `takes r to be ${a / 10}, whose square has only two decimal places.`],
        [(a + b) / 100, `takes s to be ${b / 100}, whose cube has six decimal places.`],
        [
          a / 1000 + b / 10,
          `takes r to be ${a / 1000}, keeping both zeros after the decimal point.`,
        ],
        [
          a / 10 + b / 100,
          'gives the square root one decimal place and the cube root two, the reverse of what they need.',
        ],
        [a / 1e4 + b / 1e3, 'takes the roots of the digits but keeps all the decimal places.'],
      ],
    };
  },
  verify: ({ a, b }) => Math.sqrt((a * a) / 1e4) + Math.cbrt(b ** 3 / 1e3),
};
