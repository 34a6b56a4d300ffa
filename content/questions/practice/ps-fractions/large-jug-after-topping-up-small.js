import { findRoot, formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  variants: [
    { size: 1 / 2, small: 1 / 3, large: 3 / 4 },
    { size: 2 / 3, small: 1 / 4, large: 4 / 5 },
    { size: 3 / 4, small: 2 / 3, large: 5 / 6 },
    { size: 2 / 5, small: 3 / 8, large: 2 / 3 },
    { size: 1 / 3, small: 2 / 5, large: 7 / 10 },
  ],
  build({ size, small, large }) {
    const poured = size * (1 - small);
    const answer = large - poured;
    return {
      stem: `The capacity of a pitcher is ${formatFraction(size)} of the capacity of an urn. The pitcher is ${formatFraction(small)} full of tea, and the urn is ${formatFraction(large)} full. If tea is poured from the urn until the pitcher is full, the urn will be filled to what fraction of its capacity?`,
      answer,
      format: formatFraction,
      solution: `Measure everything in urns. The empty part of the pitcher is ${formatFraction(1 - small)} of a pitcher, which is ${formatFraction(1 - small)} × ${formatFraction(size)} = ${formatFraction(poured)} of an urn. The urn is left with ${formatFraction(large)} − ${formatFraction(poured)} = ${formatFraction(answer)}.`,
      distractors: [
        [large - (1 - small), 'treats the two containers as equal in size.'],
        [large - size, 'pours a whole pitcher, although the pitcher was partly full.'],
        [
          large - size * small,
          'pours the amount that the pitcher already holds instead of the amount that it lacks.',
        ],
        [poured, 'is the amount poured.'],
        [
          large * (1 - poured),
          `removes ${formatFraction(poured)} of the tea in the urn instead of ${formatFraction(poured)} of its capacity.`,
        ],
        [size * small, 'is the tea that the pitcher held at first, measured in urns.'],
      ],
    };
  },
  verify: ({ size, small, large }) =>
    findRoot((level) => 120 * level + 120 * size - (120 * large + 120 * size * small), 0, 1),
};
