import { findRoot, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  variants: [
    { pieces: 4, minutes: 12, target: 10 },
    { pieces: 5, minutes: 20, target: 12 },
    { pieces: 3, minutes: 12, target: 8 },
  ],
  build({ pieces, minutes, target }) {
    const perCut = minutes / (pieces - 1);
    return {
      stem: `A machine takes ${minutes} minutes to saw a steel bar into ${pieces} pieces. If it cuts through one piece at a time and every cut takes equally long, how many minutes does it take to saw an identical bar into ${target} pieces?`,
      answer: perCut * (target - 1),
      solution: `Time depends on cuts, not pieces. Making ${pieces} pieces takes ${pieces - 1} cuts, so each cut takes ${perCut} minutes. Making ${target} pieces takes ${target - 1} cuts, or ${perCut * (target - 1)} minutes.`,
      distractors: [
        [(minutes * target) / pieces, 'makes the time proportional to the number of pieces.'],
        [perCut * target, 'finds the time per cut but makes one cut for each piece.'],
        [
          (minutes * (target - 1)) / pieces,
          'counts the new cuts correctly but uses the time per piece.',
        ],
        [perCut * (target - pieces), 'is the time for the additional cuts only.'],
        [minutes + target - pieces, 'adds one minute for each additional piece.'],
      ],
    };
  },
  verify: ({ pieces, minutes, target }) =>
    findRoot((time) => time / range(2, target).length - minutes / range(2, pieces).length, 0, 200),
};
