import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.3,
  variants: [
    { sides: 4, shape: 'square', rods: 85 },
    { sides: 6, shape: 'hexagonal', rods: 121 },
    { sides: 4, shape: 'square', rods: 121 },
  ],
  build({ sides, shape, rods }) {
    const count = (rods - 1) / (sides - 1);
    return {
      stem: `A trellis is a single row of ${shape} frames. A row of 1 frame takes ${sides} rods, a row of 2 takes ${2 * sides - 1}, and a row of 3 takes ${3 * sides - 2}, because neighboring frames share a rod. How many frames are in a row that takes ${rods} rods?`,
      answer: count,
      solution: `The first frame takes ${sides} rods and each later frame adds ${sides - 1}, so n frames take ${sides - 1}n + 1. Setting this equal to ${rods} gives n = ${count}.`,
      distractors: [
        [count - 1, 'counts only the frames added after the first.'],
        [Math.floor(rods / sides), 'gives every frame its own full set of rods.'],
        [count + 1, 'counts the first frame twice.'],
        [Math.floor(rods / (sides - 2)), 'removes two shared rods from every frame.'],
        [Math.floor(rods / (2 * sides - 1)) * 2, 'builds the row from separate pairs of frames.'],
      ],
    };
  },
  verify: ({ sides, rods }) =>
    findOnly(range(1, rods), (frames) => frames * sides - (frames - 1) === rods),
};
