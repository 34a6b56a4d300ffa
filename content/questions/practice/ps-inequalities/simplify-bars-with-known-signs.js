import { formatTerms } from '@ascentile/content/authoring';

const formatCombination = (xWeight, yWeight) => formatTerms([xWeight, 'x'], [yWeight, 'y']);

export default {
  difficulty: 0.7,
  variants: [
    { a: 2, b: 3, c: 1 },
    { a: 3, b: 1, c: 2 },
    { a: 4, b: 2, c: 3 },
    { a: 1, b: 4, c: 3 },
    { a: 5, b: 2, c: 2 },
  ],
  build({ a, b, c }) {
    return {
      stem: `If x < 0 < y, which of the following is equal to ${formatTerms([a, '|x − y|'], [b, '|x|'], [-c, '|y|'])}?`,
      answer: formatCombination(-a - b, a - c),
      solution: `Decide the sign inside each pair of bars. Both x − y and x are negative, so their absolute values are y − x and −x, while |y| = y. The expression becomes ${formatTerms([a, '(y − x)'], [-b, 'x'], [-c, 'y'])} = ${formatCombination(-a - b, a - c)}.`,
      distractors: [
        [formatCombination(a + b, -a - c), 'drops all the bars without regard to sign.'],
        [formatCombination(b - a, a - c), 'replaces |x| with x, although x is negative.'],
        [formatCombination(a - b, -a - c), 'replaces |x − y| with x − y, which is negative.'],
        [formatCombination(-a - b, a + c), 'replaces |y| with −y, although y is positive.'],
      ],
    };
  },
  verify({ a, b, c }) {
    const evaluateAt = (x, y) => a * Math.abs(x - y) + b * Math.abs(x) - c * Math.abs(y);
    return formatCombination(
      evaluateAt(-1, 1) - evaluateAt(-2, 1),
      evaluateAt(-1, 2) - evaluateAt(-1, 1),
    );
  },
};
