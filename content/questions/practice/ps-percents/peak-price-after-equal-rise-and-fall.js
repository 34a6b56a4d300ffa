import {
  findOnly,
  formatFraction,
  formatMoney,
  formatNumber,
  isClose,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { start: 250, end: 240 },
    { start: 400, end: 364 },
    { start: 320, end: 300 },
    { start: 500, end: 420 },
    { start: 800, end: 782 },
  ],
  build({ start, end }) {
    const loss = (start - end) / start;
    const rate = Math.sqrt(loss);
    const answer = start * (1 + rate);
    return {
      stem: `The fare for a certain flight was ${formatMoney(start)} in May. It rose by x percent in June and then fell by x percent in July, to ${formatMoney(end)}. What was the fare after the June increase?`,
      answer,
      format: formatMoney,
      solution: `With r = x/100, the two changes multiply the fare by (1 + r)(1 − r) = 1 − r². The fare lost ${formatFraction(loss)} of its value, so r² = ${formatFraction(loss)} and r = ${formatFraction(rate)}. The June fare was ${formatMoney(start)} × ${formatNumber(1 + rate)} = ${formatMoney(answer)}.`,
      distractors: [
        [2 * start - end, 'uses the overall percent loss as x, without taking the square root.'],
        [end * (1 + rate), 'applies the increase to the July fare.'],
        [start * (1 - rate), 'applies the decrease first.'],
        [start + (start - end) / 2, 'takes x to be half of the overall percent loss.'],
        [start + 100 * rate, 'adds x dollars instead of x percent.'],
      ],
    };
  },
  verify: ({ start, end }) =>
    findOnly(range(start, 2 * start), (peak) =>
      isClose((peak - start) / start, (peak - end) / peak),
    ),
};
