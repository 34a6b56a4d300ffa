import { findRoot, formatMoney, formatNumber, formatPercent } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  variants: [
    { second: 660, third: 726 },
    { second: 420, third: 441 },
    { second: 1200, third: 1440 },
    { second: 1350, third: 1458 },
    { second: 990, third: 1089 },
  ],
  build({ second, third }) {
    const rate = (third - second) / second;
    const balance = second / rate;
    const answer = balance / (1 + rate);
    return {
      stem: `A single deposit was made into an account that pays interest at a fixed rate, compounded annually. The account earned ${formatMoney(second)} in interest during the second year and ${formatMoney(third)} during the third year. If nothing was withdrawn, what was the amount of the deposit?`,
      answer,
      format: formatMoney,
      solution: `The extra ${formatMoney(third - second)} in the third year is interest on the second year's ${formatMoney(second)}, so the rate is ${formatPercent(100 * rate)}. The second year therefore began with ${formatMoney(balance)}. That includes one year's growth, so the deposit was ${formatMoney(balance)} ÷ ${formatNumber(1 + rate)} = ${formatMoney(answer)}.`,
      distractors: [
        [balance, 'is the balance at the start of the second year.'],
        [third / rate, 'is the balance at the start of the third year.'],
        [third / rate + third, 'is the balance at the end of the third year.'],
        [
          (second + third) / rate,
          'treats the two years of interest as one year of interest on the deposit.',
        ],
      ],
    };
  },
  verify({ second, third }) {
    const getBalance = (year) => (third / second) ** year;
    return findRoot((deposit) => deposit * (getBalance(3) - getBalance(2)) - third, 0, 1e6);
  },
};
