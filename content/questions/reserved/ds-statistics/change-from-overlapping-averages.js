import { isClose, listCases, mean, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  stem: 'A gallery was open on Thursday, Friday, Saturday, and Sunday, and it had more visitors on Sunday than on Thursday. How many more?',
  approach:
    'Turn averages into totals. When two totals share every day but Thursday and Sunday, subtracting them gives the answer.',
  listCases: () =>
    listCases({
      thursday: range(10, 90, 10),
      friday: range(10, 90, 10),
      saturday: range(10, 90, 10),
      sunday: range(10, 90, 10),
    }).filter(({ thursday, sunday }) => sunday > thursday),
  getAnswer: ({ thursday, sunday }) => sunday - thursday,
  describeCase: (days) => `daily counts of ${Object.values(days).join(', ')}`,
  statements: {
    triples: {
      text: 'The average (arithmetic mean) number of visitors was 10 greater for the last three days than for the first three.',
      holds: ({ thursday, friday, saturday, sunday }) =>
        isClose(mean([friday, saturday, sunday]) - mean([thursday, friday, saturday]), 10),
      reason: 'The totals differ by 30, and Friday and Saturday cancel.',
    },
    pairs: {
      text: 'The average (arithmetic mean) number of visitors was 35 for Thursday and Friday, and 50 for Friday and Sunday.',
      holds: ({ thursday, friday, sunday }) => thursday + friday === 70 && friday + sunday === 100,
      reason: 'The totals are 70 and 100, and Friday cancels, leaving 30.',
    },
    early: {
      text: 'The average (arithmetic mean) number of visitors for Thursday and Friday was 35.',
      holds: ({ thursday, friday }) => thursday + friday === 70,
      reason: 'This says nothing about Sunday.',
    },
    late: {
      text: 'The average (arithmetic mean) number of visitors for Saturday and Sunday was 60.',
      holds: ({ saturday, sunday }) => saturday + sunday === 120,
      reason: 'This says nothing about Thursday.',
    },
  },
  variants: [
    { pair: ['triples', 'late'], key: 'A', difficulty: 0.7 },
    { pair: ['pairs', 'triples'], key: 'D', difficulty: 0.9 },
    {
      pair: ['early', 'late'],
      key: 'E',
      difficulty: -0.3,
      together: 'The two totals share no day, so nothing cancels.',
    },
  ],
};
