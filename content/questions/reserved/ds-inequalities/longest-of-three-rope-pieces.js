import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  stem: 'A rope 30 meters long is cut into three pieces of different lengths. Is the longest piece less than 15 meters long?',
  approach:
    'Equivalently, do the two shorter pieces total more than 15 meters? Push them to their least possible lengths.',
  listCases: () =>
    listCases({ short: range(0.25, 10, 0.25), middle: range(0.5, 15, 0.25) })
      .map(({ short, middle }) => ({ short, middle, long: 30 - short - middle }))
      .filter(({ short, middle, long }) => short < middle && middle < long),
  getAnswer: ({ long }) => long < 15,
  describeCase: ({ short, middle, long }) => `pieces of ${short}, ${middle}, ${long}`,
  statements: {
    floor: {
      text: 'Each piece is more than 7.5 meters long.',
      holds: ({ short }) => short > 7.5,
      reason: 'The two shorter pieces total more than 15 meters.',
    },
    spread: {
      text: 'The longest piece is less than 7 meters longer than the shortest.',
      holds: ({ short, long }) => long - short < 7,
      reason:
        'If the longest were 15 or more, the others would each exceed 8, and the total would exceed 31.',
    },
    middle: {
      text: 'The second-longest piece is 9 meters long.',
      holds: ({ middle }) => middle === 9,
      reason: 'The other two total 21, and the shortest may be tiny.',
    },
    short: {
      text: 'The shortest piece is 7 meters long.',
      holds: ({ short }) => short === 7,
      reason: 'The middle piece exceeds 7 but need not exceed 8.',
    },
  },
  variants: [
    { pair: ['short', 'spread'], key: 'B', difficulty: 1.7 },
    {
      pair: ['middle', 'short'],
      key: 'C',
      difficulty: 0.5,
      together: 'The longest piece is 30 − 9 − 7 = 14 meters.',
    },
    { pair: ['spread', 'floor'], key: 'D', difficulty: 1.5 },
  ],
};
