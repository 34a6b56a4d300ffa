import {
  binomial,
  countWhere,
  formatPower,
  listSequences,
  sum,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [{ count: 5 }, { count: 6 }, { count: 7 }, { count: 8 }, { count: 9 }],
  build({ count }) {
    const all = 2 ** count;
    return {
      stem: `An insurer offers ${count} optional riders and gives a discount to any customer who buys at least two of them. How many different combinations of riders qualify for the discount?`,
      answer: all - count - 1,
      solution: `Each rider is either bought or not, so there are ${formatPower(2, count)} = ${all} combinations. Remove those that do not qualify: 1 with no rider and ${count} with exactly one. That leaves ${all - count - 1}.`,
      distractors: [
        [all - count, 'forgets to remove the combination with no riders.'],
        [all - 1, 'includes the single riders.'],
        [binomial(count, 2), 'counts only the combinations of exactly two.'],
        [all, 'counts every combination, qualifying or not.'],
      ],
    };
  },
  verify: ({ count }) => countWhere(listSequences([0, 1], count), (flags) => sum(flags) >= 2),
};
