import { findRoot, formatFraction, formatMoney } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { start: 8000, later: 12000, years: 6 },
    { start: 6400, later: 8000, years: 4 },
    { start: 5400, later: 7200, years: 5 },
    { start: 12500, later: 15000, years: 3 },
    { start: 4000, later: 10000, years: 12 },
  ],
  build({ start, later, years }) {
    const factor = later / start;
    const answer = later * factor ** 2;
    return {
      stem: `A deposit of ${formatMoney(start)} earned interest at a fixed rate, compounded annually, and grew to ${formatMoney(later)} in ${years} years. If the rate stays the same and no money is added or withdrawn, what will the balance be after ${2 * years} more years?`,
      answer,
      format: formatMoney,
      solution: `There is no need for the annual rate. Compounding multiplies the balance by the same factor in equal times, here ${formatFraction(factor)} every ${years} years. Two more such periods take it to ${formatMoney(later * factor)} and then to ${formatMoney(answer)}.`,
      distractors: [
        [
          later + 2 * (later - start),
          'adds the same number of dollars in each period, as simple interest would.',
        ],
        [later * factor, `is the balance ${2 * years} years after the original deposit.`],
        [later * (2 * factor - 1), 'doubles the percent growth instead of compounding it.'],
        [answer - start, 'is the total interest, not the balance.'],
        [2 * later, 'doubles the balance because the time doubles.'],
      ],
    };
  },
  verify({ start, later, years }) {
    const rate = findRoot((value) => start * (1 + value) ** years - later, 0, 1);
    return start * (1 + rate) ** (3 * years);
  },
};
