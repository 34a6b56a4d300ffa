import { findRoot, formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  variants: [
    { start: 60, added: 20, end: 45 },
    { start: 50, added: 15, end: 40 },
    { start: 70, added: 25, end: 60 },
    { start: 80, added: 30, end: 50 },
    { start: 45, added: 10, end: 30 },
  ],
  build({ start, added, end }) {
    const answer = (start - end) / (start - added);
    return {
      stem: `A bin was full of a uniform seed blend that was ${start} percent millet by weight. Some of the blend was removed and replaced with an equal weight of a blend that was ${added} percent millet. The contents of the bin were then ${end} percent millet. What fraction of the original blend was replaced?`,
      answer,
      format: formatFraction,
      solution: `Replacing everything would lower the millet from ${start}% to ${added}%, a drop of ${start - added} points. The actual drop was ${start - end} points, and the drop is proportional to the amount replaced. The fraction is ${start - end}/${start - added} = ${formatFraction(answer)}.`,
      distractors: [
        [1 - answer, 'is the fraction that was kept.'],
        [(start - end) / start, 'assumes that the replacement had no millet.'],
        [
          (start - end) / (end - added),
          'compares the part replaced with the part kept, not with the whole.',
        ],
        [end / start, 'compares the final and original strengths.'],
        [added / end, 'compares the strength of the replacement with the final strength.'],
      ],
    };
  },
  verify: ({ start, added, end }) =>
    findRoot((share) => (1 - share) * start + share * added - end, 0, 1),
};
