import { formatNumber, formatPercent, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.4,
  stem: "In an election for harbor commissioner, only registered voters could vote, and each who did chose either Abara or Lindqvist. What percent of the town's registered voters voted for Abara?",
  approach:
    "Abara's share of the registered voters is the turnout times her share of the votes cast. Keep the two bases apart.",
  listCases: () =>
    listCases({
      abara: range(1, 80),
      lindqvist: range(1, 80),
      registered: [1000, 5000, 10000],
    }).filter(({ abara, lindqvist }) => abara + lindqvist <= 100),
  getAnswer: ({ abara }) => abara,
  describeCase: ({ abara, lindqvist, registered }) =>
    `${formatNumber((abara * registered) / 100)} to ${formatNumber((lindqvist * registered) / 100)} among ${formatNumber(registered)} registered`,
  format: formatPercent,
  statements: {
    rest: {
      text: 'The registered voters who chose Lindqvist or did not vote were 58 percent of all registered voters.',
      holds: ({ abara }) => 100 - abara === 58,
      reason: 'Everyone else, 42%, voted for Abara.',
    },
    ratio: {
      text: 'For every 21 registered voters who chose Abara, there were 29 who did not.',
      holds: ({ abara }) => 29 * abara === 21 * (100 - abara),
      reason: 'That is 21 of every 50, or 42%.',
    },
    share: {
      text: 'Abara received 60 percent of the votes cast.',
      holds: ({ abara, lindqvist }) => 2 * abara === 3 * lindqvist,
      reason: 'The turnout is unknown.',
    },
    turnout: {
      text: 'Thirty percent of the registered voters did not vote.',
      holds: ({ abara, lindqvist }) => abara + lindqvist === 70,
      reason: 'The split of the other 70% is unknown.',
    },
    margin: {
      text: 'Abara received 700 more votes than Lindqvist.',
      holds: ({ abara, lindqvist, registered }) => (abara - lindqvist) * registered === 70000,
      reason: 'A margin in votes gives no percent.',
    },
  },
  variants: [
    { pair: ['rest', 'share'], key: 'A', difficulty: -0.5 },
    { pair: ['turnout', 'ratio'], key: 'B', difficulty: -0.3 },
    {
      pair: ['share', 'turnout'],
      key: 'C',
      difficulty: -0.6,
      together: 'Sixty percent of 70% is 42%.',
    },
    { pair: ['ratio', 'rest'], key: 'D' },
    {
      pair: ['margin', 'share'],
      key: 'E',
      difficulty: 0.4,
      together: 'The votes were 2,100 to 1,400, but the number registered is unknown.',
    },
  ],
};
