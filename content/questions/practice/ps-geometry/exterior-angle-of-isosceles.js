import { drawLabel, drawPolygon, drawSegment, findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { exterior: 115 },
    { exterior: 125 },
    { exterior: 118 },
    { exterior: 130 },
    { exterior: 122 },
  ],
  build({ exterior }) {
    const base = 180 - exterior;
    const apex = [1, Math.tan((base * Math.PI) / 180)];
    return {
      figure: {
        alt: `Triangle PQR with base PR extended to S. Angle QRS is ${exterior} degrees and the angle at Q is x degrees.`,
        shapes: [
          drawPolygon([[0, 0], apex, [2, 0]]),
          drawSegment([2, 0], [3, 0]),
          drawLabel('P', [0, 0], 's'),
          drawLabel('Q', apex, 'n'),
          drawLabel('R', [2, 0], 's'),
          drawLabel('S', [3, 0], 's'),
          drawLabel(`${exterior}°`, [2, 0.04], 'ne'),
          drawLabel('x°', [1, apex[1] - 0.2], 's'),
        ],
      },
      stem: `In the figure, points P, R, and S lie on a line and PQ = QR. If angle QRS measures ${exterior}°, what is the value of x?`,
      answer: 180 - 2 * base,
      solution: `Angles on a line total 180°, so angle QRP is ${base}°. The angles opposite the equal sides PQ and QR are equal, so angle P is also ${base}°. That leaves 180 − ${2 * base} = ${180 - 2 * base} degrees for the angle at Q.`,
      distractors: [
        [base, 'is a base angle, not the angle between the equal sides.'],
        [exterior / 2, 'takes the angles at P and Q to be the equal pair.'],
        [2 * base, 'is the sum of the two base angles.'],
        [exterior, 'subtracts only one base angle from 180°.'],
        [90 - base, 'is half of the angle at Q, cut off by the altitude.'],
      ],
    };
  },
  verify: ({ exterior }) => findOnly(range(1, 179), (x) => x + (180 - x) / 2 === exterior),
};
