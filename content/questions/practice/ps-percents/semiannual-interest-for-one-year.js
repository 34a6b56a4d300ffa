import { formatMoney } from '@ascentile/content/authoring';

export default {
  difficulty: -0.2,
  variants: [
    { deposit: 5000, rate: 8 },
    { deposit: 8000, rate: 10 },
    { deposit: 20000, rate: 6 },
    { deposit: 2500, rate: 12 },
    { deposit: 15000, rate: 4 },
  ],
  build({ deposit, rate }) {
    const first = (deposit * rate) / 200;
    const second = ((deposit + first) * rate) / 200;
    const answer = first + second;
    return {
      stem: `A choir deposited ${formatMoney(deposit)} in an account that pays interest at an annual rate of ${rate} percent, compounded semiannually. If it made no other deposits or withdrawals, how much interest did the account earn in the first year?`,
      answer,
      format: formatMoney,
      solution: `Each half year pays half the annual rate, or ${rate / 2}%. The first half earns ${formatMoney(first)}, raising the balance to ${formatMoney(deposit + first)}. The second half earns ${rate / 2}% of that, or ${formatMoney(second)}. The total is ${formatMoney(answer)}.`,
      distractors: [
        [2 * first, 'is simple interest, with no compounding.'],
        [deposit * ((1 + rate / 100) ** 2 - 1), `compounds the full ${rate}% in each half year.`],
        [2 * second, 'uses the larger, second payment for both halves.'],
        [4 * first, 'pays a full year of simple interest twice.'],
        [deposit + answer, 'is the final balance, not the interest.'],
      ],
    };
  },
  verify: ({ deposit, rate }) => deposit * (1 + rate / 200) ** 2 - deposit,
};
