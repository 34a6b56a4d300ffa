import { range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  stem: 'Yusuf swam 10 more laps on Tuesday than on Monday, and 10 more laps on Wednesday than on Tuesday. How many laps did he swim on Monday?',
  approach:
    'The three numbers are m, m + 10 and m + 20. Any equation in which m does not cancel is enough.',
  listCases: () =>
    range(5, 80).map((monday) => ({ monday, tuesday: monday + 10, wednesday: monday + 20 })),
  getAnswer: ({ monday }) => monday,
  describeCase: ({ monday, tuesday, wednesday }) => `days of ${monday}, ${tuesday}, ${wednesday}`,
  statements: {
    total: {
      text: 'He swam a total of 120 laps on the three days.',
      holds: ({ monday, tuesday, wednesday }) => monday + tuesday + wednesday === 120,
      reason: '3m + 30 = 120 gives m = 30.',
    },
    ratio: {
      text: 'He swam 3/5 as many laps on Monday as on Wednesday.',
      holds: ({ monday, wednesday }) => 5 * monday === 3 * wednesday,
      reason: '5m = 3(m + 20) gives m = 30.',
    },
    gap: {
      text: 'He swam 20 more laps on Wednesday than on Monday.',
      holds: ({ monday, wednesday }) => wednesday - monday === 20,
      reason: 'This repeats what the question already says.',
    },
    triple: {
      text: "His total for the three days was 3 times Tuesday's number of laps.",
      holds: ({ monday, tuesday, wednesday }) => monday + tuesday + wednesday === 3 * tuesday,
      reason: '3m + 30 = 3(m + 10) is true for every m.',
    },
  },
  variants: [
    { pair: ['total', 'gap'], key: 'A', difficulty: -1.2 },
    { pair: ['triple', 'ratio'], key: 'B', difficulty: 0.3 },
    { pair: ['ratio', 'total'], key: 'D', difficulty: -0.8 },
  ],
};
