import { findOnly, formatTerms, isClose, listSequences, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { top: 12, radicand: 7, whole: 2 },
    { top: 10, radicand: 11, whole: 3 },
    { top: 12, radicand: 13, whole: 3 },
    { top: 18, radicand: 19, whole: 4 },
    { top: 14, radicand: 6, whole: 2 },
  ],
  build({ top, radicand, whole }) {
    const denominator = radicand - whole ** 2;
    const factor = top / denominator;
    const createChoice = (coefficient, constant) =>
      formatTerms([coefficient, `√${radicand}`], [constant]);
    return {
      stem: `The product of a number w and √${radicand} − ${whole} is ${top}. Which of the following is equal to w?`,
      answer: createChoice(factor, factor * whole),
      solution: `Divide ${top} by √${radicand} − ${whole}, and clear the root by multiplying the top and bottom by √${radicand} + ${whole}. The denominator becomes ${radicand} − ${whole ** 2} = ${denominator}, so w = ${factor}(√${radicand} + ${whole}) = ${createChoice(factor, factor * whole)}.`,
      distractors: [
        [
          createChoice(factor, -factor * whole),
          'multiplies the numerator by the original denominator instead of its conjugate.',
        ],
        [
          createChoice(top, top * whole),
          `forgets to divide by the new denominator, ${denominator}.`,
        ],
        [createChoice(factor, whole), `multiplies only the root by ${factor}.`],
        [
          createChoice(top, -top * whole),
          `multiplies ${top} by √${radicand} − ${whole} instead of dividing.`,
        ],
      ],
    };
  },
  verify({ top, radicand, whole }) {
    const root = Math.sqrt(radicand);
    const [coefficient, constant] = findOnly(listSequences(range(-30, 30), 2), ([a, b]) =>
      isClose((a * root + b) * (root - whole), top),
    );
    return formatTerms([coefficient, `√${radicand}`], [constant]);
  },
};
