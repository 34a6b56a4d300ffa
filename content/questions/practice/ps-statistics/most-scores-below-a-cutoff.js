import { mean, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  variants: [
    { count: 20, average: 88, cutoff: 60 },
    { count: 30, average: 90, cutoff: 65 },
    { count: 25, average: 88, cutoff: 70 },
    { count: 24, average: 85, cutoff: 50 },
    { count: 40, average: 91, cutoff: 75 },
  ],
  build({ count, average, cutoff }) {
    const lost = count * (100 - average);
    const minimumLoss = 101 - cutoff;
    const answer = Math.floor(lost / minimumLoss);
    return {
      stem: `On a test scored in whole numbers from 0 to 100, the average (arithmetic mean) score of ${count} trainees was ${average}. What is the greatest number of the trainees who could have scored less than ${cutoff}?`,
      answer,
      solution: `Count points lost. The class lost ${count} × ${100 - average} = ${lost} points in all. A score below ${cutoff} is at most ${cutoff - 1} and so loses at least ${minimumLoss}. Since ${answer} such scores lose ${answer * minimumLoss} and one more would lose ${(answer + 1) * minimumLoss}, at most ${answer} are possible.`,
      distractors: [
        [answer + 1, `needs ${(answer + 1) * minimumLoss} lost points, more than the class lost.`],
        [
          Math.floor(lost / 100),
          'gives each low scorer zero, which uses up the lost points fastest.',
        ],
        [count - answer, `is the least number who scored ${cutoff} or more.`],
        [Math.floor(count / 2), 'assumes that half of the scores can be that far below the mean.'],
        [count - 1, 'assumes that one high score can offset all the rest, but scores stop at 100.'],
      ],
    };
  },
  verify: ({ count, average, cutoff }) =>
    range(0, count).findLast(
      (low) => mean([...Array(low).fill(cutoff - 1), ...Array(count - low).fill(100)]) >= average,
    ),
};
