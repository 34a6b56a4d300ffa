import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  stem: 'A nursery measured the heights of the saplings in two plots. The range of the heights was 12 centimeters in the east plot and 20 centimeters in the west plot. What was the range of the heights in the two plots combined?',
  approach:
    'Picture two intervals of lengths 12 and 20. The combined range depends on how one sits relative to the other.',
  listCases: () => listCases({ east: range(20, 80), west: range(20, 80) }),
  getAnswer: ({ east, west }) => Math.max(east + 12, west + 20) - Math.min(east, west),
  describeCase: ({ east, west }) =>
    `east ${formatNumber(east)} to ${formatNumber(east + 12)} with west ${formatNumber(west)} to ${formatNumber(west + 20)}`,
  statements: {
    sameTop: {
      text: 'The tallest saplings in the two plots were the same height.',
      holds: ({ east, west }) => east + 12 === west + 20,
      reason: 'The east interval then lies within the west one, so the range is 20.',
    },
    nested: {
      text: 'The shortest east sapling was between 3 and 8 centimeters, inclusive, taller than the shortest west sapling.',
      holds: ({ east, west }) => east - west >= 3 && east - west <= 8,
      reason:
        'The tallest east sapling is at most 8 + 12 = 20 above the shortest west one, so the east interval lies inside the west one. The range is 20.',
    },
    eastLow: {
      text: 'The shortest east sapling was 48 centimeters tall.',
      holds: ({ east }) => east === 48,
      reason: 'The west interval can lie anywhere.',
    },
    westHigh: {
      text: 'The tallest west sapling was 60 centimeters tall.',
      holds: ({ west }) => west + 20 === 60,
      reason: 'The east interval can lie anywhere.',
    },
    shortest: {
      text: 'The shortest west sapling was shorter than every east sapling.',
      holds: ({ east, west }) => west < east,
      reason: 'The east interval may or may not reach above the west one.',
    },
  },
  variants: [
    { pair: ['sameTop', 'eastLow'], key: 'A', difficulty: 0.8 },
    {
      pair: ['westHigh', 'nested'],
      key: 'B',
      difficulty: 1.8,
      trap: 'An inexact statement can still give an exact answer.',
    },
    {
      pair: ['eastLow', 'westHigh'],
      key: 'C',
      difficulty: 0.1,
      together: 'East runs from 48 to 60 and west from 40 to 60, so the range is 20.',
    },
    { pair: ['nested', 'sameTop'], key: 'D', difficulty: 1.8 },
    {
      pair: ['shortest', 'westHigh'],
      key: 'E',
      together: 'The shortest sapling is 40 centimeters, but the tallest may be in either plot.',
    },
  ],
};
