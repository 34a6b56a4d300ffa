import { binomial, formatCount, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  stem: 'A panel of 3 people will be chosen at random from a board of 9 people, some of whom are lawyers. Is the probability that the panel includes at least one lawyer greater than 2/3?',
  approach:
    'Of the 84 possible panels, 35 have no lawyer if there are 2 lawyers, and 20 have none if there are 3. Fewer than 28 are needed, so the question is whether there are at least 3 lawyers.',
  listCases: () => listCases({ lawyers: range(1, 9) }),
  getAnswer: ({ lawyers }) => 3 * binomial(9 - lawyers, 3) < binomial(9, 3),
  describeCase: ({ lawyers }) => `${formatCount(lawyers, 'lawyer')}`,
  statements: {
    allLawyers: {
      text: 'It is possible for all 3 people on the panel to be lawyers.',
      holds: ({ lawyers }) => binomial(lawyers, 3) > 0,
      reason: 'There are at least 3 lawyers.',
    },
    share: {
      text: 'More than 1/4 of the board are lawyers.',
      holds: ({ lawyers }) => 4 * lawyers > 9,
      reason: 'More than 2.25 means at least 3.',
    },
    minority: {
      text: 'Fewer than half of the board are lawyers.',
      holds: ({ lawyers }) => 2 * lawyers < 9,
      reason: 'There are at most 4.',
    },
    odd: {
      text: 'The number of lawyers on the board is odd.',
      holds: ({ lawyers }) => lawyers % 2 === 1,
      reason: 'There may be just 1.',
    },
    pair: {
      text: 'The board has at least 2 lawyers.',
      holds: ({ lawyers }) => lawyers >= 2,
      reason: 'With exactly 2, the probability is 49/84, which is below 2/3.',
    },
  },
  variants: [
    { pair: ['allLawyers', 'minority'], key: 'A' },
    { pair: ['pair', 'share'], key: 'B', difficulty: 1.6 },
    {
      pair: ['odd', 'pair'],
      key: 'C',
      difficulty: 1.3,
      together: 'An odd number of at least 2 is at least 3.',
    },
    { pair: ['share', 'allLawyers'], key: 'D', difficulty: 1.5 },
    {
      pair: ['minority', 'pair'],
      key: 'E',
      difficulty: 1.3,
      together: 'There may be 2, 3 or 4 lawyers.',
    },
  ],
};
