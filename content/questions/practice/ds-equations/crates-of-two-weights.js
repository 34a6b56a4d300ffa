import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  stem: 'A van was loaded only with light crates weighing 9 kilograms each and heavy crates weighing 14 kilograms each, with at least one crate of each kind. How many heavy crates were loaded?',
  approach:
    'Let there be x light and y heavy crates. Both are positive integers, so one equation can be enough: check how many whole-number solutions it has.',
  listCases: () => listCases({ light: range(1, 60), heavy: range(1, 60) }),
  getAnswer: ({ heavy }) => heavy,
  describeCase: ({ light, heavy }) => `${light} light with ${heavy} heavy`,
  statements: {
    totalWeight: {
      text: 'The crates weighed 110 kilograms in all.',
      holds: ({ light, heavy }) => 9 * light + 14 * heavy === 110,
      reason:
        'For y = 1 to 7, 110 − 14y is 96, 82, 68, 54, 40, 26 or 12. Only 54 is a multiple of 9, so y = 4.',
    },
    heavyWeight: {
      text: 'The heavy crates weighed between 45 and 65 kilograms in all.',
      holds: ({ heavy }) => 14 * heavy > 45 && 14 * heavy < 65,
      reason: 'The only multiple of 14 in that range is 56, so y = 4.',
    },
    count: {
      text: 'Altogether, 10 crates were loaded.',
      holds: ({ light, heavy }) => light + heavy === 10,
      reason: 'A total of 10 can be split in many ways.',
    },
    ratio: {
      text: 'There were 3 light crates for every 2 heavy crates.',
      holds: ({ light, heavy }) => 2 * light === 3 * heavy,
      reason: 'A ratio fixes the mix but not the size of the load.',
    },
    moreLight: {
      text: 'There were more light crates than heavy crates.',
      holds: ({ light, heavy }) => light > heavy,
      reason: 'This only says that x > y.',
    },
  },
  variants: [
    {
      pair: ['totalWeight', 'count'],
      key: 'A',
      difficulty: 1.2,
      trap: 'Two equations look necessary, but whole numbers make the second one redundant.',
    },
    { pair: ['ratio', 'heavyWeight'], key: 'B', difficulty: 0 },
    {
      pair: ['count', 'ratio'],
      key: 'C',
      difficulty: -0.7,
      together: 'Heavy crates are 2/5 of 10, or 4.',
    },
    { pair: ['heavyWeight', 'totalWeight'], key: 'D', difficulty: 1.1 },
    {
      pair: ['moreLight', 'count'],
      key: 'E',
      difficulty: -0.6,
      together: 'Any y from 1 to 4 leaves more light crates than heavy.',
    },
  ],
};
