import {
  drawArc,
  drawLabel,
  drawRightAngle,
  drawSegment,
  findRoot,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  variants: [
    { half: 12, rise: 8 },
    { half: 8, rise: 4 },
    { half: 15, rise: 9 },
    { half: 12, rise: 6 },
    { half: 20, rise: 10 },
  ],
  build({ half, rise }) {
    const radius = (half ** 2 + rise ** 2) / (2 * rise);
    const degrees = (Math.acos(half / radius) * 180) / Math.PI;
    return {
      figure: {
        alt: `A circular arc over a chord of length ${2 * half}. The middle of the arc is ${rise} above the chord.`,
        shapes: [
          drawArc([0, rise - radius], radius, degrees, 180 - degrees),
          drawSegment([-half, 0], [half, 0]),
          drawSegment([0, 0], [0, rise], { dashed: true }),
          drawRightAngle([0, 0], [-half, 0], [0, rise]),
          drawLabel(2 * half, [0, 0], 's'),
          drawLabel(rise, [0, rise / 2], 'e'),
        ],
      },
      stem: `The arch of a footbridge is an arc of a circle, as shown. Its ends are ${2 * half} feet apart, and its highest point is ${rise} feet above the midpoint of the segment joining them. What is the radius of the circle, in feet?`,
      answer: radius,
      solution: `The center lies r below the top of the arch, so it is r − ${rise} below the chord. A radius to one end completes a right triangle: r² = (r − ${rise})² + ${half}². The r² terms cancel, leaving ${2 * rise}r = ${half ** 2 + rise ** 2}, so r = ${radius}.`,
      distractors: [
        [half, 'treats the arch as a semicircle with the span as its diameter.'],
        [radius - rise, 'is the distance from the center to the chord.'],
        [half ** 2 / (2 * rise), `drops ${rise}² when expanding (r − ${rise})².`],
        [(half + rise) / 2, 'averages the half span and the height.'],
        [2 * radius, 'is the diameter of the circle.'],
        [rise, 'takes the height of the arch as its radius.'],
      ],
    };
  },
  verify: ({ half, rise }) =>
    rise + findRoot((depth) => Math.hypot(half, depth) - (rise + depth), 0, 100),
};
