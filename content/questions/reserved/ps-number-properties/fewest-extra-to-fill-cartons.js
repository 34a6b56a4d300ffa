import { range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.7,
  variants: [
    { jars: 250, size: 18 },
    { jars: 200, size: 14 },
    { jars: 310, size: 24 },
  ],
  build({ jars, size }) {
    const full = Math.floor(jars / size);
    const remainder = jars % size;
    return {
      stem: `A beekeeper has ${jars} jars of honey to ship in cartons that hold ${size} jars each. What is the least number of additional jars that she needs in order to ship all of the jars in full cartons?`,
      answer: size - remainder,
      solution: `Divide: ${jars} = ${full} × ${size} + ${remainder}. After ${full} cartons are filled, ${remainder} jars remain, and their carton needs ${size} − ${remainder} = ${size - remainder} more.`,
      distractors: [
        [remainder, 'is the number of jars left over, not the number missing.'],
        [full, 'is the number of cartons already full.'],
        [full + 1, 'is the number of cartons that she will ship.'],
        [size, 'adds a whole carton, which leaves the same jars over.'],
        [2 * size - remainder, 'does fill the cartons, but adds one carton more than necessary.'],
      ],
    };
  },
  verify: ({ jars, size }) => range(0, size).find((extra) => (jars + extra) % size === 0),
};
