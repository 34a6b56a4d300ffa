import { formatNumber, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 2.1,
  variants: [
    { shift: 5, zero: 2 },
    { shift: 7, zero: 3 },
    { shift: 4, zero: 9 },
    { shift: 8, zero: 2 },
    { shift: 6, zero: 10 },
  ],
  build({ shift, zero }) {
    const upper = shift + 1;
    const lower = shift - 1;
    const isEven = (lower - zero) % 2 === 0;
    const answer = zero + upper + (isEven ? lower : 0);
    return {
      stem: `What is the sum of all the different integers n for which \\( (n-${shift})^{n-${zero}} \\) is defined and equal to 1?`,
      answer,
      solution: `A power of integers equals 1 in three ways. The exponent is 0 and the base is not: n = ${zero}. The base is 1: n = ${upper}. Or the base is −1 and the exponent is even: n = ${lower} gives the exponent ${formatNumber(lower - zero)}, so it ${isEven ? 'works' : 'fails'}. The sum is ${answer}.`,
      distractors: [
        isEven
          ? [zero + upper, 'overlooks the base −1.']
          : [zero + upper + lower, 'accepts the base −1 although its exponent is odd.'],
        [zero, 'considers only an exponent of 0.'],
        [upper, 'considers only a base of 1.'],
        [upper + lower, 'uses the bases 1 and −1 but not the exponent 0.'],
        [answer + shift, `includes n = ${shift}, which makes the base 0.`],
      ],
    };
  },
  verify: ({ shift, zero }) => sum(range(-30, 30).filter((n) => (n - shift) ** (n - zero) === 1)),
};
