import { countWhere, formatNumber, lcm, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { periods: [8, 12, 18], minutes: 36 },
    { periods: [6, 10, 16], minutes: 48 },
    { periods: [9, 12, 15], minutes: 54 },
    { periods: [8, 10, 12], minutes: 32 },
    { periods: [4, 10, 18], minutes: 24 },
  ],
  build({ periods: [a, b, c], minutes }) {
    const seconds = 60 * minutes;
    const cycle = lcm(lcm(a, b), c);
    const answer = seconds / cycle;
    return {
      stem: `Three harbor beacons flash once every ${a} seconds, once every ${b} seconds, and once every ${c} seconds, respectively. They flash together at exactly 9:00. How many more times will all three flash together up to and including 9:${minutes}?`,
      answer,
      solution: `All three flash together at common multiples of their periods. The least common multiple of ${a}, ${b} and ${c} is ${cycle}. In ${minutes} minutes, or ${formatNumber(seconds)} seconds, that happens ${formatNumber(seconds)}/${cycle} = ${answer} times.`,
      distractors: [
        [answer + 1, 'includes the flash at 9:00 itself.'],
        [
          Math.floor(seconds / (a * b * c)),
          'uses the product of the periods instead of their least common multiple.',
        ],
        [seconds / lcm(a, b), 'counts the times that the first two beacons coincide.'],
        [answer - 1, `leaves out the flash at 9:${minutes}.`],
        [seconds / c, 'counts every flash of the slowest beacon.'],
      ],
    };
  },
  verify: ({ periods, minutes }) =>
    countWhere(range(1, 60 * minutes), (second) =>
      periods.every((period) => second % period === 0),
    ),
};
