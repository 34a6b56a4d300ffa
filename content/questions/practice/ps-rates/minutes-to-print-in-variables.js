import { findRoot } from '@ascentile/content/authoring';

const formatQuotient = (top, bottom) => `\\( \\dfrac{${top}}{${bottom}} \\)`;

export default {
  difficulty: 0.3,
  variants: [{ printers: 4 }, { printers: 5 }, { printers: 3 }, { printers: 12 }, { printers: 10 }],
  build({ printers }) {
    const factor = 60 / printers;
    return {
      stem: `Each of ${printers} identical printers prints p pages every s seconds. In terms of n, p, and s, how many minutes do the printers take, working together, to print a total of n pages?`,
      answer: formatQuotient('ns', `${60 * printers}p`),
      solution: `One printer prints p/s pages a second, or 60p/s a minute, so the ${printers} together print ${60 * printers}p/s a minute. Time is work divided by rate, and dividing n by that rate gives ns/(${60 * printers}p).`,
      distractors: [
        [formatQuotient('ns', `${printers}p`), 'is the time in seconds.'],
        [
          formatQuotient('ns', `${factor}p`),
          'multiplies by the number of printers, although more printers take less time.',
        ],
        [
          formatQuotient(`${factor}ns`, 'p'),
          'multiplies by 60 instead of dividing to change seconds to minutes.',
        ],
        [formatQuotient('np', `${60 * printers}s`), 'treats p/s as seconds per page.'],
      ],
    };
  },
  verify({ printers }) {
    const [n, p, s] = [900, 3, 7];
    const minutes = findRoot((time) => printers * p * ((60 * time) / s) - n, 0, 1000);
    return formatQuotient('ns', `${Math.round((n * s) / p / minutes)}p`);
  },
};
