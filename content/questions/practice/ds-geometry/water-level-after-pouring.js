import { formatFraction, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  stem: 'All of the water in one upright cylindrical jar, where it stands 18 centimeters deep, is poured into an empty upright cylindrical pot without overflowing. How many centimeters deep is the water in the pot?',
  approach:
    'The volume is unchanged, so depth varies inversely with base area. You need only the ratio of the two radii.',
  listCases: () => listCases({ jar: range(1, 20), pot: range(1, 30) }),
  getAnswer: ({ jar, pot }) => (18 * jar ** 2) / pot ** 2,
  describeCase: ({ jar, pot }) =>
    `radii of ${formatNumber(jar)} for the jar and ${formatNumber(pot)} for the pot`,
  format: formatFraction,
  statements: {
    circumference: {
      text: 'The inside circumference of the pot is 1.5 times that of the jar.',
      holds: ({ jar, pot }) => pot === 1.5 * jar,
      reason: 'The base area is 2.25 times as large, so the depth is 8.',
    },
    rise: {
      text: 'A cupful of water that raises the level in the jar by 9 millimeters would raise the level in the pot by 4 millimeters.',
      holds: ({ jar, pot }) => 9 * jar ** 2 === 4 * pot ** 2,
      reason: 'Every depth in the pot is 4/9 of that in the jar, so it is 8.',
    },
    gap: {
      text: 'The inside radius of the pot is 2 centimeters greater than that of the jar.',
      holds: ({ jar, pot }) => pot - jar === 2,
      reason: 'A difference does not give the ratio.',
    },
    volume: {
      text: 'The volume of the water is 288π cubic centimeters.',
      holds: ({ jar }) => 18 * jar ** 2 === 288,
      reason: "This gives the jar's radius, 4, but not the pot's.",
    },
    diameters: {
      text: 'The inside diameter of the pot is 4 centimeters greater than that of the jar.',
      holds: ({ jar, pot }) => 2 * pot - 2 * jar === 4,
      reason: 'A difference does not give the ratio.',
    },
  },
  variants: [
    { pair: ['circumference', 'volume'], key: 'A' },
    { pair: ['gap', 'rise'], key: 'B', difficulty: 1.3 },
    {
      pair: ['volume', 'gap'],
      key: 'C',
      difficulty: 0.9,
      together: 'The radii are 4 and 6, so the depth is 288/36 = 8.',
    },
    { pair: ['rise', 'circumference'], key: 'D', difficulty: 1.4 },
    {
      pair: ['diameters', 'gap'],
      key: 'E',
      difficulty: 0.3,
      together: 'The two statements give the same difference.',
    },
  ],
};
