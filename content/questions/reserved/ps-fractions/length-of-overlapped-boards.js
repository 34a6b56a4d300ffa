import { findRoot, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: -1.9,
  variants: [
    { first: 2.4, second: 1.75, overlap: 0.3 },
    { first: 3.2, second: 1.45, overlap: 0.4 },
    { first: 2.6, second: 2.15, overlap: 0.6 },
  ],
  build: ({ first, second, overlap }) => ({
    stem: `A carpenter joins two boards, ${first} meters and ${second} meters long, to make one straight rail. If the boards overlap by ${overlap} meter, what is the length of the rail, in meters?`,
    answer: first + second - overlap,
    solution: `Line up the decimal points and add: the boards total ${formatNumber(first + second)} meters. That total counts the overlapping stretch twice, once for each board, so subtract it once to get ${formatNumber(first + second - overlap)}.`,
    distractors: [
      [
        first + second - 2 * overlap,
        'removes the overlap from both boards, leaving a gap in the rail.',
      ],
      [first + second, 'lays the boards end to end with no overlap.'],
      [first + second + overlap, 'adds the overlap instead of subtracting it.'],
      [first + second - overlap / 10, 'misaligns the decimal point when subtracting the overlap.'],
      [first + second - overlap / 2, 'subtracts only half of the overlap.'],
    ],
  }),
  verify: ({ first, second, overlap }) =>
    findRoot((length) => first - (length - second) - overlap, 0, 10),
};
