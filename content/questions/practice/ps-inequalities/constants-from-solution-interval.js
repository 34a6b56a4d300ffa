import { findOnly, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [
    { slope: 2, low: -3, high: 7 },
    { slope: 3, low: -1, high: 9 },
    { slope: 4, low: -2, high: 5 },
    { slope: 2, low: -5, high: 11 },
    { slope: 3, low: -4, high: 6 },
  ],
  build({ slope, low, high }) {
    const center = (low + high) / 2;
    const radius = (high - low) / 2;
    const a = -slope * center;
    const b = slope * radius;
    return {
      stem: `In the inequality |${slope}x + a| < b, a and b are constants. If the inequality is true exactly when ${formatNumber(low)} < x < ${high}, what is the value of a + b?`,
      answer: a + b,
      solution: `The interval has center ${center} and extends ${radius} each way, so it is |x − ${center}| < ${radius}. Multiply by ${slope} to match the given form: |${slope}x − ${-a}| < ${b}. So a = ${formatNumber(a)}, b = ${b}, and a + b = ${a + b}.`,
      distractors: [
        [b - a, 'takes a to be positive, although the center is to the right of zero.'],
        [radius - center, `forgets to multiply the center and the distance by ${slope}.`],
        [a + 2 * b, 'uses the whole width of the interval for the distance.'],
        [2 * b - a, 'uses the whole width and also gives a the wrong sign.'],
        [b - center, `multiplies the distance by ${slope} but not the center.`],
      ],
    };
  },
  verify({ slope, low, high }) {
    const constants = findOnly(listCases({ a: range(-25, 25), b: range(1, 30) }), ({ a, b }) =>
      [low, high].every((x) => Math.abs(slope * x + a) === b),
    );
    return constants.a + constants.b;
  },
};
