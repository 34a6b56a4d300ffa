import { formatNumber, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  variants: [
    { first: 3, second: 8, count: 100 },
    { first: 4, second: 11, count: 63 },
    { first: 2, second: 9, count: 82 },
    { first: 5, second: 12, count: 75 },
    { first: 7, second: 10, count: 53 },
  ],
  build({ first, second, count }) {
    const cycle = [first, second, second - first, -first, -second, first - second];
    const remainder = count % 6;
    const sumFirst = (length) => sum(cycle.slice(0, length));
    return {
      stem: `The first two terms of a sequence are ${first} and ${second}, in that order. Each later term equals the term just before it minus the term two places before it. What is the sum of the first ${count} terms?`,
      answer: sumFirst(remainder),
      solution: `Write out terms until they repeat: ${cycle.map(formatNumber).join(', ')}, then ${first}, ${second} again. Each block of six adds to zero. Since ${count} = 6 × ${Math.floor(count / 6)} + ${remainder}, only the first ${remainder} terms of one more block remain, and their sum is ${formatNumber(sumFirst(remainder))}.`,
      distractors: [
        [cycle[remainder - 1], 'is the last term, not the sum of the terms.'],
        [0, 'assumes that the terms form complete blocks with none left over.'],
        [sumFirst(remainder - 1), 'stops one term short in the final block.'],
        [sumFirst(remainder + 1), 'takes one term too many from the final block.'],
        [
          sumFirst(3) * Math.floor(count / 3),
          'repeats the first three terms without their changes of sign.',
        ],
        [first + second, 'assumes that everything after the first two terms cancels.'],
      ],
    };
  },
  verify({ first, second, count }) {
    const terms = [first, second];
    while (terms.length < count) terms.push(terms.at(-1) - terms.at(-2));
    return sum(terms);
  },
};
