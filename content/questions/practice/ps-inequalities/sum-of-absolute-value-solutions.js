import { formatNumber, formatTerms, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  variants: [
    { center: 4, distance: 7, factor: 3 },
    { center: -3, distance: 8, factor: 2 },
    { center: 6, distance: 10, factor: 4 },
    { center: -5, distance: 9, factor: 3 },
    { center: 7, distance: 3, factor: 5 },
  ],
  build({ center, distance, factor }) {
    return {
      stem: `What is the sum of all values of y for which ${factor}|${formatTerms([1, 'y'], [-center])}| = ${factor * distance}?`,
      answer: 2 * center,
      solution: `Divide by ${factor}: |${formatTerms([1, 'y'], [-center])}| = ${distance}. So y lies ${distance} units from ${formatNumber(center)} on the number line, at ${formatNumber(center - distance)} or ${formatNumber(center + distance)}. The two solutions balance around ${formatNumber(center)}, so their sum is twice that number, ${formatNumber(2 * center)}.`,
      distractors: [
        [
          center + distance,
          'solves only the case in which the expression inside the bars is positive.',
        ],
        [0, 'assumes that the two solutions are opposites, which needs a center of zero.'],
        [
          -2 * center,
          `centers the solutions on ${formatNumber(-center)} instead of ${formatNumber(center)}.`,
        ],
        [2 * distance, 'is the distance between the solutions, not their sum.'],
        [
          center - distance,
          'solves only the case in which the expression inside the bars is negative.',
        ],
      ],
    };
  },
  verify: ({ center, distance, factor }) =>
    sum(range(-50, 50).filter((y) => factor * Math.abs(y - center) === factor * distance)),
};
