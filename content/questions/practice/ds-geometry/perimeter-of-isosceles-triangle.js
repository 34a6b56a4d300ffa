import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  stem: 'A sail is cut in the shape of an isosceles triangle with vertices J, K, and L. If side JK is 4 meters long, what is the perimeter of the sail, in meters?',
  approach:
    'You are not told which two sides are equal. Try each possibility, and discard any in which two sides do not add to more than the third.',
  listCases: () =>
    listCases({ second: range(0.5, 20, 0.5), third: range(0.5, 20, 0.5) }).filter(
      ({ second, third }) =>
        new Set([4, second, third]).size < 3 && second + third > 4 && Math.abs(second - third) < 4,
    ),
  getAnswer: ({ second, third }) => 4 + second + third,
  describeCase: ({ second, third }) =>
    `KL = ${formatNumber(second)} with JL = ${formatNumber(third)}`,
  statements: {
    long: {
      text: 'KL is 9 meters long.',
      holds: ({ second }) => second === 9,
      reason: 'Sides of 4, 4 and 9 cannot close, so the sides are 4, 9 and 9, for 22.',
    },
    longer: {
      text: 'JL is 5 meters longer than JK.',
      holds: ({ third }) => third === 9,
      reason: 'With JL = 9, a third side of 4 is too short. The sides are 4, 9 and 9.',
    },
    moderate: {
      text: 'KL is 6 meters long.',
      holds: ({ second }) => second === 6,
      reason: 'Both 4, 4, 6 and 4, 6, 6 are triangles.',
    },
    angles: {
      text: 'The angles at J and K are equal.',
      holds: ({ second, third }) => second === third,
      reason: 'This makes KL = JL but gives no length.',
    },
    largest: {
      text: 'No side is longer than KL.',
      holds: ({ second, third }) => second >= 4 && second >= third,
      reason: 'This gives no further length.',
    },
  },
  variants: [
    {
      pair: ['long', 'angles'],
      key: 'A',
      difficulty: 1.3,
      trap: 'It seems that you must be told which sides are equal, but only one choice makes a triangle.',
    },
    { pair: ['largest', 'longer'], key: 'B' },
    {
      pair: ['moderate', 'angles'],
      key: 'C',
      difficulty: 0.4,
      together: 'The sides are 4, 6 and 6, for 16.',
    },
    { pair: ['longer', 'long'], key: 'D' },
    {
      pair: ['largest', 'moderate'],
      key: 'E',
      difficulty: 0.8,
      together: 'Side JL may be 4 or may tie with KL at 6.',
    },
  ],
};
