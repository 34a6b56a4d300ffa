import { binomial, countWhere, listSequences, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 2.1,
  variants: [
    { total: 12, minimum: 2 },
    { total: 14, minimum: 2 },
    { total: 16, minimum: 3 },
    { total: 11, minimum: 2 },
    { total: 18, minimum: 3 },
  ],
  build({ total, minimum }) {
    const spare = total - 3 * minimum;
    return {
      stem: `A library system will distribute ${total} identical laptops among its three branches. If all the laptops are distributed and each branch must receive at least ${minimum}, how many different distributions are possible?`,
      answer: binomial(spare + 2, 2),
      solution: `First give each branch its ${minimum}, leaving ${spare} laptops to share freely. Picture them in a row with 2 dividers that split the row into three shares, some possibly empty. Choosing the dividers' places among the ${spare + 2} positions gives C(${spare + 2}, 2) = ${binomial(spare + 2, 2)}.`,
      distractors: [
        [binomial(total - 1, 2), 'guarantees each branch only one laptop.'],
        [binomial(total + 2, 2), 'ignores the minimum altogether.'],
        [binomial(spare - 1, 2), 'makes every branch take at least one of the spare laptops too.'],
        [binomial(spare + 3, 3), 'uses three dividers, although two make three shares.'],
        [(spare + 2) * (spare + 1), 'treats the two dividers as different from each other.'],
      ],
    };
  },
  verify: ({ total, minimum }) =>
    countWhere(listSequences(range(minimum, total), 3), (shares) => sum(shares) === total),
};
