import {
  binomial,
  formatCount,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  stem: 'In a league of at least 3 teams, each team played each other team the same number of times, and there were no other games. How many games were played in all?',
  approach:
    'With n teams meeting m times, each team plays m(n − 1) games, and the total is n times that, halved.',
  listCases: () => listCases({ teams: range(3, 30), meetings: range(1, 10) }),
  getAnswer: ({ teams, meetings }) => meetings * binomial(teams, 2),
  describeCase: ({ teams, meetings }) =>
    `${formatNumber(teams)} teams with ${formatCount(meetings, 'game')} per pair`,
  statements: {
    prime: {
      text: 'Each team played 11 games.',
      holds: ({ teams, meetings }) => meetings * (teams - 1) === 11,
      reason: 'Since 11 is prime and n − 1 ≥ 2, there are 12 teams meeting once: 66 games.',
    },
    appearances: {
      text: 'Adding up the numbers of games played by all the teams gives 132.',
      holds: ({ teams, meetings }) => teams * meetings * (teams - 1) === 132,
      reason: 'Each game is counted twice, so there were 66.',
    },
    composite: {
      text: 'Each team played 12 games.',
      holds: ({ teams, meetings }) => meetings * (teams - 1) === 12,
      reason: 'Twelve can be split into opponents and meetings in several ways.',
    },
    twice: {
      text: 'Each pair of teams met twice.',
      holds: ({ meetings }) => meetings === 2,
      reason: 'The number of teams is unknown.',
    },
    once: {
      text: 'Each pair of teams met once.',
      holds: ({ meetings }) => meetings === 1,
      reason: 'The number of teams is unknown.',
    },
    odd: {
      text: 'The number of teams was odd.',
      holds: ({ teams }) => teams % 2 === 1,
      reason: 'This gives no size.',
    },
  },
  variants: [
    {
      pair: ['prime', 'once'],
      key: 'A',
      difficulty: 1.7,
      trap: 'The number of meetings seems necessary, but a prime number of games forces it.',
    },
    { pair: ['once', 'appearances'], key: 'B', difficulty: 0.4 },
    {
      pair: ['composite', 'twice'],
      key: 'C',
      difficulty: 0.2,
      together: 'Each team had 6 opponents, so 7 teams played 42 games.',
    },
    { pair: ['appearances', 'prime'], key: 'D', difficulty: 1.7 },
    { pair: ['odd', 'composite'], key: 'E', together: 'There may be 3, 5, 7 or 13 teams.' },
  ],
};
