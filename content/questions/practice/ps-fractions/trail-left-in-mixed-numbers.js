import { findRoot, formatFraction } from '@ascentile/content/authoring';

function formatMixedNumber(value) {
  const whole = Math.floor(value + 1e-9);
  const [top, bottom] = formatFraction(value - whole).split('/');
  return bottom ? `\\( ${whole || ''}\\frac{${top}}{${bottom}} \\)` : String(whole);
}

export default {
  difficulty: -1.4,
  variants: [
    { trail: 9 + 1 / 4, first: 2 + 2 / 3, second: 3 + 1 / 2 },
    { trail: 12 + 1 / 2, first: 4 + 3 / 4, second: 3 + 1 / 3 },
    { trail: 10 + 1 / 6, first: 3 + 1 / 2, second: 2 + 3 / 4 },
    { trail: 11 + 1 / 5, first: 2 + 1 / 2, second: 4 + 3 / 10 },
    { trail: 8 + 3 / 8, first: 1 + 3 / 4, second: 3 + 1 / 2 },
  ],
  build({ trail, first, second }) {
    const walked = first + second;
    const answer = trail - walked;
    const wholeMiles = Math.floor(trail) - Math.floor(first) - Math.floor(second);
    return {
      stem: `A trail is ${formatMixedNumber(trail)} miles long. Starting at one end, a ranger walked ${formatMixedNumber(first)} miles along it before noon and ${formatMixedNumber(second)} miles farther after noon. How many miles of the trail remained?`,
      answer,
      format: formatMixedNumber,
      solution: `Add the two walks over a common denominator to get ${formatMixedNumber(walked)} miles. Improper fractions avoid any borrowing in the subtraction: ${formatFraction(trail)} − ${formatFraction(walked)} = ${formatFraction(answer)}, which is ${formatMixedNumber(answer)}.`,
      distractors: [
        [
          2 * wholeMiles - answer,
          'subtracts the fractional parts in the wrong order to avoid borrowing.',
        ],
        [answer + 1, 'loses the whole mile that is carried or borrowed.'],
        [walked, 'is the distance walked.'],
        [trail - first, 'subtracts only the morning walk.'],
        [trail - second, 'subtracts only the afternoon walk.'],
      ],
    };
  },
  verify: ({ trail, first, second }) => findRoot((left) => first + second + left - trail, 0, 20),
};
