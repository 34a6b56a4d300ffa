import { findRoot, formatMoney } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [
    { rate: 5, gap: 30 },
    { rate: 8, gap: 48 },
    { rate: 10, gap: 85 },
    { rate: 4, gap: 24 },
    { rate: 6, gap: 45 },
  ],
  build({ rate, gap }) {
    const firstInterest = (100 * gap) / rate;
    const answer = (100 * firstInterest) / rate;
    return {
      stem: `Imara put equal amounts into two accounts. One pays ${rate} percent simple annual interest, and the other pays ${rate} percent interest compounded annually. After 2 years with no other deposits or withdrawals, the balances differed by $${gap}. How much did she put into each account?`,
      answer,
      format: formatMoney,
      solution: `The accounts differ only by the second year's interest on the first year's interest. So $${gap} is ${rate}% of the first year's interest, which must be ${formatMoney(firstInterest)}. That in turn is ${rate}% of the deposit, which is ${formatMoney(answer)}.`,
      distractors: [
        [firstInterest, 'is the first year’s interest, not the deposit.'],
        [answer / 2, 'assumes that interest is earned on interest in both years.'],
        [2 * answer, 'is the total put into the two accounts.'],
        [firstInterest / 2, `treats $${gap} as two years of simple interest on the deposit.`],
        [answer + 2 * firstInterest, 'is the final balance of the simple-interest account.'],
      ],
    };
  },
  verify: ({ rate, gap }) =>
    findRoot(
      (deposit) => deposit * (1 + rate / 100) ** 2 - deposit * (1 + (2 * rate) / 100) - gap,
      0,
      1e6,
    ),
};
