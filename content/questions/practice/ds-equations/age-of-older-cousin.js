import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  stem: 'Dalia and her younger cousin Renzo have the same birthday, which is today. How many years old is Dalia?',
  approach:
    'Let their ages be d and r. The gap d − r never changes, so a gap stated at any date is the same equation.',
  listCases: () =>
    listCases({ dalia: range(2, 70), renzo: range(1, 69) }).filter(
      ({ dalia, renzo }) => dalia > renzo,
    ),
  getAnswer: ({ dalia }) => dalia,
  describeCase: ({ dalia, renzo }) =>
    `Dalia ${formatNumber(dalia)} with Renzo ${formatNumber(renzo)}`,
  statements: {
    ownAge: {
      text: 'In 6 years, Dalia will be twice as old as she was 9 years ago.',
      holds: ({ dalia }) => dalia + 6 === 2 * (dalia - 9),
      reason: 'The equation d + 6 = 2(d − 9) gives d = 24.',
    },
    cancels: {
      text: "The sum of their ages is 24 years more than Renzo's age.",
      holds: ({ dalia, renzo }) => dalia + renzo === renzo + 24,
      reason: 'In d + r = r + 24 the r cancels, so d = 24.',
    },
    gap: {
      text: 'Dalia is 8 years older than Renzo.',
      holds: ({ dalia, renzo }) => dalia - renzo === 8,
      reason: 'The gap alone fits many ages.',
    },
    ratio: {
      text: 'Eight years ago, Dalia was twice as old as Renzo was.',
      holds: ({ dalia, renzo }) => renzo > 8 && dalia - 8 === 2 * (renzo - 8),
      reason: 'This gives d = 2r − 8, one equation in two unknowns.',
    },
    futureGap: {
      text: 'In 5 years, Renzo will be 3 years younger than Dalia is now.',
      holds: ({ dalia, renzo }) => renzo + 5 === dalia - 3,
      reason: 'The equation r + 5 = d − 3 gives only d − r = 8.',
    },
  },
  variants: [
    { pair: ['ownAge', 'gap'], key: 'A' },
    { pair: ['ratio', 'cancels'], key: 'B', difficulty: -0.8 },
    {
      pair: ['gap', 'ratio'],
      key: 'C',
      difficulty: -0.8,
      together: 'Setting r + 8 = 2r − 8 gives r = 16 and d = 24.',
    },
    { pair: ['cancels', 'ownAge'], key: 'D', difficulty: -0.6 },
    {
      pair: ['futureGap', 'gap'],
      key: 'E',
      difficulty: -0.2,
      together: 'Both statements give the same 8-year gap.',
    },
  ],
};
