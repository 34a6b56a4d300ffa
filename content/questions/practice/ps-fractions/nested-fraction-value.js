import { formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  variants: [
    { a: 2, b: 3, c: 4 },
    { a: 3, b: 2, c: 5 },
    { a: 2, b: 4, c: 3 },
    { a: 4, b: 2, c: 3 },
    { a: 3, b: 5, c: 2 },
  ],
  build({ a, b, c }) {
    const inner = b + 1 / c;
    const answer = (b * c + 1) / (a * b * c + a + c);
    return {
      stem: `\\( \\dfrac{1}{${a}+\\dfrac{1}{${b}+\\dfrac{1}{${c}}}} \\)\n\nWhich of the following fractions is equal to the expression above?`,
      answer,
      format: formatFraction,
      solution: `Work from the bottom up. First, ${b} + 1/${c} = ${formatFraction(inner)}, whose reciprocal is ${formatFraction(1 / inner)}. Adding ${a} gives ${formatFraction(1 / answer)}, and the whole expression is the reciprocal of that: ${formatFraction(answer)}.`,
      distractors: [
        [1 / answer, 'stops before taking the last reciprocal.'],
        [1 / (a + inner), `adds ${formatFraction(inner)} to ${a} without inverting it.`],
        [1 / (a + 1 / b), `drops the innermost term, 1/${c}.`],
        [1 / (a + 1 / b + c), `splits the reciprocal of ${b} + 1/${c} into 1/${b} + ${c}.`],
        [
          1 / a + inner,
          'splits the main denominator, taking the reciprocal of each term separately.',
        ],
        [1 / a + 1 / b + 1 / c, 'reads the three levels as three separate unit fractions.'],
      ],
    };
  },
  verify: ({ a, b, c }) => 1 / (a + 1 / (b + 1 / c)),
};
