import {
  drawLabel,
  drawSector,
  formatFraction,
  formatTerms,
  getPointOnCircle,
} from '@ascentile/content/authoring';

const createLength = (whole, piCoefficient) => ({
  text: formatTerms([whole], [piCoefficient, 'π']),
  value: whole + piCoefficient * Math.PI,
});

export default {
  difficulty: 0.4,
  variants: [
    { radius: 9, angle: 80 },
    { radius: 12, angle: 60 },
    { radius: 10, angle: 72 },
    { radius: 6, angle: 120 },
    { radius: 8, angle: 135 },
  ],
  build({ radius, angle }) {
    const arc = (radius * angle) / 180;
    return {
      figure: {
        alt: `A sector with center O, radius ${radius} and a central angle of ${angle} degrees`,
        shapes: [
          drawSector([0, 0], radius, 0, angle),
          drawLabel('O', [0, 0], 'sw'),
          drawLabel(radius, [radius / 2, 0], 's'),
          drawLabel(`${angle}°`, getPointOnCircle([0, 0], radius / 4.5, angle / 2)),
        ],
      },
      stem: `A flower bed is a sector of a circle with center O, radius ${radius} feet, and central angle ${angle}°, as shown. How many feet of edging are needed to go exactly once around the entire bed?`,
      answer: createLength(2 * radius, arc),
      solution: `The border is an arc plus two radii. The arc is ${angle}/360 = ${formatFraction(angle / 360)} of the circumference ${2 * radius}π, which is ${formatTerms([arc, 'π'])}. The two straight sides add ${2 * radius}.`,
      distractors: [
        [createLength(0, arc), 'is the arc alone, without the straight sides.'],
        [
          createLength(2 * radius, (arc * radius) / 2),
          "uses the sector's area in place of its arc length.",
        ],
        [createLength(radius, arc), 'includes only one of the two radii.'],
        [createLength(2 * radius, arc / 2), 'takes the circumference to be πr instead of 2πr.'],
        [createLength(2 * radius, 2 * radius), 'uses the whole circumference.'],
      ],
    };
  },
  verify({ radius, angle }) {
    const chordCount = 100000;
    return 2 * radius + chordCount * 2 * radius * Math.sin((angle * Math.PI) / 360 / chordCount);
  },
};
