import {
  countWhere,
  formatFraction,
  formatNumber,
  gcd,
  isWhole,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  variants: [
    { x: -5, y: 2, across: 36, up: 24 },
    { x: 3, y: -4, across: 40, up: 30 },
    { x: -8, y: 1, across: 42, up: 28 },
    { x: 2, y: 5, across: 45, up: 27 },
    { x: -6, y: -3, across: 48, up: 40 },
  ],
  build({ x, y, across, up }) {
    const steps = gcd(across, up);
    return {
      stem: `In the xy-plane, a line segment joins (${formatNumber(x)}, ${formatNumber(y)}) and (${x + across}, ${y + up}). Not counting its two endpoints, how many points on the segment have two integer coordinates?`,
      answer: steps - 1,
      solution: `The segment runs ${across} across and ${up} up, a slope of ${formatFraction(up / across)} in lowest terms. So it meets an integer point after every ${across / steps} units across, which divides it into ${steps} equal steps. Between the endpoints there are ${steps - 1} such points.`,
      distractors: [
        [steps, 'counts the steps, which includes one endpoint.'],
        [steps + 1, 'includes both endpoints.'],
        [up - 1, 'counts every integer value of y, whether or not x is an integer there.'],
        [across - 1, 'counts every integer value of x, whether or not y is an integer there.'],
      ],
    };
  },
  verify: ({ across, up }) =>
    countWhere(range(1, across - 1), (offset) => isWhole((offset * up) / across)),
};
