import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  stem: 'Every student in a pottery school attends either the day class or the evening class, but not both. The average (arithmetic mean) age is 28 in the day class and 40 in the evening class. Does the day class have more students than the evening class?',
  approach:
    'The overall average lies closer to the larger class. The midpoint is 34, so the question is whether the overall average is below 34.',
  listCases: () => listCases({ day: range(2, 60), evening: range(2, 60) }),
  getAnswer: ({ day, evening }) => day > evening,
  describeCase: ({ day, evening }) =>
    `${formatNumber(day)} day with ${formatNumber(evening)} evening students`,
  statements: {
    overall: {
      text: 'The average age of all the students is less than 33.',
      holds: ({ day, evening }) => 28 * day + 40 * evening < 33 * (day + evening),
      reason: "That is on the day class's side of 34.",
    },
    dayTotal: {
      text: 'The sum of the ages is greater in the day class than in the evening class.',
      holds: ({ day, evening }) => 28 * day > 40 * evening,
      reason: 'Younger students can have the greater total only if there are more of them.',
    },
    eveningTotal: {
      text: 'The sum of the ages in the evening class is 480.',
      holds: ({ evening }) => 40 * evening === 480,
      reason: 'The evening class has 12 students, but the day class is unknown.',
    },
    size: {
      text: 'The school has more than 25 students.',
      holds: ({ day, evening }) => day + evening > 25,
      reason: 'The split is unknown.',
    },
    loose: {
      text: 'The average age of all the students is less than 36.',
      holds: ({ day, evening }) => 28 * day + 40 * evening < 36 * (day + evening),
      reason: 'The average may be on either side of 34.',
    },
  },
  variants: [
    { pair: ['overall', 'size'], key: 'A', difficulty: 0.5 },
    { pair: ['loose', 'dayTotal'], key: 'B', difficulty: 1.2 },
    {
      pair: ['eveningTotal', 'size'],
      key: 'C',
      difficulty: 0.3,
      together: 'With 12 in the evening, at least 14 attend by day.',
    },
    { pair: ['dayTotal', 'overall'], key: 'D', difficulty: 1.2 },
    {
      pair: ['loose', 'eveningTotal'],
      key: 'E',
      together: 'The day class need only have more than 6 students.',
    },
  ],
};
