import { findOnly, formatMoney, formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { total: 540, rate: 8 },
    { total: 690, rate: 15 },
    { total: 840, rate: 12 },
    { total: 420, rate: 5 },
    { total: 960, rate: 20 },
  ],
  build({ total, rate }) {
    const charge = (total * 100) / (100 + rate);
    const answer = total - charge;
    return {
      stem: `A guest's bill at an inn came to ${formatMoney(total)}, which consisted of the room charge and a tax equal to ${rate} percent of the room charge. How much of the bill was tax?`,
      answer,
      format: formatMoney,
      solution: `The bill is ${100 + rate}% of the room charge, so the charge was ${formatMoney(total)} ÷ ${formatNumber(1 + rate / 100)} = ${formatMoney(charge)}. The tax is the rest of the bill: ${formatMoney(total)} − ${formatMoney(charge)} = ${formatMoney(answer)}.`,
      distractors: [
        [(total * rate) / 100, `takes ${rate}% of the whole bill, which already includes the tax.`],
        [charge, 'is the room charge, not the tax.'],
        [
          (total * (1 - rate / 100) * rate) / 100,
          `finds the room charge by taking ${rate}% off the bill, and then taxes that.`,
        ],
        [total * (1 - rate / 100), `is the bill reduced by ${rate}%.`],
        [rate, 'reads the tax rate as a number of dollars.'],
      ],
    };
  },
  verify: ({ total, rate }) =>
    findOnly(range(1, total), (tax) => 100 * tax === rate * (total - tax)),
};
