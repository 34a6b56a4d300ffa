import { findRoot, formatMoney } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { fixed: 150, rate: 12, counts: [10, 25, 40], target: 60 },
    { fixed: 200, rate: 15, counts: [20, 30, 50], target: 80 },
    { fixed: 90, rate: 18, counts: [10, 15, 30], target: 50 },
    { fixed: 240, rate: 14, counts: [20, 35, 45], target: 70 },
    { fixed: 120, rate: 22, counts: [10, 20, 35], target: 45 },
  ],
  build({ fixed, rate, counts, target }) {
    const costs = counts.map((count) => fixed + rate * count);
    const rows = counts
      .map((count, index) => `| ${count} | ${formatMoney(costs[index])} |`)
      .join('\n');
    return {
      stem: `| Guests | Charge |\n| --- | --- |\n${rows}\n\nA caterer's charge for a lunch is a linear function of the number of guests. The table shows three such charges. What is the charge for a lunch with ${target} guests?`,
      answer: fixed + rate * target,
      format: formatMoney,
      solution: `Between the first two rows, ${counts[1] - counts[0]} more guests add ${formatMoney(costs[1] - costs[0])}, or $${rate} each. Continue from the last row: ${target - counts[2]} more guests add ${formatMoney(rate * (target - counts[2]))} to ${formatMoney(costs[2])}, making ${formatMoney(fixed + rate * target)}.`,
      distractors: [
        [
          (costs[0] / counts[0]) * target,
          'scales up the first row as though the charge were proportional.',
        ],
        [costs[0] + rate * target, 'treats the first charge in the table as the fixed fee.'],
        [
          costs[2] + rate * target,
          `adds all ${target} guests to the last row instead of only the extra ones.`,
        ],
        [
          costs[2] + (costs[0] / counts[0]) * (target - counts[2]),
          "prices the extra guests at the first row's average charge.",
        ],
        [rate * target, 'leaves out the fixed part of the charge.'],
      ],
    };
  },
  verify({ fixed, rate, counts, target }) {
    const [first, last] = [counts[0], counts[2]].map((count) => [count, fixed + rate * count]);
    return findRoot(
      (charge) =>
        (charge - first[1]) * (last[0] - first[0]) - (last[1] - first[1]) * (target - first[0]),
      0,
      5000,
    );
  },
};
