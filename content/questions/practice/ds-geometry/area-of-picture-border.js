import {
  drawLabel,
  drawPolygon,
  drawSegment,
  drawShadedRegion,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  stem: 'A rectangular picture is surrounded by a border 2 inches wide on every side, shown shaded. What is the area of the border, in square inches?',
  figure: {
    alt: 'A rectangular picture surrounded by a shaded border that is 2 inches wide on every side',
    shapes: [
      drawShadedRegion(
        drawPolygon([
          [0, 0],
          [16, 0],
          [16, 12],
          [0, 12],
        ]),
        drawPolygon([
          [2, 2],
          [14, 2],
          [14, 10],
          [2, 10],
        ]),
      ),
      drawSegment([14, 6], [16, 6]),
      drawLabel('2', [15, 6], 'n'),
    ],
  },
  approach:
    "For a picture a by b, the border is (a + 4)(b + 4) − ab = 4(a + b) + 16. It depends on the picture's perimeter, not on its area.",
  listCases: () =>
    listCases({ length: range(1, 48), width: range(1, 48) }).filter(
      ({ length, width }) => length >= width,
    ),
  getAnswer: ({ length, width }) => (length + 4) * (width + 4) - length * width,
  describeCase: ({ length, width }) =>
    `a picture ${formatNumber(length)} by ${formatNumber(width)}`,
  statements: {
    inner: {
      text: 'The perimeter of the picture is 40 inches.',
      holds: ({ length, width }) => length + width === 20,
      reason: 'Then a + b = 20, so the border is 96.',
    },
    outer: {
      text: 'The outer edge of the border is 56 inches around.',
      holds: ({ length, width }) => 2 * (length + width + 8) === 56,
      reason: 'Then a + b + 8 = 28, so the border is 96.',
    },
    area: {
      text: 'The area of the picture is 96 square inches.',
      holds: ({ length, width }) => length * width === 96,
      reason: 'Pictures with one area have different perimeters.',
    },
    ratio: {
      text: 'The picture is 1.5 times as long as it is wide.',
      holds: ({ length, width }) => length === 1.5 * width,
      reason: 'A shape gives no size.',
    },
    integers: {
      text: "The picture's length and width, in inches, are both even integers.",
      holds: ({ length, width }) => length % 2 === 0 && width % 2 === 0,
      reason: 'Many sizes fit.',
    },
  },
  variants: [
    {
      pair: ['inner', 'area'],
      key: 'A',
      trap: 'The two statements would give the dimensions, but the perimeter alone gives the border.',
    },
    { pair: ['ratio', 'outer'], key: 'B' },
    {
      pair: ['area', 'ratio'],
      key: 'C',
      difficulty: 0.4,
      together: 'The picture is 12 by 8, so the border is 96.',
    },
    { pair: ['outer', 'inner'], key: 'D' },
    {
      pair: ['integers', 'area'],
      key: 'E',
      difficulty: 0.5,
      together: 'Several pairs of even numbers multiply to 96.',
    },
  ],
};
