import { formatCount, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  stem: 'A hockey team earns 3 points for each win, 1 point for each tie, and no points for a loss. If the team played 12 games last season, how many of them did it win?',
  approach:
    'The points total 3w + t, where the wins w and ties t are whole numbers with a sum of at most 12.',
  listCases: () =>
    listCases({ wins: range(0, 12), ties: range(0, 12) }).filter(
      ({ wins, ties }) => wins + ties <= 12,
    ),
  getAnswer: ({ wins }) => wins,
  describeCase: ({ wins, ties }) => `${formatCount(wins, 'win')} with ${formatCount(ties, 'tie')}`,
  statements: {
    high: {
      text: 'The team earned 31 points last season.',
      holds: ({ wins, ties }) => 3 * wins + ties === 31,
      reason:
        'Eleven wins give too many points, and nine wins with three ties give only 30. So w = 10.',
    },
    middle: {
      text: 'The team earned 20 points last season.',
      holds: ({ wins, ties }) => 3 * wins + ties === 20,
      reason: 'The team could have won 4, 5 or 6 games.',
    },
    losses: {
      text: 'The team lost exactly 2 games last season.',
      holds: ({ wins, ties }) => wins + ties === 10,
      reason: 'This gives only w + t = 10.',
    },
    someLoss: {
      text: 'The team lost at least 1 game last season.',
      holds: ({ wins, ties }) => wins + ties < 12,
      reason: 'This shows only that w + t ≤ 11.',
    },
    oneTie: {
      text: 'The team tied exactly 1 game last season.',
      holds: ({ ties }) => ties === 1,
      reason: 'The other 11 games could be wins or losses.',
    },
  },
  variants: [
    { pair: ['oneTie', 'high'], key: 'B', difficulty: 1.3 },
    {
      pair: ['middle', 'losses'],
      key: 'C',
      difficulty: -0.1,
      together: 'Subtracting w + t = 10 from 3w + t = 20 gives w = 5.',
    },
    {
      pair: ['someLoss', 'middle'],
      key: 'E',
      together: 'A loss rules out only the record of 4 wins and 8 ties.',
    },
  ],
};
