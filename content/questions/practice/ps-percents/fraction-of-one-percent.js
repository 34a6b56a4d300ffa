import { formatFraction, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: -0.9,
  variants: [
    { total: 60000, before: 3 / 4, after: 0.2 },
    { total: 80000, before: 1 / 2, after: 0.15 },
    { total: 40000, before: 4 / 5, after: 0.3 },
    { total: 120000, before: 1 / 4, after: 0.1 },
    { total: 50000, before: 3 / 5, after: 0.16 },
  ],
  build({ total, before, after }) {
    const onePercent = total / 100;
    const answer = onePercent * (before - after);
    return {
      stem: `A bottling plant used to reject ${formatFraction(before)} of 1 percent of its bottles, but it now rejects only ${after} percent. In a run of ${formatNumber(total)} bottles, how many fewer bottles are rejected now than would have been rejected before?`,
      answer,
      solution: `One percent of the run is ${formatNumber(onePercent)} bottles. The old rate rejects ${formatFraction(before)} of that, or ${formatNumber(onePercent * before)}, and the new rate rejects ${after} of it, or ${formatNumber(onePercent * after)}. The difference is ${formatNumber(answer)}.`,
      distractors: [
        [
          100 * answer,
          'treats the rates as fractions of the whole run instead of fractions of 1 percent.',
        ],
        [onePercent * before, 'is the number rejected at the old rate.'],
        [10 * answer, 'moves the decimal point one place instead of two to find 1 percent.'],
        [onePercent * (before + after), 'adds the two numbers of rejects.'],
      ],
    };
  },
  verify: ({ total, before, after }) => total * (1 - after / 100) - total * (1 - before / 100),
};
