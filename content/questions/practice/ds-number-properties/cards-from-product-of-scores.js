import { formatCount, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  stem: "In a game, every card is worth 2, 3, or 6 points, and a player's score is the product of the values of the cards held. If Ilse holds at least one card of each value, how many 6-point cards does she hold?",
  approach:
    'With a twos, b threes and c sixes, the score has a + c factors of 2 and b + c factors of 3. A 6 looks just like a 2 and a 3, so the score alone may hide c.',
  listCases: () =>
    listCases({ twos: range(1, 9), threes: range(1, 9), sixes: range(1, 9) }).map((hand) => ({
      ...hand,
      score: 2 ** hand.twos * 3 ** hand.threes * 6 ** hand.sixes,
    })),
  getAnswer: ({ sixes }) => sixes,
  describeCase: ({ twos, threes, sixes }) =>
    `${formatCount(twos, 'two')}, ${formatCount(threes, 'three')}, ${formatCount(sixes, 'six', 'sixes')}`,
  statements: {
    tight: {
      text: 'Her score is 288.',
      holds: ({ score }) => score === 288,
      reason: 'Since 288 = 2⁵ × 3², b + c = 2. Each is at least 1, so c = 1.',
    },
    notMultiple: {
      text: 'Her score is not a multiple of 27.',
      holds: ({ score }) => score % 27 !== 0,
      reason: 'Then b + c < 3. Each is at least 1, so c = 1.',
    },
    loose: {
      text: 'Her score is 432.',
      holds: ({ score }) => score === 432,
      reason: 'Since 432 = 2⁴ × 3³, a + c = 4 and b + c = 3, so c is 1 or 2.',
    },
    count: {
      text: 'She holds 6 cards.',
      holds: ({ twos, threes, sixes }) => twos + threes + sixes === 6,
      reason: 'Six cards can be split among three values in several ways.',
    },
    moreTwos: {
      text: 'She holds more 2-point cards than 3-point cards.',
      holds: ({ twos, threes }) => twos > threes,
      reason: 'This does not involve the sixes.',
    },
  },
  variants: [
    { pair: ['tight', 'count'], key: 'A' },
    { pair: ['moreTwos', 'notMultiple'], key: 'B', difficulty: 1.9 },
    {
      pair: ['loose', 'count'],
      key: 'C',
      together: 'The hand has (4 − c) + (3 − c) + c = 7 − c cards, so c = 1.',
    },
    { pair: ['notMultiple', 'tight'], key: 'D', difficulty: 2 },
    {
      pair: ['moreTwos', 'loose'],
      key: 'E',
      difficulty: 1.4,
      together: 'The score already shows that a = b + 1.',
    },
  ],
};
