import { binomial, countWhere, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { teams: 8, meetings: 3 },
    { teams: 6, meetings: 4 },
    { teams: 10, meetings: 3 },
    { teams: 7, meetings: 4 },
    { teams: 9, meetings: 5 },
  ],
  build({ teams, meetings }) {
    const pairs = binomial(teams, 2);
    return {
      stem: `In a curling league of ${teams} teams, each team plays each of the other teams exactly ${meetings} times during a season. If every game involves two teams, how many games are played in the season?`,
      answer: pairs * meetings,
      solution: `Each of the ${teams} teams has ${teams - 1} opponents, but ${teams} × ${teams - 1} counts every pairing from both sides. So there are ${pairs} pairings. Each pairing plays ${meetings} games, for a total of ${pairs * meetings}.`,
      distractors: [
        [2 * pairs * meetings, 'counts every game once for each of its two teams.'],
        [pairs, 'has each pair of teams meet only once.'],
        [(teams - 1) * meetings, 'counts the games of a single team.'],
        [teams ** 2 * meetings, 'lets teams play themselves and counts the other games twice.'],
        [
          binomial(teams + 1, 2) * meetings,
          `adds 1 through ${teams} to count the pairings instead of 1 through ${teams - 1}.`,
        ],
      ],
    };
  },
  verify: ({ teams, meetings }) =>
    countWhere(
      listCases({ home: range(1, teams), away: range(1, teams), game: range(1, meetings) }),
      ({ home, away }) => home < away,
    ),
};
