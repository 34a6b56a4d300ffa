import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  stem: 'A prize wheel is divided into equal sectors, each marked either "prize" or "no prize," and it is equally likely to stop on any sector. How many sectors are marked "prize"?',
  approach:
    'The number of prize sectors is the probability of a prize times the number of sectors.',
  listCases: () =>
    listCases({ prizes: range(1, 30), total: range(4, 60) }).filter(
      ({ prizes, total }) => prizes < total,
    ),
  getAnswer: ({ prizes }) => prizes,
  describeCase: ({ prizes, total }) => `${formatNumber(prizes)} of ${formatNumber(total)} sectors`,
  statements: {
    doubled: {
      text: 'Changing 5 "no prize" sectors to "prize" would double the probability of a prize.',
      holds: ({ prizes, total }) => prizes + 5 === 2 * prizes && total >= prizes + 5,
      reason: 'The total is unchanged, so 5 more doubles the count. There are 5.',
    },
    reduced: {
      text: 'Changing 1 "prize" sector to "no prize" would reduce the probability of a prize by 20 percent of its present value.',
      holds: ({ prizes }) => 5 * (prizes - 1) === 4 * prizes,
      reason: 'One sector is 20% of the prize sectors, so there are 5.',
    },
    chance: {
      text: 'The probability of a prize on one spin is 1/4.',
      holds: ({ prizes, total }) => 4 * prizes === total,
      reason: 'The number of sectors is unknown.',
    },
    blanks: {
      text: 'Exactly 15 sectors are marked "no prize."',
      holds: ({ prizes, total }) => total - prizes === 15,
      reason: 'The total is unknown.',
    },
    odds: {
      text: 'A spin is 3 times as likely to give no prize as to give a prize.',
      holds: ({ prizes, total }) => total - prizes === 3 * prizes,
      reason: 'This is a ratio only.',
    },
  },
  variants: [
    { pair: ['doubled', 'chance'], key: 'A' },
    { pair: ['blanks', 'reduced'], key: 'B', difficulty: 0.8 },
    {
      pair: ['chance', 'blanks'],
      key: 'C',
      difficulty: -0.9,
      together: 'Fifteen sectors are 3/4 of 20, so 5 give a prize.',
    },
    { pair: ['reduced', 'doubled'], key: 'D', difficulty: 0.8 },
    {
      pair: ['odds', 'chance'],
      key: 'E',
      difficulty: -0.7,
      together: 'The two statements give the same ratio.',
    },
  ],
};
