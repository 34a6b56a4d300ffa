import { formatNumber, listPermutations, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.3,
  stem: 'Three radio towers, F, G, and H, all have different heights. Is Tower F the tallest of the three?',
  approach: 'A yes needs F to beat both other towers. A no needs only one tower that beats F.',
  listCases: () => listPermutations(range(10, 120, 10), 3).map(([f, g, h]) => ({ f, g, h })),
  getAnswer: ({ f, g, h }) => f > g && f > h,
  describeCase: ({ f, g, h }) =>
    `F = ${formatNumber(f)}, G = ${formatNumber(g)}, H = ${formatNumber(h)}`,
  statements: {
    combined: {
      text: 'Tower F is taller than Towers G and H combined.',
      holds: ({ f, g, h }) => f > g + h,
      reason: 'Heights are positive, so F beats each of them.',
    },
    average: {
      text: 'The height of Tower F is the average (arithmetic mean) of the other two heights.',
      holds: ({ f, g, h }) => 2 * f === g + h,
      reason: 'An average lies between two different numbers: a definite no.',
    },
    shorter: {
      text: 'Tower F is shorter than Tower H.',
      holds: ({ f, h }) => f < h,
      reason: 'One taller tower is enough for a definite no.',
    },
    beatsG: {
      text: 'Tower F is taller than Tower G.',
      holds: ({ f, g }) => f > g,
      reason: 'Tower H is unknown.',
    },
    middle: {
      text: 'Tower G is taller than Tower H.',
      holds: ({ g, h }) => g > h,
      reason: 'Tower F is unknown.',
    },
    lowest: {
      text: 'Tower G is the shortest of the three.',
      holds: ({ f, g, h }) => g < f && g < h,
      reason: 'This does not compare F with H.',
    },
  },
  variants: [
    { pair: ['combined', 'beatsG'], key: 'A' },
    { pair: ['lowest', 'average'], key: 'B', difficulty: -0.5 },
    {
      pair: ['beatsG', 'middle'],
      key: 'C',
      difficulty: -1.7,
      together: 'The order is F, G, H from tallest to shortest.',
    },
    { pair: ['shorter', 'average'], key: 'D', difficulty: -0.5 },
    {
      pair: ['lowest', 'beatsG'],
      key: 'E',
      difficulty: -1.5,
      together: 'Towers F and H are never compared.',
    },
  ],
};
