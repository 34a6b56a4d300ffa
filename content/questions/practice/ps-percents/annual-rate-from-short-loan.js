import {
  findRoot,
  formatFraction,
  formatMoney,
  formatPercent,
  range,
  sum,
} from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  variants: [
    { loan: 4000, months: 9, interest: 180 },
    { loan: 6000, months: 8, interest: 360 },
    { loan: 2000, months: 6, interest: 72 },
    { loan: 8000, months: 3, interest: 240 },
    { loan: 5000, months: 4, interest: 150 },
  ],
  build({ loan, months, interest }) {
    const periodRate = (100 * interest) / loan;
    const answer = (periodRate * 12) / months;
    return {
      stem: `A caterer borrowed ${formatMoney(loan)} at simple annual interest and settled the loan ${months} months later with a single payment of ${formatMoney(loan + interest)}. What was the annual interest rate on the loan?`,
      answer,
      format: formatPercent,
      solution: `The interest was ${formatMoney(interest)}, which is ${formatPercent(periodRate)} of the loan. That covers only ${formatFraction(months / 12)} of a year, so the rate for a full year is ${formatPercent(periodRate)} × ${formatFraction(12 / months)} = ${formatPercent(answer)}.`,
      distractors: [
        [periodRate, `is the rate for ${months} months, not for a year.`],
        [(periodRate * months) / 12, 'multiplies by the fraction of a year instead of dividing.'],
        [periodRate / months, 'is the monthly rate.'],
        [periodRate * 12, 'treats the interest as the charge for one month.'],
        [periodRate * months, 'multiplies by the number of months.'],
      ],
    };
  },
  verify: ({ loan, months, interest }) =>
    findRoot((rate) => sum(range(1, months).map(() => (loan * rate) / 1200)) - interest, 0, 100),
};
