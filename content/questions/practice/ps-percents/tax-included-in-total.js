import { findOnly, formatMoney, formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  variants: [
    { total: 1350, rate: 8 },
    { total: 920, rate: 15 },
    { total: 700, rate: 12 },
    { total: 1260, rate: 5 },
    { total: 870, rate: 20 },
  ],
  build({ total, rate }) {
    const answer = (total * 100) / (100 + rate);
    return {
      stem: `A guest's bill at an inn came to ${formatMoney(total)}, which consisted of the room charge and a tax equal to ${rate} percent of the room charge. What was the room charge?`,
      answer,
      format: formatMoney,
      solution: `The tax is a percent of the room charge, not of the bill, so the bill is ${100 + rate}% of the charge. To undo an increase, divide: ${formatMoney(total)} ÷ ${formatNumber(1 + rate / 100)} = ${formatMoney(answer)}.`,
      distractors: [
        [total * (1 - rate / 100), `takes ${rate}% off the whole bill, which is too large a base.`],
        [total - rate, 'subtracts the tax rate as if it were a number of dollars.'],
        [total * (1 + rate / 100), 'adds tax to a bill that already includes it.'],
        [2 * answer - total, 'removes the tax twice.'],
        [total - answer, 'is the tax, not the room charge.'],
        [(total * rate) / 100, `is ${rate}% of the bill.`],
      ],
    };
  },
  verify: ({ total, rate }) =>
    findOnly(range(1, total), (charge) => 100 * (total - charge) === rate * charge),
};
