import { findOnly, isClose, mean, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  variants: [
    { count: 7, overall: 80, trimmed: 82, spread: 30 },
    { count: 6, overall: 74, trimmed: 76, spread: 28 },
    { count: 8, overall: 69, trimmed: 68, spread: 24 },
  ],
  build({ count, overall, trimmed, spread }) {
    const ends = count * overall - (count - 2) * trimmed;
    return {
      stem: `The ${count} scores that a skater received have an average (arithmetic mean) of ${overall} and a range of ${spread}. When the highest and lowest scores are dropped, the remaining scores average ${trimmed}. What is the highest score?`,
      answer: (ends + spread) / 2,
      solution: `The two dropped scores total ${count} × ${overall} − ${count - 2} × ${trimmed} = ${ends}. They differ by the range, ${spread}, so the highest is (${ends} + ${spread})/2 = ${(ends + spread) / 2}.`,
      distractors: [
        [overall + spread / 2, 'centers the range on the mean of all the scores.'],
        [(ends - spread) / 2, 'is the lowest score.'],
        [trimmed + spread / 2, 'centers the range on the mean of the remaining scores.'],
        [ends / 2, 'is the average of the two dropped scores.'],
        [ends / 2 + spread, 'adds the whole range to the average of the dropped scores.'],
      ],
    };
  },
  verify: ({ count, overall, trimmed, spread }) =>
    findOnly(range(1, 150), (high) =>
      isClose(mean([high, high - spread, ...Array(count - 2).fill(trimmed)]), overall),
    ),
};
