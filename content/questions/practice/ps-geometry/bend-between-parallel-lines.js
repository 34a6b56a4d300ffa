import { drawLabel, drawSegment, getPointOnCircle } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  variants: [
    { top: 35, bottom: 45 },
    { top: 40, bottom: 32 },
    { top: 50, bottom: 55 },
    { top: 38, bottom: 62 },
    { top: 48, bottom: 36 },
  ],
  build({ top, bottom }) {
    const getEnd = (degrees, y) => [-1 / Math.tan((degrees * Math.PI) / 180), y];
    const upper = getEnd(top, 1);
    const lower = getEnd(bottom, -1);
    return {
      figure: {
        alt: `Parallel lines k and m. Segments from each line slant to the right and meet between the lines at an angle of x degrees. They make acute angles of ${top} degrees with k and ${bottom} degrees with m.`,
        shapes: [
          drawSegment([-2, 1], [1, 1]),
          drawSegment([-2, -1], [1, -1]),
          drawSegment(upper, [0, 0]),
          drawSegment(lower, [0, 0]),
          drawLabel('k', [1, 1], 'e'),
          drawLabel('m', [1, -1], 'e'),
          drawLabel(`${top}°`, getPointOnCircle(upper, 0.6, -top / 2)),
          drawLabel(`${bottom}°`, getPointOnCircle(lower, 0.6, bottom / 2)),
          drawLabel('x°', [-0.08, 0], 'w'),
        ],
      },
      stem: `In the figure, lines k and m are parallel. Two segments meet between them, making angles of ${top}° with k and ${bottom}° with m. What is the value of x?`,
      answer: top + bottom,
      solution: `Draw a third parallel line through the bend. It splits the angle into two parts, and each part is an alternate interior angle with one of the marked angles. So x = ${top} + ${bottom} = ${top + bottom}.`,
      distractors: [
        [180 - top - bottom, 'treats the three marked angles as the angles of one triangle.'],
        [90, 'assumes that the segments are perpendicular.'],
        [180 - top, 'is the obtuse angle at line k.'],
        [2 * top, 'uses the angle at k for both parts of the bend.'],
        [2 * bottom, 'uses the angle at m for both parts of the bend.'],
        [180 - bottom, 'is the obtuse angle at line m.'],
      ],
    };
  },
  verify({ top, bottom }) {
    const [x1, y1] = getPointOnCircle([0, 0], 1, 180 - top);
    const [x2, y2] = getPointOnCircle([0, 0], 1, 180 + bottom);
    return (Math.acos(x1 * x2 + y1 * y2) * 180) / Math.PI;
  },
};
