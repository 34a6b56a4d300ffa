import { findOnly, formatPower, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  variants: [
    { first: 5, ratio: 2, laterIndex: 6 },
    { first: 2, ratio: 3, laterIndex: 6 },
    { first: 7, ratio: 2, laterIndex: 7 },
    { first: 4, ratio: 3, laterIndex: 5 },
    { first: 3, ratio: 4, laterIndex: 5 },
  ],
  build({ first, ratio, laterIndex }) {
    const third = first * ratio ** 2;
    const steps = laterIndex - 3;
    const later = third * ratio ** steps;
    return {
      stem: `In a sequence of positive numbers, each term after the first is the preceding term multiplied by a constant. If the 3rd term is ${third} and the ${laterIndex}th term is ${later}, what is the sum of the first two terms?`,
      answer: first + first * ratio,
      solution: `The known terms are ${steps} steps apart, so ${formatPower('r', steps)} = ${later}/${third} = ${ratio ** steps} and r = ${ratio}. Work backward by dividing: the second term is ${first * ratio} and the first is ${first}. Their sum is ${first + first * ratio}.`,
      distractors: [
        [first, 'is the first term alone.'],
        [first * ratio, 'is the second term alone.'],
        [first * ratio + third, 'goes back only one step and adds the second and third terms.'],
        [first + ratio, 'adds the multiplier to the first term.'],
        [
          2 * first + ratio,
          `gets the second term by adding ${ratio} to the first instead of multiplying.`,
        ],
      ],
    };
  },
  verify({ first, ratio, laterIndex }) {
    const sequence = findOnly(
      listCases({ start: range(1, 20), factor: range(1, 8) }),
      ({ start, factor }) =>
        [2, laterIndex - 1].every((power) => start * factor ** power === first * ratio ** power),
    );
    return sequence.start * (1 + sequence.factor);
  },
};
