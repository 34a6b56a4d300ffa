import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: 1.9,
  variants: [
    { base: 2, total: 4 },
    { base: 3, total: 5 },
    { base: 2, total: 6 },
    { base: 5, total: 3 },
    { base: 3, total: 7 },
  ],
  build({ base, total }) {
    const answer = total ** 3 - 3 * total;
    return {
      stem: `If x is a number such that \\( ${base}^{x} + ${base}^{-x} = ${total} \\), what is the value of \\( ${base ** 3}^{x} + ${base ** 3}^{-x} \\)?`,
      answer,
      solution: `Let t = ${base}ˣ, so that t + 1/t = ${total} and the question asks for t³ + 1/t³. Cubing gives (t + 1/t)³ = t³ + 1/t³ + 3(t + 1/t). So the value is ${total ** 3} − 3 × ${total} = ${answer}, with no need to find x.`,
      distractors: [
        [total ** 3, 'cubes each term separately, losing the cross terms.'],
        [total ** 3 - 3, 'takes the cross terms to total 3 instead of 3(t + 1/t).'],
        [total * (total ** 2 - 2), 'multiplies t + 1/t by t² + 1/t² and ignores the cross terms.'],
        [total ** 3 + 3 * total, 'adds the cross terms instead of removing them.'],
        [total ** 3 - 2, 'subtracts 2, the correction for a square rather than a cube.'],
      ],
    };
  },
  verify({ base, total }) {
    const x = findRoot((value) => base ** value + base ** -value - total, 0, 10);
    return (base ** 3) ** x + (base ** 3) ** -x;
  },
};
