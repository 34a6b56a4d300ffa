import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.3,
  stem: 'Odile bowled several games in a weekend tournament and recorded her score for each game. How many games did she bowl?',
  approach:
    'The total equals the average times the number of games, so the number of games is the total divided by the average.',
  listCases: () =>
    listCases({ games: range(3, 10), average: range(100, 170, 5), best: [160, 180] }).filter(
      ({ average, best }) => average < best,
    ),
  getAnswer: ({ games }) => games,
  describeCase: ({ games, average }) => `${games} games averaging ${average}`,
  statements: {
    multiple: {
      text: 'The sum of her scores was 6 times their average (arithmetic mean).',
      holds: ({ games }) => games === 6,
      reason: 'The total divided by the average is 6.',
    },
    total: {
      text: 'The sum of her scores was 840.',
      holds: ({ games, average }) => games * average === 840,
      reason: 'The average is unknown.',
    },
    average: {
      text: 'The average (arithmetic mean) of her scores was 140.',
      holds: ({ average }) => average === 140,
      reason: 'Any number of games can have this average.',
    },
    best: {
      text: 'Her highest score was 160.',
      holds: ({ best }) => best === 160,
      reason: 'One score does not show how many others there were.',
    },
  },
  variants: [
    { pair: ['multiple', 'average'], key: 'A', difficulty: -0.7 },
    { pair: ['total', 'average'], key: 'C', difficulty: -1.9, together: '840 ÷ 140 = 6 games.' },
    {
      pair: ['best', 'total'],
      key: 'E',
      together: 'She bowled at least 6 games, but lower scores allow more.',
    },
  ],
};
