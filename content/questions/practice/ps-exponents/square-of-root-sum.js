import { findOnly, formatRadical, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.1,
  variants: [
    { radicand: 2, a: 3, b: 2 },
    { radicand: 3, a: 4, b: 2 },
    { radicand: 5, a: 3, b: 1 },
    { radicand: 2, a: 5, b: 3 },
    { radicand: 3, a: 5, b: 2 },
  ],
  build({ radicand, a, b }) {
    const first = a * a * radicand;
    const second = b * b * radicand;
    const answer = (a + b) ** 2 * radicand;
    return {
      stem: `For what number n is √n equal to the sum of √${first} and √${second}?`,
      answer,
      solution: `Simplify so that the roots can be added: they are ${formatRadical(Math.sqrt(first))} and ${formatRadical(Math.sqrt(second))}, which total ${a + b}√${radicand}. Squaring both the coefficient and the root gives n = ${(a + b) ** 2} × ${radicand} = ${answer}.`,
      distractors: [
        [first + second, 'adds the numbers under the radicals.'],
        [
          first + second + a * b * radicand,
          'squares the sum but counts the cross term once instead of twice.',
        ],
        [(a + b) * radicand, `moves the ${a + b} under the radical without squaring it.`],
        [(a + b) ** 2, `squares the coefficient but drops the ${radicand}.`],
        [
          (a - b) ** 2 * radicand,
          'subtracts the cross terms, which squares the difference of the roots.',
        ],
      ],
    };
  },
  verify: ({ radicand, a, b }) =>
    findOnly(range(1, 500), (n) =>
      isClose(Math.sqrt(n), Math.sqrt(a * a * radicand) + Math.sqrt(b * b * radicand)),
    ),
};
