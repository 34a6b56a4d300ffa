import { findRoot, formatMoney, formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.8,
  variants: [
    { loan: 4200, rate: 10 },
    { loan: 5500, rate: 20 },
    { loan: 8200, rate: 5 },
    { loan: 3600, rate: 25 },
    { loan: 10500, rate: 10 },
  ],
  build({ loan, rate }) {
    const factor = 1 + rate / 100;
    const grown = loan * factor ** 2;
    const answer = grown / (1 + factor);
    return {
      stem: `A potter borrows ${formatMoney(loan)} to buy a kiln. At the end of each year, interest of ${rate} percent is added to the amount owed, and the potter then makes a payment. If two equal annual payments repay the loan exactly, how much is each payment?`,
      answer,
      format: formatMoney,
      solution: `After the first payment p, the debt is ${formatNumber(loan * factor)} − p. With a year's interest, that must equal the second payment: ${formatNumber(factor)}(${formatNumber(loan * factor)} − p) = p. So ${formatNumber(1 + factor)}p = ${formatNumber(grown)}, and p = ${formatMoney(answer)}.`,
      distractors: [
        [
          grown / 2,
          'charges two years of compound interest on the whole loan, ignoring the first payment.',
        ],
        [(loan * factor) / 2, 'charges only one year of interest.'],
        [
          (loan * (1 + (2 * rate) / 100)) / 2,
          'charges two years of simple interest on the whole loan.',
        ],
        [
          (loan * (1 + (1.5 * rate) / 100)) / 2,
          'assumes that exactly half the loan is owed in the second year.',
        ],
        [loan / 2, 'ignores the interest.'],
      ],
    };
  },
  verify: ({ loan, rate }) =>
    findRoot(
      (payment) => range(1, 2).reduce((debt) => debt + (debt * rate) / 100 - payment, loan),
      0,
      loan,
    ),
};
