import {
  binomial,
  formatCount,
  formatFraction,
  listCombinations,
  mean,
  range,
  sum,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  variants: [{ total: 7 }, { total: 9 }, { total: 5 }, { total: 11 }, { total: 13 }],
  build({ total }) {
    const odds = (total + 1) / 2;
    const evens = total - odds;
    const allOdd = binomial(odds, 3);
    const oneOdd = odds * binomial(evens, 2);
    const all = binomial(total, 3);
    return {
      stem: `Three cards are drawn at random, without replacement, from ${total} cards numbered 1 through ${total}. What is the probability that the sum of the three numbers drawn is odd?`,
      answer: (allOdd + oneOdd) / all,
      format: formatFraction,
      solution: `There are ${odds} odd cards and ${evens} even cards. An odd sum needs three odd cards (${formatCount(allOdd, 'way')}) or one odd and two even (${odds} × ${binomial(evens, 2)} = ${oneOdd} ways). That is ${allOdd + oneOdd} of the C(${total}, 3) = ${all} possible draws.`,
      distractors: [
        [1 / 2, 'assumes that odd and even sums are equally likely.'],
        [oneOdd / all, 'omits the draws with three odd cards.'],
        [allOdd / all, 'omits the draws with one odd card and two even cards.'],
        [1 - (allOdd + oneOdd) / all, 'is the probability of an even sum.'],
        [(allOdd + oneOdd / 3) / all, 'requires a lone odd card to be the first one drawn.'],
      ],
    };
  },
  verify: ({ total }) => mean(listCombinations(range(1, total), 3).map((cards) => sum(cards) % 2)),
};
