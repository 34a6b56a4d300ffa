import { findOnly, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  variants: [{ multiple: 4 }, { multiple: 5 }, { multiple: 8 }, { multiple: 9 }, { multiple: 11 }],
  build({ multiple }) {
    const exterior = 180 / (multiple + 1);
    return {
      stem: `In a certain regular polygon, the measure of each interior angle is ${multiple} times the measure of each exterior angle. How many sides does the polygon have?`,
      answer: 2 * (multiple + 1),
      solution: `An interior angle and its exterior angle total 180°, so the exterior angle is 180/${multiple + 1} = ${exterior} degrees. The exterior angles of a polygon total 360°, so there are 360/${exterior} = ${360 / exterior} of them, one for each side.`,
      distractors: [
        [2 * multiple, `divides 180° into ${multiple} parts instead of ${multiple + 1}.`],
        [multiple + 1, 'has the exterior angles total 180° instead of 360°.'],
        [
          multiple + 2,
          `sets the interior total, 180(n − 2), equal to ${multiple} × 180 instead of ${multiple} × 360.`,
        ],
        [multiple, 'takes the ratio of the angles to be the number of sides.'],
      ],
    };
  },
  verify: ({ multiple }) =>
    findOnly(range(3, 60), (sides) =>
      isClose(((sides - 2) * 180) / sides, (multiple * 360) / sides),
    ),
};
