import { findRoot, formatFraction, formatMoney } from '@ascentile/content/authoring';

export default {
  difficulty: 0.1,
  variants: [
    { first: 1 / 4, second: 1 / 3, left: 6000 },
    { first: 1 / 3, second: 2 / 5, left: 7200 },
    { first: 2 / 5, second: 1 / 3, left: 4800 },
    { first: 1 / 5, second: 1 / 2, left: 7200 },
    { first: 1 / 2, second: 1 / 4, left: 9000 },
  ],
  build({ first, second, left }) {
    const leftShare = (1 - first) * (1 - second);
    const answer = left / leftShare;
    return {
      stem: `A laboratory spent ${formatFraction(first)} of a grant on equipment and then spent ${formatFraction(second)} of the remainder on travel. If ${formatMoney(left)} of the grant was left after these two expenses, what was the amount of the grant?`,
      answer,
      format: formatMoney,
      solution: `Track what is kept, not what is spent. After the equipment, ${formatFraction(1 - first)} of the grant remained, and the travel left ${formatFraction(1 - second)} of that. The product, ${formatFraction(leftShare)} of the grant, is ${formatMoney(left)}, so the grant was ${formatMoney(answer)}.`,
      distractors: [
        [left / (1 - first - second), 'takes both fractions from the whole grant.'],
        [left / (1 - second), 'is the amount that remained after the equipment was bought.'],
        [left / (first * second), 'multiplies the fractions spent instead of the fractions kept.'],
        [
          left * (1 + first) * (1 + second),
          'adds the fractions back to the smaller, final amount.',
        ],
        [left / (1 - first), 'undoes the equipment purchase but not the travel.'],
      ],
    };
  },
  verify: ({ first, second, left }) =>
    findRoot(
      (grant) => {
        const remainder = grant - grant * first;
        return remainder - remainder * second - left;
      },
      0,
      1e6,
    ),
};
