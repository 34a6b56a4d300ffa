import { findRoot, formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  variants: [
    { base: 2, start: 2, end: 5, links: [5, 7] },
    { base: 3, start: 2, end: 3, links: [4, 10] },
    { base: 2, start: 3, end: 7, links: [3, 11] },
    { base: 5, start: 3, end: 2, links: [6, 12] },
    { base: 3, start: 3, end: 4, links: [5, 14] },
  ],
  build({ base, start, end, links: [first, second] }) {
    const answer = end / start;
    return {
      stem: `The numbers a, b, and c satisfy \\( ${base ** start}^{a} = ${first} \\), \\( ${first}^{b} = ${second} \\), and \\( ${second}^{c} = ${base ** end} \\). What is the value of abc?`,
      answer,
      format: formatFraction,
      solution: `Substitute each equation into the next. Raising ${base ** start} to the power a, then b, then c multiplies the exponents, so ${base ** start} to the power abc is ${base ** end}. In base ${base}, that says ${start}abc = ${end}, so abc = ${formatFraction(answer)}.`,
      distractors: [
        [
          base ** (end - start),
          `divides ${base ** end} by ${base ** start} instead of comparing their exponents.`,
        ],
        [end, `treats the first base as ${base} instead of ${base ** start}.`],
        [start / end, 'inverts the ratio of the exponents.'],
        [end - start, 'subtracts the exponents instead of dividing.'],
        [start * end, 'multiplies the exponents instead of dividing.'],
      ],
    };
  },
  verify: ({ base, start, end, links: [first, second] }) =>
    findRoot((a) => (base ** start) ** a - first, 0, 9) *
    findRoot((b) => first ** b - second, 0, 9) *
    findRoot((c) => second ** c - base ** end, 0, 9),
};
