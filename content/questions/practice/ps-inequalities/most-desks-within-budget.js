import { formatMoney, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { deskPrice: 200, chairPrice: 50, chairsPerDesk: 2, spares: 6, budget: 4000 },
    { deskPrice: 150, chairPrice: 40, chairsPerDesk: 3, spares: 5, budget: 5000 },
    { deskPrice: 300, chairPrice: 60, chairsPerDesk: 2, spares: 10, budget: 7000 },
    { deskPrice: 250, chairPrice: 50, chairsPerDesk: 4, spares: 8, budget: 6000 },
    { deskPrice: 180, chairPrice: 30, chairsPerDesk: 3, spares: 12, budget: 4500 },
  ],
  build({ deskPrice, chairPrice, chairsPerDesk, spares, budget }) {
    const bundle = deskPrice + chairsPerDesk * chairPrice;
    const available = budget - spares * chairPrice;
    const answer = Math.floor(available / bundle);
    return {
      stem: `A school can spend at most ${formatMoney(budget)} on d desks at ${formatMoney(deskPrice)} each and c chairs at ${formatMoney(chairPrice)} each. If its furnishing rules require that c ≥ ${chairsPerDesk}d + ${spares}, what is the greatest number of desks that the school can buy?`,
      answer,
      solution: `To afford the most desks, buy the fewest chairs allowed. The ${spares} extra chairs leave ${formatMoney(available)}, and each desk with its ${chairsPerDesk} chairs costs ${formatMoney(bundle)}. Since ${answer} such sets cost ${formatMoney(answer * bundle)} and one more would be too many, the answer is ${answer}.`,
      distractors: [
        [answer + 1, 'rounds up and goes over the budget.'],
        [Math.floor(available / (deskPrice + chairPrice)), 'buys just one chair for each desk.'],
        [Math.floor(available / deskPrice), `pays for only the ${spares} extra chairs.`],
        [Math.floor(budget / deskPrice), 'spends the whole budget on desks.'],
        [chairsPerDesk * answer + spares, 'is the number of chairs required.'],
      ],
    };
  },
  verify: ({ deskPrice, chairPrice, chairsPerDesk, spares, budget }) =>
    range(0, 60).findLast((desks) =>
      range(0, 150).some(
        (chairs) =>
          chairs >= chairsPerDesk * desks + spares &&
          desks * deskPrice + chairs * chairPrice <= budget,
      ),
    ),
};
