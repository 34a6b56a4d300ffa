import { range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -1.6,
  variants: [
    { count: 18, seconds: 15, minutes: 4 },
    { count: 14, seconds: 20, minutes: 6 },
    { count: 25, seconds: 12, minutes: 3 },
    { count: 16, seconds: 10, minutes: 7 },
    { count: 35, seconds: 30, minutes: 8 },
  ],
  build({ count, seconds, minutes }) {
    const perMinute = (count * 60) / seconds;
    return {
      stem: `A machine puts labels on jars at a constant rate of ${count} jars every ${seconds} seconds. At this rate, how many jars does the machine label in ${minutes} minutes?`,
      answer: perMinute * minutes,
      solution: `Put the rate and the time in the same unit. A minute holds ${60 / seconds} periods of ${seconds} seconds, so the machine labels ${60 / seconds} × ${count} = ${perMinute} jars a minute. In ${minutes} minutes it labels ${perMinute * minutes}.`,
      distractors: [
        [perMinute, 'is the output for one minute only.'],
        [count * minutes, `treats the rate as ${count} jars a minute.`],
        [
          (60 * minutes) / seconds,
          `counts the ${seconds}-second periods but not the jars in each.`,
        ],
        [
          count * seconds * minutes,
          `multiplies by the ${seconds} seconds instead of finding how many such periods fit.`,
        ],
        [count * 60 * minutes, `treats the rate as ${count} jars a second.`],
      ],
    };
  },
  verify: ({ count, seconds, minutes }) =>
    sum(range(seconds, 60 * minutes, seconds).map(() => count)),
};
