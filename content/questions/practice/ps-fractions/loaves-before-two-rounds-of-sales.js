import { findOnly, formatNumber, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  variants: [
    { first: 3, firstExtra: 4, second: 4, secondExtra: 6, left: 18 },
    { first: 4, firstExtra: 6, second: 3, secondExtra: 4, left: 20 },
    { first: 2, firstExtra: 5, second: 3, secondExtra: 8, left: 14 },
    { first: 5, firstExtra: 8, second: 2, secondExtra: 4, left: 16 },
    { first: 3, firstExtra: 10, second: 5, secondExtra: 8, left: 24 },
  ],
  build({ first, firstExtra, second, secondExtra, left }) {
    const firstFactor = first / (first - 1);
    const secondFactor = second / (second - 1);
    const noon = (left + secondExtra) * secondFactor;
    const start = (noon + firstExtra) * firstFactor;
    return {
      stem: `In the morning a baker sold 1/${first} of her loaves and then donated ${firstExtra} loaves. In the afternoon she sold 1/${second} of the loaves that remained and then donated ${secondExtra} more, after which ${left} loaves were left. How many loaves did she sell that day?`,
      answer: start - left - firstExtra - secondExtra,
      solution: `Undo the steps in reverse. Before the last donation she had ${left + secondExtra}, which was ${second - 1}/${second} of ${formatNumber(noon)}. Before the first donation she had ${formatNumber(noon + firstExtra)}, which was ${first - 1}/${first} of ${formatNumber(start)}. She sold ${formatNumber(start / first)} in the morning and ${formatNumber(noon / second)} in the afternoon, or ${formatNumber(start / first + noon / second)} in all.`,
      distractors: [
        [start, 'is the number of loaves at the start.'],
        [start - left, 'counts the donated loaves as sold.'],
        [start / first, 'counts only the morning sales.'],
        [noon / second, 'counts only the afternoon sales.'],
        [
          (left * secondFactor + secondExtra) * firstFactor - left - secondExtra,
          'undoes each sale before the donation that followed it.',
        ],
      ],
    };
  },
  verify({ first, firstExtra, second, secondExtra, left }) {
    const days = range(1, 300).map((start) => {
      const morning = start / first;
      const afternoon = (start - morning - firstExtra) / second;
      return { start, sold: morning + afternoon };
    });
    return findOnly(days, ({ start, sold }) =>
      isClose(start - sold - firstExtra - secondExtra, left),
    ).sold;
  },
};
