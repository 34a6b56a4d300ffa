import {
  countWhere,
  formatNumber,
  listCombinations,
  median,
  sum,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  stem: 'Seven coworkers each recorded the length of their commute in minutes. Was the median of the seven times greater than 30 minutes?',
  approach:
    'The median is the fourth time in order. It exceeds 30 exactly when at least four of the times do.',
  listCases: () =>
    listCombinations([10, 20, 25, 30, 35, 40, 50, 70], 7, { allowRepeats: true }).map((times) => ({
      times,
    })),
  getAnswer: ({ times }) => median(times) > 30,
  describeCase: ({ times }) => `times of ${times.map(formatNumber).join(', ')}`,
  statements: {
    four: {
      text: 'Four of the times were at least 35 minutes.',
      holds: ({ times }) => countWhere(times, (time) => time >= 35) >= 4,
      reason: 'The fourth-longest time is at least 35.',
    },
    lowest: {
      text: 'The four shortest times added to more than 120 minutes.',
      holds: ({ times }) => sum(times.slice(0, 4)) > 120,
      reason: 'They average more than 30, and the median is the greatest of them.',
    },
    mean: {
      text: 'The average (arithmetic mean) of the times was 40 minutes.',
      holds: ({ times }) => sum(times) === 280,
      reason: 'A few long commutes can lift the mean far above the median.',
    },
    longest: {
      text: 'The longest time was 50 minutes.',
      holds: ({ times }) => times[6] === 50,
      reason: 'The other six are unknown.',
    },
    shortest: {
      text: 'The shortest time was 25 minutes.',
      holds: ({ times }) => times[0] === 25,
      reason: 'The median can be anything from 25 up.',
    },
  },
  variants: [
    { pair: ['four', 'mean'], key: 'A', difficulty: 0 },
    { pair: ['longest', 'lowest'], key: 'B', difficulty: 1.5 },
    {
      pair: ['mean', 'longest'],
      key: 'C',
      difficulty: 1.9,
      together:
        'With a median of 30 or less, the total is at most 4 × 30 + 3 × 50 = 270, short of 280. So the median exceeds 30.',
    },
    { pair: ['lowest', 'four'], key: 'D' },
    {
      pair: ['shortest', 'mean'],
      key: 'E',
      difficulty: 1,
      together: 'Four times near 25 can be offset by three long ones.',
    },
  ],
};
