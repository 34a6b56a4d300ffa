import { findOnly, formatFraction, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.6,
  variants: [
    { cups: 6, servings: 8, guests: 20 },
    { cups: 4, servings: 10, guests: 35 },
    { cups: 9, servings: 12, guests: 32 },
    { cups: 10, servings: 15, guests: 36 },
    { cups: 8, servings: 6, guests: 21 },
  ],
  build({ cups, servings, guests }) {
    const needed = (cups * guests) / servings;
    const answer = needed - cups;
    return {
      stem: `A soup recipe that makes ${servings} servings calls for ${cups} cups of stock. A cook who has exactly ${cups} cups of stock wants to make ${guests} servings in the same proportions. How many more cups of stock does the cook need?`,
      answer,
      solution: `Each serving takes ${formatFraction(cups / servings)} of a cup, so ${guests} servings take ${guests} × ${formatFraction(cups / servings)} = ${needed} cups. The cook already has ${cups} and needs ${answer} more.`,
      distractors: [
        [needed, 'is the total amount of stock, not the additional amount.'],
        [guests - servings, 'adds one cup for each extra serving.'],
        [needed + cups, 'adds the stock on hand instead of subtracting it.'],
        [guests - cups, 'subtracts cups from servings.'],
        [cups * (guests - servings), `uses ${cups} cups for each extra serving.`],
      ],
    };
  },
  verify: ({ cups, servings, guests }) =>
    findOnly(range(1, 100), (extra) => (cups + extra) * servings === cups * guests),
};
