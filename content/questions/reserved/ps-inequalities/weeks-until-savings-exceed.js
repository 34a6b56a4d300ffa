import { range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.4,
  variants: [
    { start: 40, weekly: 15, rival: 100, rivalWeekly: 5 },
    { start: 50, weekly: 20, rival: 170, rivalWeekly: 10 },
    { start: 30, weekly: 25, rival: 150, rivalWeekly: 10 },
  ],
  build({ start, weekly, rival, rivalWeekly }) {
    const tie = (rival - start) / (weekly - rivalWeekly);
    return {
      stem: `Tess has $${start} and saves $${weekly} more at the end of each week. Omar has $${rival} and saves $${rivalWeekly} more at the end of each week. After how many weeks will Tess first have more money than Omar?`,
      answer: tie + 1,
      solution: `Solve ${start} + ${weekly}w > ${rival} + ${rivalWeekly}w to get w > ${tie}. After ${tie} weeks the two are only level, so Tess first leads after ${tie + 1}.`,
      distractors: [
        [tie, 'is when the two amounts are equal.'],
        [Math.floor((rival - start) / weekly) + 1, 'ignores what Omar saves.'],
        [
          Math.floor((rival - start) / (weekly + rivalWeekly)) + 1,
          'adds the weekly amounts instead of subtracting them.',
        ],
        [
          Math.floor(rival / (weekly - rivalWeekly)) + 1,
          'ignores the money that Tess already has.',
        ],
        [
          Math.floor((rival + start) / (weekly - rivalWeekly)) + 1,
          'adds the starting amounts instead of subtracting them.',
        ],
      ],
    };
  },
  verify: ({ start, weekly, rival, rivalWeekly }) =>
    range(1, 100).find((weeks) => start + weekly * weeks > rival + rivalWeekly * weeks),
};
