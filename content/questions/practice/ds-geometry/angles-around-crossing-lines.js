import {
  drawLabel,
  drawSegment,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: -1,
  stem: 'Three straight paths cross at a single point in a park, forming the angles shown. What is the value of w?',
  figure: {
    alt: 'Three lines through one point. The three adjacent angles above the horizontal line measure x, y and z degrees from left to right, and the angle vertically opposite y measures w degrees',
    shapes: [
      drawSegment([-5, 0], [5, 0]),
      drawSegment([-3, -3.6], [3, 3.6]),
      drawSegment([-2.6, 3.8], [2.6, -3.8]),
      drawLabel('x°', [-1.6, 0.7]),
      drawLabel('y°', [0.1, 1.7]),
      drawLabel('z°', [1.8, 0.7]),
      drawLabel('w°', [0, -1.8]),
    ],
  },
  approach: 'Vertical angles are equal, so w = y, and x + y + z = 180 along the straight line.',
  listCases: () =>
    listCases({ x: range(5, 170, 5), y: range(5, 170, 5) })
      .map(({ x, y }) => ({ x, y, z: 180 - x - y }))
      .filter(({ z }) => z > 0),
  getAnswer: ({ y }) => y,
  describeCase: ({ x, y, z }) =>
    `(x, y, z) = (${formatNumber(x)}, ${formatNumber(y)}, ${formatNumber(z)})`,
  statements: {
    outer: {
      text: 'x + z = 100',
      holds: ({ x, z }) => x + z === 100,
      reason: 'Then y = 80, so w = 80.',
    },
    vertical: {
      text: 'w + y = 160',
      holds: ({ y }) => 2 * y === 160,
      reason: 'The two are equal, so each is 80.',
    },
    left: {
      text: 'x = 60',
      holds: ({ x }) => x === 60,
      reason: 'The other 120 is shared by y and z.',
    },
    pair: {
      text: 'x + y = 140',
      holds: ({ x, y }) => x + y === 140,
      reason: 'This gives z = 40 but does not split x and y.',
    },
    right: {
      text: 'z = 40',
      holds: ({ z }) => z === 40,
      reason: 'The other 140 is shared by x and y.',
    },
  },
  variants: [
    { pair: ['outer', 'left'], key: 'A' },
    { pair: ['pair', 'vertical'], key: 'B', difficulty: -1.1 },
    {
      pair: ['left', 'right'],
      key: 'C',
      difficulty: -1.6,
      together: 'Then w = y = 180 − 60 − 40 = 80.',
    },
    { pair: ['vertical', 'outer'], key: 'D' },
    {
      pair: ['right', 'pair'],
      key: 'E',
      difficulty: -0.7,
      together: 'Each statement follows from the other.',
    },
  ],
};
