import { findRoot, formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  variants: [
    { fast: 20, slow: 30 },
    { fast: 12, slow: 36 },
    { fast: 30, slow: 70 },
    { fast: 24, slow: 40 },
    { fast: 28, slow: 84 },
  ],
  build({ fast, slow }) {
    const answer = (fast * slow) / (fast + slow);
    return {
      stem: `One pump can empty a flooded cellar in ${fast} minutes, and a smaller pump can empty it in ${slow} minutes. Working together at these constant rates, how many minutes will the two pumps take to empty the cellar?`,
      answer,
      solution: `Add rates, not times. In one minute the pumps remove 1/${fast} + 1/${slow} = ${formatFraction(1 / answer)} of the water, so they need ${answer} minutes. As a check, two pumps must beat the ${fast} minutes that the faster one needs alone.`,
      distractors: [
        [(fast + slow) / 2, 'averages the times, as if a second pump slowed the first.'],
        [(fast + slow) / 4, 'halves the average time, which works only for equal pumps.'],
        [slow / 2, 'gives each pump half the water and waits for the slower one.'],
        [fast + slow, 'adds the times instead of the rates.'],
      ],
    };
  },
  verify: ({ fast, slow }) => findRoot((minutes) => minutes / fast + minutes / slow - 1, 0, 200),
};
