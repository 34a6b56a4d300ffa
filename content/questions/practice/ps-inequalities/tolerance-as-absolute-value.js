import { findOnly, listCases, range } from '@ascentile/content/authoring';

const formatBand = (center, radius, sign = '≤') => `|w − ${center}| ${sign} ${radius}`;

export default {
  difficulty: -0.2,
  variants: [
    { low: 242, high: 258 },
    { low: 494, high: 512 },
    { low: 146, high: 154 },
    { low: 335, high: 365 },
    { low: 718, high: 742 },
  ],
  build({ low, high }) {
    const center = (low + high) / 2;
    const radius = (high - low) / 2;
    return {
      stem: `A coffee roaster accepts a filled bag if and only if its weight, w grams, is at least ${low} grams and at most ${high} grams. Which of the following describes all the acceptable weights and no others?`,
      answer: formatBand(center, radius),
      solution: `An interval is the set of points within some distance of its midpoint. The midpoint of ${low} and ${high} is ${center}, and each end is ${radius} away from it. So the distance between w and ${center} is at most ${radius}.`,
      distractors: [
        [
          formatBand(center, 2 * radius),
          'uses the whole width of the interval instead of half of it.',
        ],
        [
          formatBand(low, 2 * radius),
          `measures from the lower limit and so admits bags lighter than ${low} grams.`,
        ],
        [formatBand(center, radius, '≥'), 'describes the weights at or beyond the limits.'],
        [formatBand(high, radius), 'centers the interval on the upper limit.'],
      ],
    };
  },
  verify({ low, high }) {
    const bands = listCases({ center: range(low, high), radius: range(1, 40) });
    const band = findOnly(
      bands,
      ({ center, radius }) => center - radius === low && center + radius === high,
    );
    return formatBand(band.center, band.radius);
  },
};
