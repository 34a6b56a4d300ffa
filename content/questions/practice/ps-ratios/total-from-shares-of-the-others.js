import { findRoot, formatFraction, formatMoney } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  variants: [
    { first: 2, second: 3, rest: 3000 },
    { first: 3, second: 4, rest: 5500 },
    { first: 2, second: 5, rest: 4500 },
    { first: 4, second: 5, rest: 20900 },
    { first: 3, second: 5, rest: 4900 },
  ],
  build({ first, second, rest }) {
    const share = 1 - 1 / (first + 1) - 1 / (second + 1);
    const answer = rest / share;
    return {
      stem: `Three neighbors paid the whole cost of a well. Anselm paid 1/${first} as much as the other two together, and Bettina paid 1/${second} as much as the other two together. If Corwin paid the remaining ${formatMoney(rest)}, what was the cost of the well?`,
      answer,
      format: formatMoney,
      solution: `Turn each part-to-part ratio into a share of the whole. Anselm's ratio to the others is 1 : ${first}, so he paid 1/${first + 1} of the cost. Likewise Bettina paid 1/${second + 1}. Corwin paid the other ${formatFraction(share)}, so the cost was ${formatMoney(answer)}.`,
      distractors: [
        [
          rest / (1 - 1 / first - 1 / second),
          'treats the given fractions as shares of the whole cost.',
        ],
        [answer - rest, 'is what Anselm and Bettina paid together.'],
        [3 * rest, 'assumes that the three paid equally.'],
        [(answer * first) / (first + 1), 'is what Bettina and Corwin paid together.'],
        [(answer * second) / (second + 1), 'is what Anselm and Corwin paid together.'],
      ],
    };
  },
  verify({ first, second, rest }) {
    const anselm = findRoot((paid) => paid - ((paid + rest) / second + rest) / first, 0, 1e6);
    return anselm + (anselm + rest) / second + rest;
  },
};
