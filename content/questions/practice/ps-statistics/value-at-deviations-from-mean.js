import { findRoot, formatCount } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  variants: [
    { average: 52, deviation: 4, below: 2, above: 3 },
    { average: 70, deviation: 6, below: 1.5, above: 2.5 },
    { average: 45, deviation: 5, below: 1, above: 3 },
    { average: 84, deviation: 8, below: 0.5, above: 2 },
    { average: 63, deviation: 6, below: 2, above: 4 },
  ],
  build({ average, deviation, below, above }) {
    const low = average - below * deviation;
    const high = average + above * deviation;
    return {
      stem: `For the delivery times recorded by a florist, ${low} minutes is ${formatCount(below, 'standard deviation')} below the mean, and ${high} minutes is ${above} standard deviations above the mean. What is the mean delivery time, in minutes?`,
      answer: average,
      solution: `The two times are ${high - low} minutes apart and ${below} + ${above} = ${below + above} standard deviations apart, so one standard deviation is ${deviation}. The mean is ${low} + ${below} × ${deviation} = ${average}.`,
      distractors: [
        [
          (low + high) / 2,
          'takes the midpoint, though the times are not equally far from the mean.',
        ],
        [low + above * deviation, 'exchanges the two distances from the mean.'],
        [deviation, 'is the standard deviation, not the mean.'],
        [low - below * deviation, `moves down from ${low} instead of up toward the mean.`],
        [high - low, 'is the gap between the two times.'],
      ],
    };
  },
  verify({ average, deviation, below, above }) {
    const low = average - below * deviation;
    const high = average + above * deviation;
    return findRoot((center) => (center - low) / below - (high - center) / above, low, high);
  },
};
