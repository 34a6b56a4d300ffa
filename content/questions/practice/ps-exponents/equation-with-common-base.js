import { findOnly, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.1,
  variants: [
    { base: 2, added: 3, subtracted: 2 },
    { base: 3, added: 4, subtracted: 1 },
    { base: 5, added: 1, subtracted: 3 },
    { base: 2, added: 5, subtracted: 4 },
    { base: 3, added: 2, subtracted: 5 },
  ],
  build({ base, added, subtracted }) {
    const answer = 2 * added + 3 * subtracted;
    return {
      stem: `\\( ${base ** 2}^{x+${added}} = ${base ** 3}^{x-${subtracted}} \\)\n\nWhat number x satisfies the equation above?`,
      answer,
      solution: `Write both sides as powers of ${base}, using ${base ** 2} = ${base}² and ${base ** 3} = ${base}³. Equal powers of the same base have equal exponents, so 2(x + ${added}) = 3(x − ${subtracted}). Then 2x + ${2 * added} = 3x − ${3 * subtracted}, and x = ${answer}.`,
      distractors: [
        [added + subtracted, 'multiplies only x, not the constants, by 2 and 3.'],
        [
          2 * added - 3 * subtracted,
          `keeps the minus sign when moving ${3 * subtracted} to the other side.`,
        ],
        [2 * added + subtracted, 'distributes the 2 on the left but not the 3 on the right.'],
        [added + 3 * subtracted, 'distributes the 3 on the right but not the 2 on the left.'],
        [
          -3 * added - 2 * subtracted,
          'attaches the 3 to the left exponent and the 2 to the right.',
        ],
      ],
    };
  },
  verify: ({ base, added, subtracted }) =>
    findOnly(range(1, 40), (x) =>
      isClose((base ** 2) ** (x + added), (base ** 3) ** (x - subtracted)),
    ),
};
