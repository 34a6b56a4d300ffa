import { findRoot, formatNumber, formatTerms } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { x1: 1, y1: 2, x2: 7, y2: 8 },
    { x1: -2, y1: 3, x2: 6, y2: 7 },
    { x1: 2, y1: 1, x2: 8, y2: 7 },
    { x1: -1, y1: 4, x2: 5, y2: 8 },
    { x1: 3, y1: 2, x2: 7, y2: 10 },
  ],
  build({ x1, y1, x2, y2 }) {
    const firstSquare = x1 ** 2 + y1 ** 2;
    const secondSquare = x2 ** 2 + y2 ** 2;
    const answer = (secondSquare - firstSquare) / (2 * (x2 - x1));
    return {
      stem: `On a map drawn in the xy-plane, a straight road runs along the x-axis and two farms are at (${formatNumber(x1)}, ${y1}) and (${x2}, ${y2}). A well on the road is the same distance from both farms. What is the x-coordinate of the well?`,
      answer,
      solution: `Equate the squared distances from (x, 0): (${formatTerms([1, 'x'], [-x1])})² + ${y1 ** 2} = (x − ${x2})² + ${y2 ** 2}. The x² terms cancel, leaving ${2 * (x2 - x1)}x = ${secondSquare - firstSquare}, so x = ${answer}. The well is pulled toward the farm that is farther from the road.`,
      distractors: [
        [
          (x1 + x2) / 2,
          'takes the midpoint, which works only for farms equally far from the road.',
        ],
        [x1 + x2 - answer, 'attaches each y-coordinate to the wrong farm.'],
        [
          (y2 ** 2 - y1 ** 2) / (2 * (x2 - x1)),
          'drops the squares of the x-coordinates when expanding.',
        ],
        [
          (x1 + x2 + y2 - y1) / 2,
          'adds horizontal and vertical distances instead of using straight lines.',
        ],
        [-answer, 'loses a sign when collecting the x-terms.'],
      ],
    };
  },
  verify: ({ x1, y1, x2, y2 }) =>
    findRoot((x) => Math.hypot(x - x1, y1) - Math.hypot(x - x2, y2), -50, 50),
};
