import { findRoot, formatMoney } from '@ascentile/content/authoring';

export default {
  difficulty: -1.1,
  variants: [
    { staff: 45, rent: 25, printing: 18, rest: 6000 },
    { staff: 50, rent: 20, printing: 15, rest: 9000 },
    { staff: 40, rent: 30, printing: 22, rest: 4800 },
    { staff: 55, rent: 15, printing: 10, rest: 8000 },
    { staff: 48, rent: 24, printing: 12, rest: 12000 },
  ],
  build({ staff, rent, printing, rest }) {
    const restPercent = 100 - staff - rent - printing;
    const unit = rest / restPercent;
    const answer = staff * unit;
    return {
      stem: `A literary festival spent ${staff} percent of its budget on staff, ${rent} percent on rent, ${printing} percent on printing, and the remaining ${formatMoney(rest)} on prizes. How much did it spend on staff?`,
      answer,
      format: formatMoney,
      solution: `The three named percents total ${100 - restPercent}%, so prizes were ${restPercent}% of the budget. Then 1% is ${formatMoney(rest)} ÷ ${restPercent} = ${formatMoney(unit)}, and the ${staff}% for staff is ${formatMoney(answer)}.`,
      distractors: [
        [100 * unit, 'is the whole budget.'],
        [(rest * staff) / 100, `takes ${staff}% of the prize money.`],
        [rent * unit, 'is the amount spent on rent.'],
        [((100 * unit - rest) * staff) / 100, `takes ${staff}% of the budget without the prizes.`],
        [printing * unit, 'is the amount spent on printing.'],
      ],
    };
  },
  verify: ({ staff, rent, printing, rest }) =>
    findRoot(
      (amount) => amount * (1 + rent / staff + printing / staff) + rest - (100 * amount) / staff,
      0,
      1e6,
    ),
};
