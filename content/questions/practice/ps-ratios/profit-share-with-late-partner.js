import { formatFraction, formatMoney, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { first: 20, second: 30, delay: 6, profit: 21000 },
    { first: 30, second: 60, delay: 8, profit: 18000 },
    { first: 40, second: 60, delay: 9, profit: 22000 },
    { first: 10, second: 40, delay: 3, profit: 28000 },
    { first: 30, second: 20, delay: 3, profit: 21000 },
  ],
  build({ first, second, delay, profit }) {
    const months = 12 - delay;
    const computeShare = (own, other) => (profit * own) / (own + other);
    const answer = computeShare(second * months, first * 12);
    return {
      stem: `Odile started a business with an investment of ${formatMoney(1000 * first)}, and ${delay} months later Rafiq joined her with an investment of ${formatMoney(1000 * second)}. The profit of ${formatMoney(profit)} for the first 12 months was divided in proportion to the product of each investment and the time for which it was invested. What was Rafiq's share?`,
      answer,
      format: formatMoney,
      solution: `Rafiq's money was invested for ${months} months. In thousands of dollars times months, Odile has ${first} × 12 = ${first * 12} and Rafiq has ${second} × ${months} = ${second * months}. His share is ${formatFraction(answer / profit)} of the profit, or ${formatMoney(answer)}.`,
      distractors: [
        [computeShare(second, first), 'divides the profit by investment alone.'],
        [profit - answer, 'is Odile’s share.'],
        [computeShare(months, 12), 'divides the profit by time alone.'],
        [
          (computeShare(second, first) * months) / 12,
          'prorates his share of the capital without recomputing the total.',
        ],
        [(profit * months) / 12, `gives him all the profit for ${months} of the 12 months.`],
        [profit / 2, 'divides the profit equally.'],
      ],
    };
  },
  verify({ first, second, delay, profit }) {
    const balances = range(1, 12).map((month) => (month > delay ? second : 0));
    return (profit * sum(balances)) / sum(balances.map((balance) => balance + first));
  },
};
