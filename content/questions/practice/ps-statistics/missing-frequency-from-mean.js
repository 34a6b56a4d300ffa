import { findOnly, isClose, mean, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  variants: [
    { counts: [4, 6, 10, 12], average: 4 },
    { counts: [2, 5, 8, 9], average: 4 },
    { counts: [6, 8, 10, 4], average: 3.5 },
    { counts: [3, 4, 11, 20], average: 4 },
    { counts: [8, 10, 6, 4], average: 3 },
  ],
  build({ counts, average }) {
    const known = sum(counts);
    const points = sum(counts.map((count, index) => count * (index + 1)));
    const shortfall = average * known - points;
    const answer = shortfall / (5 - average);
    const rows = [...counts, 'n'].map((count, index) => `| ${index + 1} | ${count} |`).join('\n');
    return {
      stem: `| Stars | Reviews |\n| --- | --- |\n${rows}\n\nThe table shows all the ratings that a café has received. If the average (arithmetic mean) rating is exactly ${average} stars, what is the value of n?`,
      answer,
      solution: `The ${known} known reviews total ${points} stars, which is ${shortfall} short of the ${average * known} that an average of ${average} requires. Each five-star review is ${5 - average} above the average, so it takes ${answer} of them to make up the shortfall.`,
      distractors: [
        [known + answer, 'is the total number of reviews.'],
        [
          sum(counts.filter((_, index) => index + 1 < average)),
          'matches each below-average review with one five-star review, however low it is.',
        ],
        [shortfall / 5, 'forgets that the five-star reviews also increase the number of reviews.'],
        [5 * answer, 'is the number of stars that the five-star reviews contribute.'],
        [known, 'makes half of all the reviews five-star reviews.'],
      ],
    };
  },
  verify({ counts, average }) {
    const ratings = counts.flatMap((count, index) => Array(count).fill(index + 1));
    return findOnly(range(0, 100), (n) =>
      isClose(mean([...ratings, ...Array(n).fill(5)]), average),
    );
  },
};
