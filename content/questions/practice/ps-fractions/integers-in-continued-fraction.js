import { findOnly, isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  variants: [
    { top: 47, bottom: 21 },
    { top: 53, bottom: 16 },
    { top: 67, bottom: 15 },
    { top: 44, bottom: 19 },
    { top: 57, bottom: 11 },
  ],
  build({ top, bottom }) {
    const a = Math.floor(top / bottom);
    const c = top % bottom;
    const b = (bottom - 1) / c;
    const answer = a * b * c;
    return {
      stem: `\\( a + \\dfrac{1}{b + \\dfrac{1}{c}} = \\dfrac{${top}}{${bottom}} \\)\n\nIn the equation above, a, b, and c are positive integers. What is the product abc?`,
      answer,
      solution: `The fraction added to a is less than 1, so a is the whole part of ${top}/${bottom}, namely ${a}, and ${c}/${bottom} is left. Invert it: b + 1/c = ${bottom}/${c} = ${b} + 1/${c}. So b = ${b}, c = ${c}, and abc = ${answer}.`,
      distractors: [
        [a + b + c, 'is the sum of the three integers.'],
        [a * (b + 1) * c, `rounds ${bottom}/${c} up to get b.`],
        [a * b, `takes c to be the remainder, 1, when ${bottom} is divided by ${c}.`],
        [b * c, 'leaves out a.'],
        [a * c, `multiplies the quotient and remainder of ${top} ÷ ${bottom} and stops there.`],
        [a * c * bottom, `reads b and c directly from ${c}/${bottom}.`],
      ],
    };
  },
  verify({ top, bottom }) {
    const values = range(1, 12);
    const match = findOnly(listCases({ a: values, b: values, c: values }), ({ a, b, c }) =>
      isClose(a + 1 / (b + 1 / c), top / bottom),
    );
    return match.a * match.b * match.c;
  },
};
