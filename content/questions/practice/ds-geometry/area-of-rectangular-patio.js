import {
  drawLabel,
  drawPolygon,
  drawSegment,
  formatNumber,
  isClose,
  listCases,
  range,
} from '@ascentile/content/authoring';

const P = [0, 0];
const Q = [0, 4];
const R = [7, 4];
const S = [7, 0];
const SIDES = [...range(0.5, 17, 0.5), 7.8, 10.4];

export default {
  difficulty: 0.4,
  stem: 'The figure shows a rectangular patio PQRS with a drain running along diagonal PR. What is the area of the patio, in square meters?',
  figure: {
    alt: 'Rectangle PQRS with diagonal PR',
    shapes: [
      drawPolygon([P, Q, R, S]),
      drawSegment(P, R, { dashed: true }),
      drawLabel('P', P, 'sw'),
      drawLabel('Q', Q, 'nw'),
      drawLabel('R', R, 'ne'),
      drawLabel('S', S, 'se'),
    ],
  },
  approach: 'With sides a and b, you need only the product ab. Note that (a + b)² = a² + b² + 2ab.',
  listCases: () => listCases({ width: SIDES, length: SIDES }),
  getAnswer: ({ width, length }) => width * length,
  describeCase: ({ width, length }) => `${formatNumber(width)} by ${formatNumber(length)}`,
  statements: {
    triangle: {
      text: 'Triangle PQR has an area of 30 square meters.',
      holds: ({ width, length }) => isClose((width * length) / 2, 30),
      reason: 'A diagonal halves a rectangle, so the area is 60.',
    },
    enlarged: {
      text: 'Doubling both the length and the width would add 180 square meters to the area.',
      holds: ({ width, length }) => isClose(4 * width * length - width * length, 180),
      reason: 'The area would be 4 times as large, so 3ab = 180 and ab = 60.',
    },
    diagonal: {
      text: 'The drain is 13 meters long.',
      holds: ({ width, length }) => isClose(Math.hypot(width, length), 13),
      reason:
        'A diagonal of 13 does not force sides of 5 and 12, since sides need not be integers.',
    },
    perimeter: {
      text: 'The perimeter of the patio is 34 meters.',
      holds: ({ width, length }) => isClose(width + length, 17),
      reason: 'Rectangles of one perimeter have different areas.',
    },
    center: {
      text: 'The center of the patio is 6.5 meters from corner Q.',
      holds: ({ width, length }) => isClose(Math.hypot(width / 2, length / 2), 6.5),
      reason: 'This gives the length of a diagonal but not its slope.',
    },
  },
  variants: [
    { pair: ['triangle', 'diagonal'], key: 'A', difficulty: -0.6 },
    { pair: ['perimeter', 'enlarged'], key: 'B' },
    {
      pair: ['diagonal', 'perimeter'],
      key: 'C',
      difficulty: 0.8,
      together: 'From 17² = 13² + 2ab, ab = 60.',
    },
    { pair: ['enlarged', 'triangle'], key: 'D', difficulty: 0.3 },
    {
      pair: ['center', 'diagonal'],
      key: 'E',
      difficulty: 0.8,
      together:
        'The diagonals of a rectangle are equal and bisect each other, so the statements say the same thing.',
    },
  ],
};
