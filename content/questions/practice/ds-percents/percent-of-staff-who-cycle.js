import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  stem: "Every employee of a firm works either downtown or at the harbor office, but not both. Do more than 30 percent of the firm's employees cycle to work?",
  approach:
    "The overall percent is a weighted average. It lies between the two offices' percents, nearer to that of the larger office.",
  listCases: () =>
    listCases({
      downtown: range(100, 600, 100),
      harbor: range(100, 600, 100),
      downtownRate: range(5, 70, 5),
      harborRate: range(5, 70, 5),
    }),
  getAnswer: ({ downtown, harbor, downtownRate, harborRate }) =>
    downtown * downtownRate + harbor * harborRate > 30 * (downtown + harbor),
  describeCase: ({ downtown, harbor, downtownRate, harborRate }) =>
    `${formatNumber(downtownRate)}% of ${formatNumber(downtown)} downtown with ${formatNumber(harborRate)}% of ${formatNumber(harbor)} at the harbor`,
  statements: {
    bothAbove: {
      text: 'At each office, more than 1/3 of the employees cycle to work.',
      holds: ({ downtownRate, harborRate }) => 3 * downtownRate > 100 && 3 * harborRate > 100,
      reason: 'Any weighted average of two rates above 1/3 is above 1/3, and so above 30%.',
    },
    ratio: {
      text: 'Across the firm, there are fewer than 2 employees who do not cycle to work for each one who does.',
      holds: ({ downtown, harbor, downtownRate, harborRate }) =>
        3 * (downtown * downtownRate + harbor * harborRate) > 100 * (downtown + harbor),
      reason: 'Cyclists are then more than 1 in 3.',
    },
    rates: {
      text: 'Of the downtown employees, 40 percent cycle to work, and of the harbor employees, 20 percent do.',
      holds: ({ downtownRate, harborRate }) => downtownRate === 40 && harborRate === 20,
      reason: 'Thirty is midway, so the answer depends on which office is larger.',
    },
    larger: {
      text: 'More employees work downtown than at the harbor.',
      holds: ({ downtown, harbor }) => downtown > harbor,
      reason: 'This gives no cycling rates.',
    },
    moreCyclists: {
      text: 'More of the employees who cycle to work are downtown than at the harbor.',
      holds: ({ downtown, harbor, downtownRate, harborRate }) =>
        downtown * downtownRate > harbor * harborRate,
      reason: 'This compares cyclists with cyclists, not with all employees.',
    },
  },
  variants: [
    { pair: ['bothAbove', 'larger'], key: 'A', difficulty: 0.3 },
    { pair: ['rates', 'ratio'], key: 'B', difficulty: 1 },
    {
      pair: ['rates', 'larger'],
      key: 'C',
      difficulty: 0.8,
      together: 'The larger office pulls the average above the midpoint of 30%.',
    },
    { pair: ['ratio', 'bothAbove'], key: 'D' },
    {
      pair: ['moreCyclists', 'rates'],
      key: 'E',
      difficulty: 1.7,
      together:
        "With twice the rate, downtown has more cyclists as long as it is more than half the harbor's size.",
    },
  ],
};
