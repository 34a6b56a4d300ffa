import { countWhere, formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  variants: [
    { low: -4, high: 7, root: 3 },
    { low: -6, high: 5, root: 2 },
    { low: -5, high: 9, root: 4 },
    { low: -3, high: 10, root: 2 },
    { low: -7, high: 8, root: 5 },
  ],
  build({ low, high, root }) {
    const count = high - low + 1;
    return {
      stem: `For how many integers x is the value of the function below a real number?\n\n\\( f(x) = \\dfrac{\\sqrt{x + ${-low}} + \\sqrt{${high} - x}}{x^2 - ${root ** 2}} \\)`,
      answer: count - 2,
      solution: `Neither square root may have a negative number under it, so ${formatNumber(low)} ≤ x ≤ ${high}, which allows ${count} integers. The denominator is zero at both ${root} and −${root}, and both lie in that range. Removing them leaves ${count - 2}.`,
      distractors: [
        [count - 1, `removes ${root} but not −${root}.`],
        [count - 4, 'also removes the endpoints, although the square root of zero is real.'],
        [high, 'assumes that x itself cannot be negative.'],
        [count - 3, `counts the range as ${high} + ${-low}, which misses one integer.`],
        [count, 'ignores the denominator.'],
      ],
    };
  },
  verify: ({ low, high, root }) =>
    countWhere(range(-30, 30), (x) =>
      Number.isFinite((Math.sqrt(x - low) + Math.sqrt(high - x)) / (x * x - root * root)),
    ),
};
