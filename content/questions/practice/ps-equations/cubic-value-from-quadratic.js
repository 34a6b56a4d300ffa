import { findRoot, formatTerms } from '@ascentile/content/authoring';

export default {
  difficulty: 1.7,
  variants: [
    { p: 3, q: 1, constant: 7 },
    { p: 2, q: 4, constant: 5 },
    { p: 4, q: 2, constant: 3 },
    { p: 3, q: 5, constant: 4 },
    { p: 5, q: 3, constant: 6 },
  ],
  build({ p, q, constant }) {
    const slope = p * p + q;
    const answer = p * q + constant;
    return {
      stem: `If r is a solution of x² − ${p}x − ${q} = 0, what is the value of r³ − ${slope}r + ${constant}?`,
      answer,
      solution: `The solutions are irrational, so lower the power instead of solving. From r² = ${p}r + ${q}, r³ = ${formatTerms([p, 'r²'], [q, 'r'])}. Substituting for r² again gives r³ = ${slope}r + ${p * q}. So r³ − ${slope}r = ${p * q}, and adding ${constant} gives ${answer}.`,
      distractors: [
        [constant - p * q, `uses r² = ${p}r − ${q} for the constant term.`],
        [constant, `assumes that r³ − ${slope}r is zero.`],
        [p * q, `forgets to add ${constant}.`],
        [q + constant, `does not multiply the ${q} by ${p} in the second substitution.`],
        [0, 'assumes that a solution of the quadratic also makes the cubic zero.'],
      ],
    };
  },
  verify({ p, q, constant }) {
    const r = findRoot((x) => x * x - p * x - q, 0, 50);
    return r ** 3 - (p * p + q) * r + constant;
  },
};
