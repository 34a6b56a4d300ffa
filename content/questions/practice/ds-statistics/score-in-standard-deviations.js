import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.1,
  stem: 'The scores on a licensing exam had a mean of m and a positive standard deviation of d. What score was exactly 2 standard deviations above the mean?',
  approach:
    'You need m + 2d. Each known score, with its distance from the mean in standard deviations, gives one linear equation.',
  listCases: () => listCases({ m: range(40, 95), d: range(1, 20, 0.5) }),
  getAnswer: ({ m, d }) => m + 2 * d,
  describeCase: ({ m, d }) => `(m, d) = (${formatNumber(m)}, ${formatNumber(d)})`,
  statements: {
    twoScores: {
      text: 'A score of 64 was 1 standard deviation below the mean, and a score of 76 was 1 above it.',
      holds: ({ m, d }) => m - d === 64 && m + d === 76,
      reason: 'The mean is 70 and d = 6, so the score is 82.',
    },
    midway: {
      text: 'The scores 1 and 3 standard deviations above the mean add to 164.',
      holds: ({ m, d }) => 2 * m + 4 * d === 164,
      reason: 'This is 2m + 4d = 164, so m + 2d = 82.',
    },
    below: {
      text: 'A score of 58 was 2 standard deviations below the mean.',
      holds: ({ m, d }) => m - 2 * d === 58,
      reason: 'This gives m − 2d, not m + 2d.',
    },
    mean: {
      text: 'm = 70',
      holds: ({ m }) => m === 70,
      reason: 'The standard deviation is unknown.',
    },
    within: {
      text: 'A score of 75 was less than 1 standard deviation from the mean.',
      holds: ({ m, d }) => Math.abs(75 - m) < d,
      reason: 'This is only a bound.',
    },
  },
  variants: [
    { pair: ['twoScores', 'mean'], key: 'A', difficulty: -0.5 },
    { pair: ['below', 'midway'], key: 'B', difficulty: 0.9 },
    {
      pair: ['mean', 'below'],
      key: 'C',
      difficulty: -0.5,
      together: 'The score is as far above 70 as 58 is below it: 82.',
    },
    { pair: ['midway', 'twoScores'], key: 'D', difficulty: 0.8 },
    { pair: ['within', 'mean'], key: 'E', together: 'This shows only that d > 5.' },
  ],
};
