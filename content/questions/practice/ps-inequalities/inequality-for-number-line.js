import {
  drawDot,
  drawLabel,
  drawPolygon,
  drawSegment,
  formatNumber,
  formatTerms,
  median,
  range,
} from '@ascentile/content/authoring';

const formatBand = (center, radius, sign = '≤') =>
  `|${formatTerms([1, 'x'], [-center])}| ${sign} ${radius}`;

export default {
  difficulty: -0.8,
  variants: [
    { low: -7, high: 3 },
    { low: -2, high: 8 },
    { low: -9, high: 5 },
    { low: -3, high: 7 },
    { low: -10, high: 4 },
  ],
  build({ low, high }) {
    const center = (low + high) / 2;
    const radius = (high - low) / 2;
    return {
      figure: {
        alt: `A number line with the interval from ${formatNumber(low)} to ${high} shaded and a solid dot at each end`,
        shapes: [
          drawSegment([low - 3, 0], [high + 3, 0]),
          drawPolygon(
            [
              [low, -0.25],
              [high, -0.25],
              [high, 0.25],
              [low, 0.25],
            ],
            { shaded: true },
          ),
          drawSegment([0, -0.5], [0, 0.5]),
          drawDot([low, 0]),
          drawDot([high, 0]),
          ...[low, 0, high].map((x) => drawLabel(formatNumber(x), [x, -0.5], 's')),
        ],
      },
      stem: 'The shaded interval on the number line shown, including both of its endpoints, is the complete set of solutions of which of the following inequalities?',
      answer: formatBand(center, radius),
      solution: `The midpoint of ${formatNumber(low)} and ${high} is ${formatNumber(center)}, and each endpoint is ${radius} units from it. The distance from x to ${formatNumber(center)} is written |${formatTerms([1, 'x'], [-center])}|, and in the shaded interval that distance is at most ${radius}.`,
      distractors: [
        [
          formatBand(-center, radius),
          `is centered on ${formatNumber(-center)}; the sign inside the bars is opposite to the center's.`,
        ],
        [formatBand(center, 2 * radius), 'uses the full length of the interval instead of half.'],
        [formatBand(center, radius, '≥'), 'describes the endpoints and everything outside them.'],
        [formatBand(0, high), 'is centered on zero and matches only the right endpoint.'],
      ],
    };
  },
  verify({ low, high }) {
    const points = range(low, high);
    return formatBand(median(points), Math.max(...points.map((x) => Math.abs(x - median(points)))));
  },
};
