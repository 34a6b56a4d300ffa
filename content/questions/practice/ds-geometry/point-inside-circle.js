import {
  drawCircle,
  drawLabel,
  drawSegment,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.7,
  stem: 'The circle shown has its center at the origin and a radius of 5. Does the point (a, b), which is not shown, lie inside the circle?',
  figure: {
    alt: 'A circle of radius 5 centered at the origin O of the xy-plane',
    shapes: [
      drawCircle([0, 0], 5),
      drawSegment([-7, 0], [7, 0]),
      drawSegment([0, -7], [0, 7]),
      drawLabel('O', [0, 0], 'sw'),
      drawLabel('5', [5, 0], 'se'),
      drawLabel('x', [7, 0], 'e'),
      drawLabel('y', [0, 7], 'n'),
    ],
  },
  approach: 'The question is whether a² + b² < 25. Sketch the region that each statement allows.',
  listCases: () => listCases({ a: range(-10, 10, 0.25), b: range(-10, 10, 0.25) }),
  getAnswer: ({ a, b }) => a ** 2 + b ** 2 < 25,
  describeCase: ({ a, b }) => `(a, b) = (${formatNumber(a)}, ${formatNumber(b)})`,
  statements: {
    farLine: {
      text: 'a + b = 8',
      holds: ({ a, b }) => a + b === 8,
      reason:
        'The point of this line nearest the origin is (4, 4), and 16 + 16 > 25: a definite no.',
    },
    product: {
      text: 'ab > 13',
      holds: ({ a, b }) => a * b > 13,
      reason: 'Since a² + b² ≥ 2ab > 26, the answer is a definite no.',
    },
    nearLine: {
      text: 'a + b = 7',
      holds: ({ a, b }) => a + b === 7,
      reason: 'This line cuts the circle at (3, 4) and (4, 3), so a short piece of it is inside.',
    },
    strip: {
      text: '3 < a < 4',
      holds: ({ a }) => a > 3 && a < 4,
      reason: 'The value of b is unlimited.',
    },
    positive: {
      text: 'a and b are both positive.',
      holds: ({ a, b }) => a > 0 && b > 0,
      reason: 'The first quadrant has points inside and outside the circle.',
    },
  },
  variants: [
    { pair: ['farLine', 'strip'], key: 'A', difficulty: 1.5 },
    { pair: ['positive', 'product'], key: 'B', difficulty: 1.6 },
    {
      pair: ['nearLine', 'strip'],
      key: 'C',
      difficulty: 1.8,
      together:
        'These are the points of the chord between (3, 4) and (4, 3), all inside the circle.',
    },
    { pair: ['product', 'farLine'], key: 'D', difficulty: 1.9 },
    {
      pair: ['positive', 'nearLine'],
      key: 'E',
      together:
        'Integer points on the line are on or outside the circle, but the midpoint (3.5, 3.5) is inside.',
    },
  ],
};
