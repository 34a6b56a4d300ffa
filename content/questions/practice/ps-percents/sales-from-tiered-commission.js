import { findRoot, formatMoney } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  variants: [
    { salary: 500, low: 4, high: 10, threshold: 5000, pay: 1100 },
    { salary: 600, low: 3, high: 5, threshold: 8000, pay: 1140 },
    { salary: 400, low: 5, high: 8, threshold: 4000, pay: 1160 },
    { salary: 750, low: 2, high: 6, threshold: 9000, pay: 1230 },
    { salary: 360, low: 6, high: 12, threshold: 6000, pay: 1260 },
  ],
  build({ salary, low, high, threshold, pay }) {
    const firstTier = (threshold * low) / 100;
    const rest = pay - salary - firstTier;
    const excess = (100 * rest) / high;
    const answer = threshold + excess;
    return {
      stem: `Each week a sales agent is paid ${formatMoney(salary)}, plus ${low} percent of the first ${formatMoney(threshold)} of his sales, plus ${high} percent of his sales in excess of ${formatMoney(threshold)}. If he was paid ${formatMoney(pay)} last week, what were his total sales for the week?`,
      answer,
      format: formatMoney,
      solution: `Remove the fixed pay and the ${formatMoney(firstTier)} earned on the first ${formatMoney(threshold)}, leaving ${formatMoney(rest)}. That is ${high}% of the excess sales, which were ${formatMoney(excess)}. Total sales were ${formatMoney(threshold)} + ${formatMoney(excess)} = ${formatMoney(answer)}.`,
      distractors: [
        [excess, `is only the part of the sales above ${formatMoney(threshold)}.`],
        [
          threshold + (100 * (pay - salary)) / high,
          'forgets to remove the commission on the first tier.',
        ],
        [threshold + (100 * (pay - firstTier)) / high, 'forgets to remove the fixed pay.'],
        [threshold + (100 * pay) / high, 'treats all of the pay as commission on the excess.'],
        [threshold + (100 * rest) / low, `applies the ${low}% rate to all of the sales.`],
      ],
    };
  },
  verify: ({ salary, low, high, threshold, pay }) =>
    findRoot(
      (sales) =>
        salary +
        (Math.min(sales, threshold) * low) / 100 +
        (Math.max(0, sales - threshold) * high) / 100 -
        pay,
      0,
      1e6,
    ),
};
