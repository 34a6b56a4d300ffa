import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  stem: 'In the xy-plane, line k is neither horizontal nor vertical and passes through the point (3, 2). Is the slope of line k positive?',
  approach:
    'Pivot a line about (3, 2). With slope m, its y-intercept is 2 − 3m and its x-intercept is 3 − 2/m.',
  listCases: () => listCases({ slope: range(-6, 6, 0.25).filter((slope) => slope !== 0) }),
  getAnswer: ({ slope }) => slope > 0,
  describeCase: ({ slope }) => `slope ${formatNumber(slope)}`,
  statements: {
    yNegative: {
      text: 'The y-intercept of line k is less than 1.',
      holds: ({ slope }) => 2 - 3 * slope < 1,
      reason: 'The line climbs from below (0, 1) to (3, 2).',
    },
    xNegative: {
      text: 'The x-intercept of line k is negative.',
      holds: ({ slope }) => 3 - 2 / slope < 0,
      reason: 'The line climbs from the x-axis, left of the origin, to (3, 2).',
    },
    yPositive: {
      text: 'The y-intercept of line k is positive.',
      holds: ({ slope }) => 2 - 3 * slope > 0,
      reason: 'The intercept may be below or above the height of 2.',
    },
    xSmall: {
      text: 'The x-intercept of line k is less than 4.',
      holds: ({ slope }) => 3 - 2 / slope < 4,
      reason: 'An intercept left of 3 gives a rising line, and one between 3 and 4 a falling line.',
    },
    ySmall: {
      text: 'The y-intercept of line k is less than 5.',
      holds: ({ slope }) => 2 - 3 * slope < 5,
      reason: 'This gives m > −1, which allows either sign.',
    },
  },
  variants: [
    { pair: ['yNegative', 'xSmall'], key: 'A', difficulty: 0.5 },
    { pair: ['yPositive', 'xNegative'], key: 'B' },
    {
      pair: ['xSmall', 'ySmall'],
      key: 'C',
      difficulty: 1.9,
      together:
        'A falling line would need m < −2 to meet the x-axis before 4, but m > −1. So the line rises.',
    },
    { pair: ['xNegative', 'yNegative'], key: 'D' },
    {
      pair: ['yPositive', 'xSmall'],
      key: 'E',
      difficulty: 1.3,
      together: 'A gently rising line and a steeply falling line both fit.',
    },
  ],
};
