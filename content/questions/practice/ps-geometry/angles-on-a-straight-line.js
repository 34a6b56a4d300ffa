import { drawLabel, drawSegment, findRoot, getPointOnCircle } from '@ascentile/content/authoring';

export default {
  difficulty: -1.3,
  variants: [
    { known: 40, first: 3, second: 4 },
    { known: 55, first: 2, second: 3 },
    { known: 52, first: 3, second: 5 },
    { known: 45, first: 4, second: 5 },
    { known: 68, first: 3, second: 4 },
  ],
  build({ known, first, second }) {
    const x = (180 - known) / (first + second);
    const origin = [0, 0];
    return {
      figure: {
        alt: `Two rays from a point on a line form three angles above the line, measuring ${known}, ${first}x and ${second}x degrees.`,
        shapes: [
          drawSegment([-1, 0], [1, 0]),
          drawSegment(origin, getPointOnCircle(origin, 1, known)),
          drawSegment(origin, getPointOnCircle(origin, 1, known + first * x)),
          drawLabel(`${known}°`, getPointOnCircle(origin, 0.5, known / 2)),
          drawLabel(`${first}x°`, getPointOnCircle(origin, 0.5, known + (first * x) / 2)),
          drawLabel(`${second}x°`, getPointOnCircle(origin, 0.5, 180 - (second * x) / 2)),
        ],
      },
      stem: `In the figure, three angles together form a straight line. What is the measure, in degrees, of the angle that is marked ${second}x°?`,
      answer: second * x,
      solution: `Angles along a straight line total 180°, so ${first}x + ${second}x = 180 − ${known} = ${180 - known}. Then x = ${x}, and the angle in question measures ${second} × ${x} = ${second * x} degrees.`,
      distractors: [
        [x, `is the value of x, not of ${second}x.`],
        [first * x, `is the angle marked ${first}x°.`],
        [(180 - known) / 2, `splits the remaining ${180 - known}° equally.`],
        [known, 'assumes that the two outer angles are equal.'],
      ],
    };
  },
  verify: ({ known, first, second }) =>
    findRoot((angle) => known + (angle * first) / second + angle - 180, 0, 180),
};
