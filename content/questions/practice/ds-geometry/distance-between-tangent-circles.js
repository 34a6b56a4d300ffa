import {
  drawCircle,
  drawDot,
  drawLabel,
  drawSegment,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

const P = [0, 0];
const Q = [8, 0];

export default {
  difficulty: 0.2,
  stem: 'Two circular gears with centers P and Q touch at exactly one point, as shown. What is the distance PQ?',
  figure: {
    alt: 'Two circles with centers P and Q that touch at one point, each outside the other. Segment PQ joins the centers',
    shapes: [
      drawCircle(P, 5),
      drawCircle(Q, 3),
      drawSegment(P, Q),
      drawDot(P),
      drawDot(Q),
      drawLabel('P', P, 's'),
      drawLabel('Q', Q, 's'),
    ],
  },
  approach:
    'The distance is the sum of the radii. Circumferences add the way radii do, but areas do not.',
  listCases: () => listCases({ first: range(1, 30), second: range(1, 30) }),
  getAnswer: ({ first, second }) => first + second,
  describeCase: ({ first, second }) => `radii ${formatNumber(first)} and ${formatNumber(second)}`,
  statements: {
    circumferences: {
      text: 'The sum of the two circumferences is 22π.',
      holds: ({ first, second }) => first + second === 11,
      reason: 'From 2π(R + r) = 22π, PQ = 11.',
    },
    diameters: {
      text: 'The average (arithmetic mean) of the two diameters is 11.',
      holds: ({ first, second }) => (2 * first + 2 * second) / 2 === 11,
      reason: 'Half of the sum of the diameters is the sum of the radii, 11.',
    },
    areas: {
      text: 'The sum of the two areas is 65π.',
      holds: ({ first, second }) => first ** 2 + second ** 2 === 65,
      reason: 'The value of R² + r² does not fix R + r.',
    },
    areaGap: {
      text: 'The area of circle P is 33π greater than the area of circle Q.',
      holds: ({ first, second }) => first ** 2 - second ** 2 === 33,
      reason: 'This gives (R + r)(R − r) = 33, with neither factor known.',
    },
    gap: {
      text: 'The radius of circle P is 3 greater than the radius of circle Q.',
      holds: ({ first, second }) => first - second === 3,
      reason: 'A difference does not fix a sum.',
    },
    larger: {
      text: 'Circle P is larger than circle Q.',
      holds: ({ first, second }) => first > second,
      reason: 'This gives no size.',
    },
  },
  variants: [
    { pair: ['circumferences', 'areas'], key: 'A' },
    { pair: ['gap', 'diameters'], key: 'B', difficulty: -0.3 },
    {
      pair: ['areaGap', 'gap'],
      key: 'C',
      difficulty: 0.7,
      together: 'Dividing 33 by 3 gives R + r = 11.',
    },
    { pair: ['diameters', 'circumferences'], key: 'D', difficulty: -0.2 },
    {
      pair: ['larger', 'areas'],
      key: 'E',
      difficulty: 0.3,
      together: 'Different unequal radii have squares that add to 65.',
    },
  ],
};
