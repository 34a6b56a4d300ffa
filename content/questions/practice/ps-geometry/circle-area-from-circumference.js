import { formatPi, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -1.2,
  variants: [{ radius: 6 }, { radius: 9 }, { radius: 5 }, { radius: 8 }, { radius: 12 }],
  build({ radius }) {
    return {
      stem: `A strip of trim ${2 * radius}π inches long fits exactly once around the edge of a circular mirror, with no overlap. What is the area of the mirror, in square inches?`,
      answer: radius ** 2 * Math.PI,
      format: formatPi,
      solution: `The trim is the circumference, so 2πr = ${2 * radius}π and the radius is ${radius}. The area is πr², which is π × ${radius}² = ${radius ** 2}π square inches.`,
      distractors: [
        [4 * radius ** 2 * Math.PI, `uses the diameter, ${2 * radius}, as the radius.`],
        [2 * radius ** 2 * Math.PI, 'mixes the two formulas and computes 2πr².'],
        [2 * radius * Math.PI, 'doubles the radius instead of squaring it.'],
        [radius * Math.PI, 'forgets to square the radius.'],
        [(radius ** 2 * Math.PI) / 4, `treats ${radius} as the diameter and halves it again.`],
      ],
    };
  },
  verify: ({ radius }) => sum(range(0.5, radius).map((ringRadius) => 2 * Math.PI * ringRadius)),
};
