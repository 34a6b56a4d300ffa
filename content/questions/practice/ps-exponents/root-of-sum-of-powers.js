import { formatPower } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  variants: [
    { base: 2, low: 16, gap: 3, weight: 1 },
    { base: 3, low: 36, gap: 1, weight: 1 },
    { base: 2, low: 36, gap: 3, weight: 3 },
    { base: 5, low: 16, gap: 1, weight: 3 },
    { base: 3, low: 64, gap: 1, weight: 5 },
  ],
  build({ base, low, gap, weight }) {
    const factor = weight * base ** gap + 1;
    const root = Math.sqrt(factor);
    const createChoice = (coefficient, exponent) => ({
      text: `${coefficient} × ${formatPower(base, exponent)}`,
      value: coefficient * base ** exponent,
    });
    const firstTerm =
      weight === 1 ? formatPower(base, low + gap) : `${weight}(${formatPower(base, low + gap)})`;
    return {
      stem: `If y is positive and y² = ${firstTerm} + ${formatPower(base, low)}, then y is equal to which of the following?`,
      answer: createChoice(root, low / 2),
      solution: `A root cannot be taken term by term, so turn the sum into a product. Factoring out the smaller power gives ${formatPower(base, low)}(${factor - 1} + 1) = ${createChoice(factor, low).text}. The square root of ${factor} is ${root}, and a square root halves an exponent, so y = ${createChoice(root, low / 2).text}.`,
      distractors: [
        [
          createChoice(factor, low / 2),
          `halves the exponent but does not take the root of ${factor}.`,
        ],
        [
          createChoice(root, Math.sqrt(low)),
          'takes the square root of the exponent instead of halving it.',
        ],
        [createChoice(root, low), `takes the root of ${factor} only.`],
        [createChoice(factor, low), 'is y², not y.'],
        [
          createChoice(factor, Math.sqrt(low)),
          `takes the root of the exponent instead of the root of ${factor}.`,
        ],
      ],
    };
  },
  verify: ({ base, low, gap, weight }) => Math.sqrt(weight * base ** (low + gap) + base ** low),
};
