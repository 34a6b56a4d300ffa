import {
  drawLabel,
  drawPolygon,
  drawSegment,
  listCases,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  figure: {
    alt: 'A rectangle divided into four rectangular plots: J at upper left, K at upper right, L at lower left and M at lower right',
    shapes: [
      drawPolygon([
        [0, 0],
        [10, 0],
        [10, 6],
        [0, 6],
      ]),
      drawSegment([4, 0], [4, 6]),
      drawSegment([0, 3.5], [10, 3.5]),
      drawLabel('J', [2, 4.75]),
      drawLabel('K', [7, 4.75]),
      drawLabel('L', [2, 1.75]),
      drawLabel('M', [7, 1.75]),
    ],
  },
  stem: 'Two straight fences divide a rectangular garden into four rectangular plots, as shown. The figure is not drawn to scale. What is the perimeter of the garden?',
  approach:
    "Two diagonally opposite plots together span the garden's full width and full height, so their perimeters add up to the garden's.",
  listCases: () =>
    listCases({ left: range(1, 8), right: range(1, 8), top: range(1, 8), bottom: range(1, 8) }),
  getAnswer: ({ left, right, top, bottom }) => 2 * (left + right + top + bottom),
  describeCase: ({ left, right, top, bottom }) =>
    `K measuring ${right} by ${top} with L ${left} by ${bottom}`,
  statements: {
    diagonal: {
      text: 'The perimeters of plots J and M total 30 meters.',
      holds: ({ left, right, top, bottom }) => 2 * (left + top) + 2 * (right + bottom) === 30,
      reason: 'J and M are diagonally opposite, so the perimeter is 30 meters.',
    },
    all: {
      text: 'The perimeters of the four plots total 60 meters.',
      holds: ({ left, right, top, bottom }) => 4 * (left + right + top + bottom) === 60,
      reason: 'The four plots form two diagonal pairs, so 60 is twice the perimeter.',
    },
    upper: {
      text: 'The perimeter of plot K is 12 meters.',
      holds: ({ right, top }) => right + top === 6,
      reason: 'Plot L can be any size.',
    },
    lower: {
      text: 'The perimeter of plot L is 18 meters.',
      holds: ({ left, bottom }) => left + bottom === 9,
      reason: 'Plot K can be any size.',
    },
  },
  variants: [
    { pair: ['upper', 'all'], key: 'B', difficulty: 1.2 },
    {
      pair: ['upper', 'lower'],
      key: 'C',
      together: 'K and L are diagonally opposite, so the perimeter is 12 + 18 = 30 meters.',
    },
    { pair: ['diagonal', 'all'], key: 'D', difficulty: 1.7 },
  ],
};
