import { findOnly, formatMoney, formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: -2,
  variants: [
    { total: 960, deposit: 240, months: 8 },
    { total: 900, deposit: 180, months: 6 },
    { total: 1200, deposit: 300, months: 10 },
  ],
  build: ({ total, deposit, months }) => ({
    stem: `Marisol bought a sofa for a total of ${formatMoney(total)}. She paid a deposit of $${deposit} and paid the rest in ${months} equal monthly installments, with no interest. How much was each installment?`,
    answer: (total - deposit) / months,
    format: formatMoney,
    solution: `If each installment is x dollars, then ${deposit} + ${months}x = ${formatNumber(total)}. Subtract the deposit first, leaving ${total - deposit}, and then divide by ${months} to get ${(total - deposit) / months}.`,
    distractors: [
      [total / months, 'spreads the whole price over the installments, ignoring the deposit.'],
      [(total + deposit) / months, 'adds the deposit to the price instead of subtracting it.'],
      [total - deposit, 'is the total of all the installments.'],
      [total - deposit / months, 'divides only the deposit by the number of months.'],
    ],
  }),
  verify: ({ total, deposit, months }) =>
    findOnly(range(1, total), (payment) => deposit + months * payment === total),
};
