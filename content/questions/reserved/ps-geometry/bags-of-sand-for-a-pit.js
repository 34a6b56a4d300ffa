import { findOnly, formatFraction, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  variants: [
    { length: 9, width: 8, inches: 4, bag: 2 },
    { length: 12, width: 6, inches: 8, bag: 3 },
    { length: 10, width: 8, inches: 9, bag: 2 },
  ],
  build({ length, width, inches, bag }) {
    const volume = (length * width * inches) / 12;
    return {
      stem: `A rectangular sandbox, ${length} feet long and ${width} feet wide, is to be filled to a depth of ${inches} inches. If each bag holds ${bag} cubic feet of sand, how many bags are needed? (1 foot = 12 inches)`,
      answer: volume / bag,
      solution: `Put the depth in feet first: ${inches} inches is ${formatFraction(inches / 12)} foot. The volume is ${length} × ${width} × ${formatFraction(inches / 12)} = ${volume} cubic feet, which fills ${volume / bag} bags.`,
      distractors: [
        [volume, 'is the volume in cubic feet, not the number of bags.'],
        [(12 * volume) / bag, 'treats the depth as feet.'],
        [(length * width) / bag, 'divides the floor area instead of the volume.'],
        [volume * bag, 'multiplies by the size of a bag instead of dividing.'],
      ],
    };
  },
  verify: ({ length, width, inches, bag }) =>
    findOnly(range(1, 500), (bags) => bags * bag * 12 ** 3 === length * 12 * width * 12 * inches),
};
