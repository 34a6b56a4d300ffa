import { findRoot, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: -0.4,
  variants: [
    { length: 90, normal: 30, speed: 1.5 },
    { length: 100, normal: 20, speed: 1.25 },
    { length: 84, normal: 24, speed: 1.2 },
  ],
  build({ length, normal, speed }) {
    const rest = length - normal;
    return {
      stem: `A recorded lecture lasts ${length} minutes at normal speed. Farah played the first ${normal} minutes at normal speed and the rest at ${speed} times normal speed. How many minutes did it take her to play the whole lecture?`,
      answer: normal + rest / speed,
      solution: `Time is the amount divided by the rate. The remaining ${rest} minutes of the lecture take ${rest} ÷ ${speed} = ${formatNumber(rest / speed)} minutes, and the first ${normal} bring the total to ${formatNumber(normal + rest / speed)}.`,
      distractors: [
        [normal + rest * (2 - speed), 'cuts the time by the same percent as the speed rises.'],
        [length / speed, 'plays the whole lecture at the higher speed.'],
        [rest / speed, 'leaves out the part played at normal speed.'],
        [rest - rest / speed, 'is the time saved.'],
        [normal + rest * speed, 'multiplies by the speed instead of dividing.'],
        [rest + normal / speed, 'speeds up the first part instead of the rest.'],
      ],
    };
  },
  verify: ({ length, normal, speed }) =>
    findRoot((minutes) => normal + (minutes - normal) * speed - length, 0, 500),
};
