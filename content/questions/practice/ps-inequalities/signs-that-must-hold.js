import { createNumeralChoice, listSequences } from '@ascentile/content/authoring';

const formatProduct = (exponents) =>
  exponents
    .map((exponent, index) => ['', 'abc'[index], `${'abc'[index]}²`, `${'abc'[index]}³`][exponent])
    .join('');
// A claim is the exponents of a, b and c, followed by the sign of their product.
const formatClaim = (claim) => `${formatProduct(claim.slice(0, 3))} ${claim[3] > 0 ? '>' : '<'} 0`;

export default {
  difficulty: 1,
  variants: [
    {
      givens: [
        [1, 2, 1, -1],
        [1, 1, 2, 1],
      ],
      claims: [
        [1, 1, 0, 1],
        [0, 1, 1, -1],
        [1, 0, 0, 1],
      ],
      flags: [true, true, false],
      deduction:
        'a and c have opposite signs while a and b have the same sign. The signs of a, b, c are (+, +, −) or (−, −, +)',
    },
    {
      givens: [
        [2, 1, 2, -1],
        [1, 1, 1, 1],
      ],
      claims: [
        [1, 0, 0, -1],
        [1, 0, 1, -1],
        [0, 1, 1, 1],
      ],
      flags: [false, true, false],
      deduction:
        'b is negative, and so ac is negative too. The signs of a, b, c are (+, −, −) or (−, −, +)',
    },
    {
      givens: [
        [3, 1, 2, -1],
        [0, 1, 3, -1],
      ],
      claims: [
        [1, 0, 1, 1],
        [1, 1, 1, -1],
        [1, 1, 0, -1],
      ],
      flags: [true, false, true],
      deduction:
        'b is opposite in sign to both a and c. The signs of a, b, c are (+, −, +) or (−, +, −)',
    },
    {
      givens: [
        [1, 2, 2, -1],
        [1, 3, 1, -1],
      ],
      claims: [
        [0, 1, 0, 1],
        [1, 0, 1, -1],
        [0, 1, 1, 1],
      ],
      flags: [false, false, true],
      deduction:
        'a is negative, and so bc is positive. The signs of a, b, c are (−, +, +) or (−, −, −)',
    },
    {
      givens: [
        [2, 3, 1, 1],
        [3, 2, 1, -1],
      ],
      claims: [
        [1, 1, 1, -1],
        [1, 1, 0, -1],
        [0, 1, 1, 1],
      ],
      flags: [false, true, true],
      deduction:
        'b and c have the same sign while a has the other. The signs of a, b, c are (−, +, +) or (+, −, −)',
    },
  ],
  build({ givens, claims, flags, deduction }) {
    const numerals = ['I', 'II', 'III'];
    const describeError = (index) =>
      flags[index]
        ? `omits ${numerals[index]}, though ${formatClaim(claims[index])} in both cases`
        : `accepts ${numerals[index]}, though ${formatClaim(claims[index])} fails in one case`;
    const createMistake = (indexes) => [
      createNumeralChoice(...flags.map((flag, index) => flag !== indexes.includes(index))),
      `${indexes.map(describeError).join(', and ')}.`,
    ];
    return {
      stem: `If a, b, and c are numbers such that ${givens.map(formatClaim).join(' and ')}, which of the following must be true?\n\nI. ${formatClaim(claims[0])}\n\nII. ${formatClaim(claims[1])}\n\nIII. ${formatClaim(claims[2])}`,
      answer: createNumeralChoice(...flags),
      solution: `None of the numbers is zero, so a square is positive and can be ignored, and a cube has the sign of its base. It follows that ${deduction}. A statement must be true only if it holds in both cases.`,
      distractors: [...[[0], [1], [2], [0, 2], [1, 2], [0, 1]].map(createMistake)],
    };
  },
  verify({ givens, claims }) {
    const values = [-2, -0.5, 0.5, 2];
    const isTrue = ([aPower, bPower, cPower, sign], [a, b, c]) =>
      Math.sign(a ** aPower * b ** bPower * c ** cPower) === sign;
    const cases = listSequences(values, 3).filter((triple) =>
      givens.every((given) => isTrue(given, triple)),
    );
    return createNumeralChoice(
      ...claims.map((claim) => cases.every((triple) => isTrue(claim, triple))),
    );
  },
};
