import { binomial, formatCount, formatFraction, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  variants: [
    { days: 4, rainy: 2, chance: 1 / 3 },
    { days: 5, rainy: 3, chance: 1 / 2 },
    { days: 4, rainy: 3, chance: 2 / 3 },
    { days: 3, rainy: 2, chance: 1 / 4 },
    { days: 5, rainy: 2, chance: 1 / 3 },
  ],
  build({ days, rainy, chance }) {
    const oneOrder = chance ** rainy * (1 - chance) ** (days - rainy);
    const orders = binomial(days, rainy);
    return {
      stem: `On each day of a ${days}-day festival, the probability of rain is ${formatFraction(chance)}, independently of the weather on the other days. What is the probability that it rains on exactly ${rainy} of the days?`,
      answer: orders * oneOrder,
      format: formatFraction,
      solution: `Any one pattern of ${rainy} wet days and ${formatCount(days - rainy, 'dry day')} has probability ${formatFraction(oneOrder)}, the product of ${formatFraction(chance)} for each wet day and ${formatFraction(1 - chance)} for each dry day. The wet days can be chosen in C(${days}, ${rainy}) = ${orders} ways, so the probability is ${formatFraction(orders * oneOrder)}.`,
      distractors: [
        [oneOrder, 'counts only one order of wet and dry days.'],
        [chance ** rainy, 'multiplies the chances for the wet days and ignores the rest.'],
        [rainy / days, 'is the fraction of days that are wet, not a probability of that outcome.'],
        [1 - orders * oneOrder, 'is the probability of any other number of wet days.'],
        [1 / (days + 1), `treats the ${days + 1} possible numbers of wet days as equally likely.`],
      ],
    };
  },
  verify({ days, rainy, chance }) {
    const dayOutcomes = range(1, 12).map((slot) => Number(slot <= Math.round(12 * chance)));
    let counts = [1];
    for (let day = 0; day < days; day++) {
      const previous = counts;
      counts = range(0, day + 1).map((wet) =>
        sum(dayOutcomes.map((outcome) => previous[wet - outcome] ?? 0)),
      );
    }
    return counts[rainy] / sum(counts);
  },
};
