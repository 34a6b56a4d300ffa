import { formatFraction, formatNumber, isWhole, range } from '@ascentile/content/authoring';

const formatInterval = (low, lowSign, highSign, high) =>
  `${formatFraction(low)} ${lowSign} x ${highSign} ${formatFraction(high)}`;

export default {
  difficulty: -0.3,
  variants: [
    { start: 5, slope: 2, lower: -7, upper: 11 },
    { start: 4, slope: 3, lower: -11, upper: 10 },
    { start: 6, slope: 2, lower: -8, upper: 14 },
    { start: 3, slope: 4, lower: -13, upper: 15 },
    { start: 7, slope: 5, lower: -23, upper: 12 },
  ],
  build({ start, slope, lower, upper }) {
    const low = (start - upper) / slope;
    const high = (start - lower) / slope;
    return {
      stem: `Which of the following describes all the values of x, and only those values, for which ${formatNumber(lower)} < ${start} − ${slope}x ≤ ${upper}?`,
      answer: formatInterval(low, '≤', '<', high),
      solution: `Subtract ${start} from all three parts: ${formatNumber(lower - start)} < −${slope}x ≤ ${upper - start}. Dividing by −${slope} reverses both signs, giving ${high} > x ≥ ${formatNumber(low)}. The "or equal" stays with the end that came from ${upper}.`,
      distractors: [
        [
          formatInterval(low, '<', '≤', high),
          'has the right endpoints but includes the wrong one.',
        ],
        [
          formatInterval(-high, '<', '≤', -low),
          `divides by ${slope} instead of −${slope}, and so describes −x.`,
        ],
        [
          formatInterval(start - upper, '≤', '<', start - lower),
          `changes the signs but never divides by ${slope}.`,
        ],
        [
          formatInterval(-high, '≤', '<', -low),
          'loses the minus sign and also includes the wrong endpoint.',
        ],
      ],
    };
  },
  verify({ start, slope, lower, upper }) {
    const solutions = range(-20, 20, 0.25).filter(
      (x) => lower < start - slope * x && start - slope * x <= upper,
    );
    const getSign = (endpoint) => (isWhole(endpoint) ? '≤' : '<');
    return formatInterval(
      Math.floor(solutions[0]),
      getSign(solutions[0]),
      getSign(solutions.at(-1)),
      Math.ceil(solutions.at(-1)),
    );
  },
};
