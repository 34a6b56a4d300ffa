import { binomial, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  stem: 'Each student in a music class is either a violinist or a pianist, but not both, and there are at least two of each. How many different duets of one violinist and one pianist can be formed from the class?',
  approach:
    'With v violinists and p pianists there are vp duets. The product does not depend on which group is the larger.',
  listCases: () => listCases({ violinists: range(2, 20), pianists: range(2, 20) }),
  getAnswer: ({ violinists, pianists }) => violinists * pianists,
  describeCase: ({ violinists, pianists }) => `${violinists} violinists with ${pianists} pianists`,
  statements: {
    tenPairs: {
      text: 'Exactly 10 different pairs of students can be formed from the class.',
      holds: ({ violinists, pianists }) => binomial(violinists + pianists, 2) === 10,
      reason: 'There are 5 students, who must be split 2 and 3. Either way there are 6 duets.',
    },
    manyPairs: {
      text: 'Exactly 45 different pairs of students can be formed from the class.',
      holds: ({ violinists, pianists }) => binomial(violinists + pianists, 2) === 45,
      reason: 'There are 10 students, who can be split in several ways.',
    },
    gap: {
      text: 'The numbers of violinists and pianists differ by 2.',
      holds: ({ violinists, pianists }) => Math.abs(violinists - pianists) === 2,
      reason: 'The size of the class is unknown.',
    },
    more: {
      text: 'The class has more violinists than pianists.',
      holds: ({ violinists, pianists }) => violinists > pianists,
      reason: 'This gives no numbers.',
    },
  },
  variants: [
    { pair: ['more', 'tenPairs'], key: 'B', difficulty: 1.5 },
    {
      pair: ['manyPairs', 'gap'],
      key: 'C',
      together: 'The groups are 6 and 4 in some order, giving 24 duets.',
    },
    {
      pair: ['more', 'manyPairs'],
      key: 'E',
      difficulty: 0.3,
      together: 'There could be 6, 7 or 8 violinists.',
    },
  ],
};
