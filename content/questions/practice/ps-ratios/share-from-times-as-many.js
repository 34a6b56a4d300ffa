import { findRoot, formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: -0.9,
  variants: [
    { first: 3, second: 2 },
    { first: 2, second: 4 },
    { first: 4, second: 3 },
    { first: 2, second: 5 },
    { first: 5, second: 2 },
  ],
  build({ first, second }) {
    const sedans = first * second;
    const total = sedans + second + 1;
    const answer = second / total;
    return {
      stem: `A rental lot has only sedans, vans, and trucks. It has ${first} times as many sedans as vans and ${second} times as many vans as trucks. What fraction of the vehicles on the lot are vans?`,
      answer,
      format: formatFraction,
      solution: `Start from the smallest group. For each truck there are ${second} vans and ${first} × ${second} = ${sedans} sedans, or ${total} vehicles in all. Vans are ${formatFraction(answer)} of them.`,
      distractors: [
        [
          second / (first + second + 1),
          `uses ${first} : ${second} : 1, comparing the sedans with the trucks instead of the vans.`,
        ],
        [
          second / (sedans + 1),
          'compares the vans with the other vehicles instead of with all of them.',
        ],
        [1 / (first + 1), 'leaves the trucks out of the total.'],
        [sedans / total, 'is the fraction that are sedans.'],
        [second / (second + 1), 'leaves the sedans out of the total.'],
      ],
    };
  },
  verify: ({ first, second }) => findRoot((vans) => first * vans + vans + vans / second - 1, 0, 1),
};
