import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  stem: "A museum's members this year are last year's members who renewed, plus new members. Does the museum have more members this year than it had last year?",
  approach:
    'Membership grew exactly when new members outnumber those who left. Note which year each percent is based on.',
  listCases: () =>
    listCases({
      renewed: range(20, 600, 20),
      left: range(10, 200, 10),
      joined: range(10, 200, 10),
    }),
  getAnswer: ({ left, joined }) => joined > left,
  describeCase: ({ renewed, left, joined }) =>
    `${formatNumber(renewed)} renewing, ${formatNumber(left)} leaving, ${formatNumber(joined)} joining`,
  statements: {
    shares: {
      text: "Those who renewed are a smaller percent of this year's members than of last year's.",
      holds: ({ renewed, left, joined }) =>
        renewed / (renewed + joined) < renewed / (renewed + left),
      reason: 'The same group is a smaller share only of a larger total.',
    },
    ratio: {
      text: 'For every 2 members who did not renew, 3 new members joined.',
      holds: ({ left, joined }) => 2 * joined === 3 * left,
      reason: 'More joined than left.',
    },
    lost: {
      text: "Twenty percent of last year's members did not renew.",
      holds: ({ renewed, left }) => renewed === 4 * left,
      reason: 'The number of new members is unknown.',
    },
    fresh: {
      text: "Twenty percent of this year's members are new.",
      holds: ({ renewed, joined }) => renewed === 4 * joined,
      reason: 'The number who left is unknown.',
    },
    count: {
      text: 'The museum has 60 new members this year.',
      holds: ({ joined }) => joined === 60,
      reason: 'The number who left is unknown.',
    },
  },
  variants: [
    { pair: ['shares', 'count'], key: 'A', difficulty: 1.4 },
    { pair: ['lost', 'ratio'], key: 'B', difficulty: -0.2 },
    {
      pair: ['lost', 'fresh'],
      key: 'C',
      difficulty: 1.5,
      together:
        "Those who renewed are 80% of each year's total, so the totals are equal: a definite no.",
    },
    { pair: ['ratio', 'shares'], key: 'D' },
    {
      pair: ['count', 'lost'],
      key: 'E',
      difficulty: 0.1,
      together: "Twenty percent of last year's total may be above or below 60.",
    },
  ],
};
