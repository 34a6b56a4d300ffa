import { findRoot, formatFraction, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  variants: [
    { novels: 2 / 5, novelRate: 1 / 2, otherRate: 1 / 6 },
    { novels: 1 / 3, novelRate: 3 / 4, otherRate: 1 / 4 },
    { novels: 3 / 4, novelRate: 1 / 3, otherRate: 1 / 5 },
    { novels: 1 / 4, novelRate: 2 / 3, otherRate: 1 / 3 },
    { novels: 3 / 5, novelRate: 1 / 4, otherRate: 1 / 2 },
  ],
  build({ novels, novelRate, otherRate }) {
    const novelCount = Math.round(60 * novels * novelRate);
    const otherCount = Math.round(60 * (1 - novels) * otherRate);
    const answer = novelCount / (novelCount + otherCount);
    return {
      stem: `In a village library, ${formatFraction(novels)} of the books are novels. At present ${formatFraction(novelRate)} of the novels and ${formatFraction(otherRate)} of the other books are on loan. What fraction of the books on loan are novels?`,
      answer,
      format: formatFraction,
      solution: `Suppose that there are 60 books: ${formatNumber(60 * novels)} novels and ${formatNumber(60 - 60 * novels)} others. Then ${novelCount} novels and ${otherCount} other books are on loan. The novels are ${novelCount} of the ${novelCount + otherCount} books on loan, or ${formatFraction(answer)}.`,
      distractors: [
        [novelCount / 60, 'compares the novels on loan with all the books in the library.'],
        [1 - answer, 'is the share of the loans that are not novels.'],
        [novelRate / (novelRate + otherRate), 'assumes equal numbers of novels and other books.'],
        [(novelCount + otherCount) / 60, 'is the fraction of all the books that are on loan.'],
        [novels, 'assumes that the loans mirror the whole collection.'],
        [novelRate, 'is the share of novels that are on loan, the reverse of what is asked.'],
      ],
    };
  },
  verify: ({ novels, novelRate, otherRate }) =>
    findRoot((share) => share * (1 - novels) * otherRate - (1 - share) * novels * novelRate, 0, 1),
};
