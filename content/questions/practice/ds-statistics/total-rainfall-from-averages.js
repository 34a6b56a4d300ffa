import { formatFraction, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.1,
  stem: 'A gardener recorded the rainfall on each day of a 7-day week, Monday through Sunday. What was the average (arithmetic mean) daily rainfall for the week?',
  approach:
    "You need the week's total. Averages over parts of the week give it only if the parts cover every day exactly once.",
  listCases: () =>
    listCases({ early: range(0, 40, 2), friday: range(0, 20), weekend: range(0, 30) }),
  getAnswer: ({ early, friday, weekend }) => (early + friday + weekend) / 7,
  describeCase: ({ early, friday, weekend }) =>
    `${formatNumber(early)} mm through Thursday, ${formatNumber(friday)} on Friday, ${formatNumber(weekend)} on the weekend`,
  format: formatFraction,
  statements: {
    total: {
      text: 'The total rainfall for the week was 42 millimeters.',
      holds: ({ early, friday, weekend }) => early + friday + weekend === 42,
      reason: 'The average is 42/7 = 6.',
    },
    share: {
      text: "The 12 millimeters that fell on Saturday and Sunday were 2/7 of the week's rainfall.",
      holds: ({ early, friday, weekend }) => weekend === 12 && early + friday === 30,
      reason: 'The total was 42, so the average is 6.',
    },
    weekdays: {
      text: 'The average for Monday through Friday was 6 millimeters.',
      holds: ({ early, friday }) => early + friday === 30,
      reason: 'The weekend is unknown.',
    },
    weekend: {
      text: 'The average for Saturday and Sunday was 6 millimeters.',
      holds: ({ weekend }) => weekend === 12,
      reason: 'The weekdays are unknown.',
    },
    lastThree: {
      text: 'The average for Friday through Sunday was 6 millimeters.',
      holds: ({ friday, weekend }) => friday + weekend === 18,
      reason: 'The first four days are unknown.',
    },
  },
  variants: [
    { pair: ['total', 'weekdays'], key: 'A', difficulty: -1.8 },
    { pair: ['lastThree', 'share'], key: 'B', difficulty: -0.8 },
    {
      pair: ['weekdays', 'weekend'],
      key: 'C',
      difficulty: -1.3,
      together: 'The total is 30 + 12 = 42, so the average is 6.',
    },
    { pair: ['share', 'total'], key: 'D' },
    {
      pair: ['weekdays', 'lastThree'],
      key: 'E',
      difficulty: 0.5,
      together: "Friday is counted in both, so the total is 48 minus Friday's unknown rainfall.",
    },
  ],
};
