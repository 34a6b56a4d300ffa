import {
  drawDot,
  drawLabel,
  drawSegment,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

const P = [0, 0];
const Q = [3, 0];
const R = [7.5, 0];
const S = [10, 0];

export default {
  difficulty: -0.9,
  stem: 'The figure shows four markers along a straight boardwalk, where PS = 90 meters. What is the distance QR, in meters?',
  figure: {
    alt: 'Points P, Q, R and S in that order on a straight segment',
    shapes: [
      drawSegment(P, S),
      ...[P, Q, R, S].map(drawDot),
      drawLabel('P', P, 's'),
      drawLabel('Q', Q, 's'),
      drawLabel('R', R, 's'),
      drawLabel('S', S, 's'),
    ],
  },
  approach: 'The three stretches add to 90, so you need only the total of the outer two, PQ + RS.',
  listCases: () =>
    listCases({ first: range(5, 80, 5), last: range(5, 80, 5) })
      .map(({ first, last }) => ({ first, last, middle: 90 - first - last }))
      .filter(({ middle }) => middle > 0),
  getAnswer: ({ middle }) => middle,
  describeCase: ({ first, last }) => `PQ = ${formatNumber(first)} with RS = ${formatNumber(last)}`,
  statements: {
    outer: {
      text: 'PQ and RS have a combined length of 60 meters.',
      holds: ({ first, last }) => first + last === 60,
      reason: 'The middle stretch is 90 − 60 = 30.',
    },
    half: {
      text: 'QR is half as long as PQ and RS combined.',
      holds: ({ first, last, middle }) => 2 * middle === first + last,
      reason: 'It is 1/3 of the whole, or 30.',
    },
    left: {
      text: 'PR = 50 meters',
      holds: ({ first, middle }) => first + middle === 50,
      reason: 'Marker Q can be anywhere between P and R.',
    },
    right: {
      text: 'QS = 70 meters',
      holds: ({ last, middle }) => middle + last === 70,
      reason: 'Marker R can be anywhere between Q and S.',
    },
    last: {
      text: 'RS = 40 meters',
      holds: ({ last }) => last === 40,
      reason: 'This places R but not Q.',
    },
  },
  variants: [
    { pair: ['outer', 'left'], key: 'A', difficulty: -1.5 },
    { pair: ['right', 'half'], key: 'B', difficulty: -0.7 },
    {
      pair: ['left', 'right'],
      key: 'C',
      together: 'The two lengths overlap in QR, so it is 50 + 70 − 90 = 30.',
    },
    { pair: ['half', 'outer'], key: 'D' },
    {
      pair: ['last', 'left'],
      key: 'E',
      difficulty: -1,
      together: 'Both statements place R, and neither places Q.',
    },
  ],
};
