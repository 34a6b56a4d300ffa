import {
  drawLabel,
  drawSegment,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

const VALUES = range(-4, 4, 0.25).filter((value) => value !== 0);
function getQuadrant(x, y) {
  if (y > 0) return x > 0 ? 'I' : 'II';
  return x > 0 ? 'IV' : 'III';
}

export default {
  difficulty: -0.2,
  stem: 'The point (s, t) lies on neither axis of the xy-plane shown. In which quadrant does it lie?',
  figure: {
    alt: 'The xy-plane with quadrants I, II, III and IV labeled counterclockwise from the upper right',
    shapes: [
      drawSegment([-5, 0], [5, 0]),
      drawSegment([0, -4], [0, 4]),
      drawLabel('x', [5, 0], 'e'),
      drawLabel('y', [0, 4], 'n'),
      drawLabel('I', [2.5, 2]),
      drawLabel('II', [-2.5, 2]),
      drawLabel('III', [-2.5, -2]),
      drawLabel('IV', [2.5, -2]),
    ],
  },
  approach: 'You need the sign of each coordinate.',
  listCases: () => listCases({ s: VALUES, t: VALUES }),
  getAnswer: ({ s, t }) => getQuadrant(s, t),
  describeCase: ({ s, t }) => `(s, t) = (${formatNumber(s)}, ${formatNumber(t)})`,
  statements: {
    reflected: {
      text: 'The point (−t, s) lies in quadrant III.',
      holds: ({ s, t }) => getQuadrant(-t, s) === 'III',
      reason: 'Both −t and s are negative, so (s, t) is in quadrant II.',
    },
    powers: {
      text: 's³ < 0 < s²t',
      holds: ({ s, t }) => s < 0 && t > 0,
      reason: 'The cube makes s negative, and s²t makes t positive: quadrant II.',
    },
    product: {
      text: 'st < 0',
      holds: ({ s, t }) => s * t < 0,
      reason: 'The signs differ, so the quadrant is II or IV.',
    },
    order: {
      text: 's < t',
      holds: ({ s, t }) => s < t,
      reason: 'The region above the line y = x meets three quadrants.',
    },
    positiveSum: {
      text: 's + t > 0',
      holds: ({ s, t }) => s + t > 0,
      reason: 'This rules out only quadrant III.',
    },
  },
  variants: [
    { pair: ['reflected', 'product'], key: 'A' },
    { pair: ['order', 'powers'], key: 'B', difficulty: -0.3 },
    {
      pair: ['product', 'order'],
      key: 'C',
      difficulty: -0.5,
      together: 'The lesser coordinate, s, is the negative one: quadrant II.',
    },
    { pair: ['powers', 'reflected'], key: 'D', difficulty: 0 },
    {
      pair: ['positiveSum', 'product'],
      key: 'E',
      difficulty: -0.1,
      together: 'Either coordinate may be the positive one.',
    },
  ],
};
