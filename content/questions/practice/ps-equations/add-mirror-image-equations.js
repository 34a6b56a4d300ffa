import { findOnly, listSequences, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  variants: [
    { a: 5, b: 3, first: 74, second: 62 },
    { a: 7, b: 3, first: 96, second: 64 },
    { a: 4, b: 2, first: 58, second: 50 },
    { a: 5, b: 2, first: 79, second: 61 },
    { a: 6, b: 4, first: 98, second: 82 },
  ],
  build({ a, b, first, second }) {
    const total = first + second;
    const answer = total / (a + b);
    return {
      stem: `A load of ${a} large sacks and ${b} small sacks of rice weighs ${first} pounds, and a load of ${b} large sacks and ${a} small sacks weighs ${second} pounds. What is the combined weight, in pounds, of one large sack and one small sack?`,
      answer,
      solution: `The question asks for a sum, so add the loads instead of solving for each sack. Together they hold ${a + b} sacks of each size and weigh ${total} pounds. One sack of each size weighs ${total}/${a + b} = ${answer} pounds.`,
      distractors: [
        [total / 2, 'is the average weight of the two loads.'],
        [2 * answer, 'is the weight of two sacks of each size.'],
        [answer + (first - second) / (a - b), 'is the weight of two large sacks.'],
        [total, `adds the loads but does not divide by ${a + b}.`],
      ],
    };
  },
  verify: ({ a, b, first, second }) =>
    sum(
      findOnly(
        listSequences(range(0.5, 20, 0.5), 2),
        ([large, small]) => a * large + b * small === first && b * large + a * small === second,
      ),
    ),
};
