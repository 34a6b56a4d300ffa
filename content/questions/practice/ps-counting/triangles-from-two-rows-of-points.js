import {
  binomial,
  countWhere,
  drawDot,
  drawSegment,
  listCombinations,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  variants: [
    { upper: 4, lower: 7 },
    { upper: 4, lower: 5 },
    { upper: 4, lower: 6 },
    { upper: 5, lower: 7 },
    { upper: 5, lower: 6 },
  ],
  build({ upper, lower }) {
    const first = binomial(upper, 2) * lower;
    const second = binomial(lower, 2) * upper;
    return {
      figure: {
        alt: `Two parallel lines, with ${upper} points marked on the upper line and ${lower} on the lower line`,
        shapes: [
          drawSegment([0, 2], [lower + 1, 2]),
          drawSegment([0, 0], [lower + 1, 0]),
          ...range(1, upper).map((x) => drawDot([x + (lower - upper) / 2, 2])),
          ...range(1, lower).map((x) => drawDot([x, 0])),
        ],
      },
      stem: `As shown, ${upper} points are marked on one line and ${lower} points are marked on a parallel line. How many different triangles have all three of their vertices among the marked points?`,
      answer: first + second,
      solution: `A triangle needs two points from one line and one from the other. Two upper points and a lower one give ${binomial(upper, 2)} × ${lower} = ${first}. Two lower points and an upper one give ${binomial(lower, 2)} × ${upper} = ${second}. The total is ${first + second}.`,
      distractors: [
        [binomial(upper + lower, 3), 'includes sets of three points on one line.'],
        [first, 'counts only the triangles with a side on the upper line.'],
        [second, 'counts only the triangles with a side on the lower line.'],
        [upper * lower, 'counts the segments that join the two lines.'],
      ],
    };
  },
  verify: ({ upper, lower }) =>
    countWhere(
      listCombinations(range(1, upper + lower), 3),
      (points) => new Set(points.map((point) => point <= upper)).size === 2,
    ),
};
