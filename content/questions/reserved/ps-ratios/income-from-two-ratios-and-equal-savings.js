import { findOnly, formatMoney, formatNumber, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { incomes: [5, 4], costs: [3, 2], saved: 1200 },
    { incomes: [7, 5], costs: [5, 3], saved: 1600 },
    { incomes: [4, 3], costs: [7, 5], saved: 600 },
  ],
  build({ incomes: [a, b], costs: [c, d], saved }) {
    const unit = (saved * (c - d)) / (b * c - a * d);
    return {
      stem: `The monthly incomes of Ines and Tobias are in the ratio ${a} : ${b}, and their monthly expenses are in the ratio ${c} : ${d}. If each has ${formatMoney(saved)} of income left after expenses, what is Ines's monthly income?`,
      answer: a * unit,
      format: formatMoney,
      solution: `Call the incomes ${a}x and ${b}x. Expenses are income minus ${formatNumber(saved)}, so cross-multiplying their ratio gives ${d}(${a}x − ${formatNumber(saved)}) = ${c}(${b}x − ${formatNumber(saved)}). Then x = ${formatNumber(unit)}, and Ines earns ${formatMoney(a * unit)}.`,
      distractors: [
        [b * unit, "is Tobias's income."],
        [a * unit - saved, 'is what Ines spends.'],
        [b * unit - saved, 'is what Tobias spends.'],
        [unit, 'is the value of one part of the income ratio.'],
        [a * saved, 'takes the amount left over to be one part of the income ratio.'],
      ],
    };
  },
  verify: ({ incomes: [a, b], costs: [c, d], saved }) =>
    findOnly(range(100, 20000, 100), (income) =>
      isClose(d * (income - saved), c * ((income * b) / a - saved)),
    ),
};
