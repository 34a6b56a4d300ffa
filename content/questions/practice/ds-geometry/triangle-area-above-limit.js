import {
  drawLabel,
  drawPolygon,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

const A = [0, 0];
const B = [2, 4];
const C = [7, 0];
function getArea(first, second, third) {
  const half = (first + second + third) / 2;
  return Math.sqrt(half * (half - first) * (half - second) * (half - third));
}

export default {
  difficulty: 1.7,
  stem: 'A surveyor has marked out the triangular plot ABC shown, in which AB = 6 meters. Is the area of the plot greater than 25 square meters?',
  figure: {
    alt: 'Triangle ABC',
    shapes: [
      drawPolygon([A, B, C]),
      drawLabel('A', A, 'sw'),
      drawLabel('B', B, 'n'),
      drawLabel('C', C, 'se'),
    ],
  },
  approach:
    'With two sides fixed, the area is greatest when they are perpendicular and can be made as small as you like. With AB as base, the area tops 25 only if the height tops 25/3.',
  listCases: () =>
    listCases({ ac: range(0.5, 24, 0.5), bc: range(0.5, 24, 0.5) }).filter(
      ({ ac, bc }) => ac + bc > 6 && Math.abs(ac - bc) < 6,
    ),
  getAnswer: ({ ac, bc }) => getArea(6, ac, bc) > 25,
  describeCase: ({ ac, bc }) => `AC = ${formatNumber(ac)} with BC = ${formatNumber(bc)}`,
  statements: {
    short: {
      text: 'AC = 8 meters',
      holds: ({ ac }) => ac === 8,
      reason: 'The height from C is at most 8, so the area is at most 24: a definite no.',
    },
    perimeter: {
      text: 'The perimeter of the plot is 22 meters.',
      holds: ({ ac, bc }) => ac + bc === 16,
      reason:
        'The other two sides add to 16, so one is at most 8, and so is the height: a definite no.',
    },
    long: {
      text: 'AC = 10 meters',
      holds: ({ ac }) => ac === 10,
      reason: 'The area can be anything up to 30.',
    },
    isosceles: {
      text: 'AC = BC',
      holds: ({ ac, bc }) => ac === bc,
      reason: 'The plot can be flat or tall.',
    },
    longest: {
      text: 'BC is the longest side.',
      holds: ({ ac, bc }) => bc > ac && bc > 6,
      reason: 'This does not limit the height.',
    },
  },
  variants: [
    {
      pair: ['short', 'isosceles'],
      key: 'A',
      trap: 'You cannot find the area from two sides, but you can find its maximum.',
    },
    { pair: ['longest', 'perimeter'], key: 'B', difficulty: 2.1 },
    {
      pair: ['long', 'isosceles'],
      key: 'C',
      difficulty: 1,
      together: 'The height to AB is √(100 − 9), more than 9, so the area exceeds 27.',
    },
    { pair: ['perimeter', 'short'], key: 'D', difficulty: 2.3 },
    {
      pair: ['longest', 'long'],
      key: 'E',
      difficulty: 1.5,
      together: 'The angle at A may be right, giving 30, or very wide, giving almost nothing.',
    },
  ],
};
