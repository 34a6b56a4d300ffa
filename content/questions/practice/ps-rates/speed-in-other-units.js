import { formatNumber, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -1.1,
  variants: [
    { meters: 150, seconds: 10 },
    { meters: 400, seconds: 20 },
    { meters: 300, seconds: 12 },
    { meters: 240, seconds: 24 },
    { meters: 450, seconds: 15 },
  ],
  build({ meters, seconds }) {
    const speed = meters / seconds;
    return {
      stem: `A train moving at a constant speed covers the ${meters} meters between two markers in ${seconds} seconds. What is its speed in kilometers per hour? (1 kilometer = 1,000 meters)`,
      answer: (speed * 3600) / 1000,
      solution: `The train covers ${meters}/${seconds} = ${speed} meters each second. An hour has 3,600 seconds, so it covers ${formatNumber(speed * 3600)} meters in an hour, which is ${formatNumber(speed * 3.6)} kilometers.`,
      distractors: [
        [speed, 'is the speed in meters per second.'],
        [speed * 60, 'is the speed in meters per minute.'],
        [speed * 36, 'uses 100 meters to the kilometer.'],
        [meters * 3.6, `converts the units but never divides by the ${seconds} seconds.`],
        [speed * 6, 'uses 6,000 seconds to the hour, as if an hour had 100 minutes.'],
      ],
    };
  },
  verify: ({ meters, seconds }) => sum(range(seconds, 3600, seconds).map(() => meters / 1000)),
};
