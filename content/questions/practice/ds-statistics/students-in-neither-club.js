import { formatNumber, listCases, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  stem: 'Of the 50 students in a dormitory, some belong to the film club, some to the hiking club, and some to both. How many belong to neither club?',
  approach:
    'Subtract the number in at least one club from 50. That number is film plus hiking-only.',
  listCases: () =>
    listCases({ filmOnly: range(1, 30), hikingOnly: range(1, 30), both: range(1, 20) }).filter(
      (groups) => sum(Object.values(groups)) <= 50,
    ),
  getAnswer: ({ filmOnly, hikingOnly, both }) => 50 - filmOnly - hikingOnly - both,
  describeCase: ({ filmOnly, hikingOnly, both }) =>
    `${formatNumber(filmOnly)} film only, ${formatNumber(hikingOnly)} hiking only, ${formatNumber(both)} both`,
  statements: {
    percent: {
      text: 'Seventy percent of the students belong to at least one of the clubs.',
      holds: ({ filmOnly, hikingOnly, both }) => filmOnly + hikingOnly + both === 35,
      reason: 'The other 30% of 50 is 15.',
    },
    gap: {
      text: 'The students in at least one club outnumber those in neither by 20.',
      holds: ({ filmOnly, hikingOnly, both }) => 2 * (filmOnly + hikingOnly + both) - 50 === 20,
      reason: 'The groups are 35 and 15.',
    },
    film: {
      text: 'The film club includes 22 of the students.',
      holds: ({ filmOnly, both }) => filmOnly + both === 22,
      reason: 'The hikers are unknown.',
    },
    hikingOnly: {
      text: 'Exactly 13 of the students belong to the hiking club but not the film club.',
      holds: ({ hikingOnly }) => hikingOnly === 13,
      reason: 'The film club is unknown.',
    },
    hiking: {
      text: 'The hiking club includes 19 of the students.',
      holds: ({ hikingOnly, both }) => hikingOnly + both === 19,
      reason: 'The film club is unknown.',
    },
  },
  variants: [
    { pair: ['percent', 'film'], key: 'A', difficulty: -1.4 },
    { pair: ['hiking', 'gap'], key: 'B', difficulty: -0.6 },
    {
      pair: ['film', 'hikingOnly'],
      key: 'C',
      difficulty: -0.3,
      together: 'At least one club has 22 + 13 = 35, leaving 15.',
    },
    { pair: ['gap', 'percent'], key: 'D', difficulty: -0.8 },
    { pair: ['film', 'hiking'], key: 'E', together: 'The overlap is unknown.' },
  ],
};
