import { findRoot, formatMoney } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  variants: [{ amount: 4.5 }, { amount: 7.2 }, { amount: 2.7 }],
  build({ amount }) {
    const excess = 99 * amount;
    return {
      stem: `In entering the cost of a part, a clerk placed the decimal point two places too far to the right. As a result, the amount entered was ${formatMoney(excess)} more than the correct cost. What amount did the clerk enter?`,
      answer: 100 * amount,
      format: (value) => formatMoney(Math.round(value * 100) / 100),
      solution: `Moving the point two places to the right multiplies the cost c by 100. The error is 100c − c = 99c = ${formatMoney(excess)}, so c = ${formatMoney(amount)} and the entry was ${formatMoney(100 * amount)}.`,
      distractors: [
        [amount, 'is the correct cost, not the amount entered.'],
        [excess / 9, 'moves the point only one place and then reports the cost.'],
        [excess - amount, 'subtracts the correct cost from the error instead of adding it.'],
        [10 * amount, 'finds the cost but moves its point only one place.'],
      ],
    };
  },
  verify: ({ amount }) => findRoot((entry) => entry - entry / 100 - 99 * amount, 0, 10000),
};
