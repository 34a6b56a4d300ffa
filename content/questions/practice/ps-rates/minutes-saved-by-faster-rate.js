import { findRoot, formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { minutes: 60, percent: 25 },
    { minutes: 90, percent: 20 },
    { minutes: 120, percent: 50 },
    { minutes: 80, percent: 60 },
    { minutes: 140, percent: 40 },
  ],
  build({ minutes, percent }) {
    const factor = 1 + percent / 100;
    const newTime = (100 * minutes) / (100 + percent);
    const naiveSaving = (minutes * percent) / 100;
    return {
      stem: `A server takes ${minutes} minutes to copy a database at a constant rate. After an upgrade, its copying rate is ${percent} percent greater. How many fewer minutes does the server now take to copy the same database?`,
      answer: minutes - newTime,
      solution: `For a fixed job, time varies inversely with rate. The rate is multiplied by ${formatFraction(factor)}, so the time is multiplied by ${formatFraction(1 / factor)} and becomes ${newTime} minutes. The saving is ${minutes} − ${newTime} = ${minutes - newTime} minutes.`,
      distractors: [
        [
          naiveSaving,
          `cuts the time by ${percent}%, but a rate increase cuts time by a smaller percent.`,
        ],
        [newTime, 'is the new time, not the saving.'],
        [minutes - naiveSaving, `is the time left after a ${percent}% cut.`],
        [percent, 'reads the percent as a number of minutes.'],
        [minutes + naiveSaving, `increases the time, rather than the rate, by ${percent}%.`],
      ],
    };
  },
  verify: ({ minutes, percent }) =>
    findRoot((saved) => (100 + percent) * (minutes - saved) - 100 * minutes, 0, minutes),
};
