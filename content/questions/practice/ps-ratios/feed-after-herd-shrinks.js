import { formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { horses: 30, days: 40, elapsed: 10, sold: 10 },
    { horses: 24, days: 45, elapsed: 15, sold: 6 },
    { horses: 40, days: 36, elapsed: 12, sold: 16 },
    { horses: 35, days: 60, elapsed: 20, sold: 7 },
    { horses: 18, days: 50, elapsed: 14, sold: 6 },
  ],
  build({ horses, days, elapsed, sold }) {
    const left = days - elapsed;
    const factor = horses / (horses - sold);
    const answer = elapsed + left * factor;
    return {
      stem: `A stable bought enough hay to feed its ${horses} horses for ${days} days. After ${elapsed} days, ${sold} of the horses were sold. If every horse eats the same amount each day, for how many days in all did the hay last?`,
      answer,
      solution: `When the horses were sold, the hay left would have fed ${horses} horses for ${left} days, which is ${formatNumber(horses * left)} daily rations. Shared among ${horses - sold} horses, it lasts ${formatNumber(left * factor)} days. With the first ${elapsed}, the total is ${formatNumber(answer)} days.`,
      distractors: [
        [left * factor, `omits the first ${elapsed} days.`],
        [days * factor, 'has the smaller herd eating from the first day.'],
        [
          days * factor + elapsed,
          `forgets that hay was eaten in the first ${elapsed} days and then adds those days on.`,
        ],
        [answer - days, 'is only the number of extra days.'],
        [days + sold, 'adds one day for each horse sold.'],
        [days, 'ignores the sale.'],
      ],
    };
  },
  verify({ horses, days, elapsed, sold }) {
    let rations = horses * days;
    let day = 0;
    while (rations > 0) {
      rations -= day < elapsed ? horses : horses - sold;
      day++;
    }
    return day;
  },
};
