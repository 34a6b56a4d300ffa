import {
  binomial,
  formatFraction,
  listPermutations,
  mean,
  sum,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { counts: [5, 3, 2] },
    { counts: [4, 3, 2] },
    { counts: [6, 2, 2] },
    { counts: [5, 4, 3] },
    { counts: [4, 4, 2] },
  ],
  build({ counts }) {
    const total = sum(counts);
    const matches = counts.map((count) => binomial(count, 2));
    const all = binomial(total, 2);
    return {
      stem: `A drawer contains only ${counts[0]} black pens, ${counts[1]} blue pens, and ${counts[2]} red pens. If two pens are taken from the drawer at random, without replacement, what is the probability that they are the same color?`,
      answer: sum(matches) / all,
      format: formatFraction,
      solution: `Count pairs. The ${total} pens form C(${total}, 2) = ${all} pairs. The numbers of black, blue and red pairs are ${matches[0]}, ${matches[1]} and ${matches[2]}, so ${sum(matches)} pairs match. The probability is ${formatFraction(sum(matches) / all)}.`,
      distractors: [
        [
          sum(counts.map((count) => count ** 2)) / total ** 2,
          'replaces the first pen before the second is taken.',
        ],
        [1 - sum(matches) / all, 'is the probability that the colors differ.'],
        [1 / 3, 'gives the second pen one chance in three of matching, whatever the numbers.'],
        [1 / 2, 'treats the three matching and three mixed color pairs as equally likely.'],
      ],
    };
  },
  verify({ counts }) {
    const pens = counts.flatMap((count, color) => Array(count).fill(color));
    return mean(listPermutations(pens, 2).map(([first, second]) => Number(first === second)));
  },
};
