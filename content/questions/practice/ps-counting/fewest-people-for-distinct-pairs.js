import { binomial, listCombinations, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  variants: [{ needed: 40 }, { needed: 60 }, { needed: 25 }, { needed: 70 }, { needed: 100 }],
  build({ needed }) {
    const findLeast = (countCodes) => range(1, 200).find((n) => countCodes(n) >= needed);
    const answer = findLeast((n) => binomial(n, 2));
    return {
      stem: `A ranger station must send out a different pair of rangers on each of ${needed} nights. A ranger may serve on many nights, but no two rangers may serve together twice. What is the least number of rangers that the station needs?`,
      answer,
      solution: `With n rangers there are n(n − 1)/2 different pairs. Test values near the target: ${answer - 1} rangers make only ${binomial(answer - 1, 2)} pairs, while ${answer} make ${binomial(answer, 2)}, which is enough for ${needed} nights.`,
      distractors: [
        [answer - 1, `gives only ${binomial(answer - 1, 2)} pairs.`],
        [findLeast((n) => n * (n - 1)), 'counts each pair twice, once in each order.'],
        [findLeast((n) => 2 ** n), 'counts groups of every size instead of pairs.'],
        [Math.ceil(needed / 2), 'simply halves the number of nights.'],
        [needed + 1, 'pairs one ranger with a new partner every night.'],
      ],
    };
  },
  verify: ({ needed }) =>
    range(2, 30).find((count) => listCombinations(range(1, count), 2).length >= needed),
};
