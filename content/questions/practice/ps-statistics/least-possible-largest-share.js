import { range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  variants: [
    { count: 6, total: 100 },
    { count: 5, total: 83 },
    { count: 8, total: 150 },
    { count: 7, total: 129 },
    { count: 6, total: 136 },
  ],
  build({ count, total }) {
    const sumRun = (top) => sum(range(top - count + 1, top));
    const answer = Math.ceil(total / count + (count - 1) / 2);
    return {
      stem: `Last year the ${count} agents at a realty office sold a total of ${total} houses. Each agent sold at least one house, and no two sold the same number. What is the least number of houses that the top-selling agent could have sold?`,
      answer,
      solution: `To hold the top figure down, pack the others just beneath it. If the top agent sold ${answer - 1}, the total could be at most ${answer - count} + … + ${answer - 1} = ${sumRun(answer - 1)}, which is too few. A top figure of ${answer} allows up to ${sumRun(answer)}, and lowering the smallest figure brings that to ${total}.`,
      distractors: [
        [answer - 1, `rounds down and accounts for only ${sumRun(answer - 1)} houses.`],
        [Math.ceil(total / count), 'shares the sales almost equally, which needs ties.'],
        [
          total - sum(range(1, count - 1)),
          'is the greatest number that the top agent could have sold.',
        ],
        [answer - count, 'is the most that the lowest-selling agent could have sold.'],
      ],
    };
  },
  verify({ count, total }) {
    const sales = range(1, count);
    for (let step = 0; sum(sales) < total; step++) sales[count - 1 - (step % count)]++;
    return Math.max(...sales);
  },
};
