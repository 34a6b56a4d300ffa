import { formatMoney, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1,
  variants: [
    { base: 2000, percent: 5, threshold: 8000, goal: 3200 },
    { base: 1800, percent: 4, threshold: 10000, goal: 3000 },
    { base: 2400, percent: 8, threshold: 5000, goal: 4000 },
    { base: 1500, percent: 6, threshold: 12000, goal: 3600 },
    { base: 3000, percent: 10, threshold: 6000, goal: 4800 },
  ],
  build({ base, percent, threshold, goal }) {
    const extraSales = ((goal - base) * 100) / percent;
    return {
      stem: `Each month a sales agent is paid ${formatMoney(base)} plus a commission of ${percent} percent of the amount by which her sales exceed ${formatMoney(threshold)}. What is the least amount of sales in a month for which she is paid at least ${formatMoney(goal)}?`,
      answer: threshold + extraSales,
      format: formatMoney,
      solution: `The commission must be at least ${formatMoney(goal)} − ${formatMoney(base)} = ${formatMoney(goal - base)}. That is ${percent}% of ${formatMoney(extraSales)}, which is the amount by which her sales must exceed ${formatMoney(threshold)}. So she needs sales of at least ${formatMoney(threshold + extraSales)}.`,
      distractors: [
        [extraSales, `forgets that the first ${formatMoney(threshold)} earns no commission.`],
        [(goal * 100) / percent, 'ignores both the base pay and the threshold.'],
        [
          threshold + (goal * 100) / percent,
          `has the commission supply the whole ${formatMoney(goal)}.`,
        ],
        [
          threshold + ((goal + base) * 100) / percent,
          'adds the base pay to the goal instead of subtracting it.',
        ],
      ],
    };
  },
  verify: ({ base, percent, threshold, goal }) =>
    range(threshold, 100000, 500).find(
      (sales) => base + ((sales - threshold) * percent) / 100 >= goal,
    ),
};
