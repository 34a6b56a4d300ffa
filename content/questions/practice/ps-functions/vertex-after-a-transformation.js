import { formatNumber, range } from '@ascentile/content/authoring';

const formatPoint = (x, y) => `(${formatNumber(x)}, ${formatNumber(y)})`;

export default {
  difficulty: 0.8,
  variants: [
    { x: 3, y: 5, shift: 2, factor: 2, lift: 1 },
    { x: -1, y: 4, shift: 3, factor: 3, lift: 2 },
    { x: 6, y: 7, shift: 4, factor: 2, lift: 5 },
    { x: 2, y: 3, shift: 5, factor: 4, lift: 6 },
    { x: -4, y: 6, shift: 1, factor: 2, lift: 3 },
  ],
  build({ x, y, shift, factor, lift }) {
    return {
      stem: `In the xy-plane, the highest point on the graph of y = f(x) is ${formatPoint(x, y)}. What is the highest point on the graph of y = ${factor}f(x + ${shift}) − ${lift}?`,
      answer: formatPoint(x - shift, factor * y - lift),
      solution: `The function f peaks when its input is ${formatNumber(x)}, so the new graph peaks where x + ${shift} = ${formatNumber(x)}, at x = ${formatNumber(x - shift)}. The output ${y} is then multiplied by ${factor} and reduced by ${lift}, giving ${factor * y - lift}.`,
      distractors: [
        [
          formatPoint(x + shift, factor * y - lift),
          'moves the graph right, but adding to the input moves it left.',
        ],
        [formatPoint(x - shift, factor * (y - lift)), `subtracts ${lift} before multiplying.`],
        [
          formatPoint(x + shift, y - lift),
          `moves the graph the wrong way and omits the factor ${factor}.`,
        ],
        [
          formatPoint(x + shift, factor * (y - lift)),
          'moves the graph the wrong way and subtracts before multiplying.',
        ],
      ],
    };
  },
  verify({ x, y, shift, factor, lift }) {
    const evaluateF = (input) => y - (input - x) ** 2;
    const points = range(-20, 20).map((input) => [input, factor * evaluateF(input + shift) - lift]);
    return formatPoint(...points.toSorted((first, second) => second[1] - first[1])[0]);
  },
};
