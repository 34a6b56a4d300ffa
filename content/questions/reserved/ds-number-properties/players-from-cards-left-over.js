import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  stem: 'In a certain game, cards are dealt equally to all the players until too few cards remain to give each player another. How many players are in the game?',
  approach:
    'The number of players divides the number of cards dealt and must be greater than the number left over.',
  listCases: () => listCases({ players: range(2, 100) }),
  getAnswer: ({ players }) => players,
  describeCase: ({ players }) => `${players} players`,
  statements: {
    thirteen: {
      text: 'With a deck of 13 cards, 4 would be left over.',
      holds: ({ players }) => 13 % players === 4,
      reason: 'The only divisor of 9 that is greater than 4 is 9.',
    },
    thirtyNine: {
      text: 'With a deck of 39 cards, 3 would be left over.',
      holds: ({ players }) => 39 % players === 3,
      reason: 'Any divisor of 36 greater than 3 works.',
    },
    fortyNine: {
      text: 'With a deck of 49 cards, 4 would be left over.',
      holds: ({ players }) => 49 % players === 4,
      reason: 'Any divisor of 45 greater than 4 works.',
    },
    twentyNine: {
      text: 'With a deck of 29 cards, 5 would be left over.',
      holds: ({ players }) => 29 % players === 5,
      reason: 'Any divisor of 24 greater than 5 works.',
    },
  },
  variants: [
    { pair: ['thirtyNine', 'thirteen'], key: 'B', difficulty: 0.7 },
    {
      pair: ['fortyNine', 'thirtyNine'],
      key: 'C',
      together: 'The common divisors of 45 and 36 are 1, 3 and 9, and only 9 is large enough.',
    },
    {
      pair: ['thirtyNine', 'twentyNine'],
      key: 'E',
      difficulty: 0.8,
      together: 'Two common divisors of 36 and 24 are greater than 5.',
    },
  ],
};
