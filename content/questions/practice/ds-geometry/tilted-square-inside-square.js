import {
  drawLabel,
  drawPolygon,
  formatNumber,
  isClose,
  listCases,
  range,
} from '@ascentile/content/authoring';

const A = [0, 0];
const B = [0, 7];
const C = [7, 7];
const D = [7, 0];
const P = [2.5, 0];
const Q = [0, 4.5];
const R = [4.5, 7];
const S = [7, 2.5];

export default {
  difficulty: 1.3,
  stem: 'In the quilt block shown, square PQRS has one vertex on each side of square ABCD. What is the area of square PQRS?',
  figure: {
    alt: 'Square PQRS, shaded, with one vertex on each side of square ABCD. P lies on AD and Q lies on AB',
    shapes: [
      drawPolygon([A, B, C, D]),
      drawPolygon([P, Q, R, S], { shaded: true }),
      drawLabel('A', A, 'sw'),
      drawLabel('B', B, 'nw'),
      drawLabel('C', C, 'ne'),
      drawLabel('D', D, 'se'),
      drawLabel('P', P, 's'),
      drawLabel('Q', Q, 'w'),
      drawLabel('R', R, 'n'),
      drawLabel('S', S, 'e'),
    ],
  },
  approach:
    'The four corner triangles are congruent, with legs a = AP and b = PD. The inner area is a² + b², which is also (a + b)² − 2ab.',
  listCases: () => listCases({ a: range(0.5, 16, 0.5), b: range(0.5, 16, 0.5) }),
  getAnswer: ({ a, b }) => a ** 2 + b ** 2,
  describeCase: ({ a, b }) => `AP = ${formatNumber(a)} with PD = ${formatNumber(b)}`,
  statements: {
    diagonal: {
      text: 'The distance from P to R is 5√2.',
      holds: ({ a, b }) => isClose(Math.hypot(a + b, a - b), 5 * Math.SQRT2),
      reason: 'That is a diagonal of the inner square, so its side is 5 and its area is 25.',
    },
    squares: {
      text: 'The squares of the lengths AP and PD add to 25.',
      holds: ({ a, b }) => a ** 2 + b ** 2 === 25,
      reason: 'Since AQ = PD, this sum is PQ², the area.',
    },
    outer: {
      text: 'The area of square ABCD is 49.',
      holds: ({ a, b }) => a + b === 7,
      reason: "The inner square's size depends on its tilt.",
    },
    corner: {
      text: 'The area of triangle APQ is 6.',
      holds: ({ a, b }) => a * b === 12,
      reason: 'This gives ab but not a² + b².',
    },
    legs: {
      text: 'AP + AQ = 7',
      holds: ({ a, b }) => a + b === 7,
      reason: 'The sum of the legs does not fix the hypotenuse.',
    },
  },
  variants: [
    { pair: ['diagonal', 'outer'], key: 'A', difficulty: 0.2 },
    { pair: ['corner', 'squares'], key: 'B', difficulty: 1.4 },
    {
      pair: ['outer', 'corner'],
      key: 'C',
      difficulty: 1,
      together: 'The area is 49 − 4 × 6 = 25.',
    },
    { pair: ['squares', 'diagonal'], key: 'D' },
    {
      pair: ['legs', 'outer'],
      key: 'E',
      difficulty: 1.5,
      together: 'Since AQ = PD, both statements say that the outer side is 7.',
    },
  ],
};
