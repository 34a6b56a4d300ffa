import {
  drawLabel,
  drawPolygon,
  drawRightAngle,
  drawSegment,
  formatNumber,
  formatRadical,
  isClose,
  listCases,
  range,
} from '@ascentile/content/authoring';

const A = [0, 0];
const B = [3, 4.583];
const C = [10, 0];
const D = [3, 0];

export default {
  difficulty: 1.6,
  stem: 'In the roof truss shown, angle ABC is a right angle, and post BD is perpendicular to beam AC. What is the length of BD?',
  figure: {
    alt: 'Right triangle ABC with the right angle at B. Segment BD is perpendicular to AC at D',
    shapes: [
      drawPolygon([A, B, C]),
      drawSegment(B, D),
      drawRightAngle(B, A, C),
      drawRightAngle(D, B, C),
      drawLabel('A', A, 'sw'),
      drawLabel('B', B, 'n'),
      drawLabel('C', C, 'se'),
      drawLabel('D', D, 's'),
    ],
  },
  approach:
    'The two small triangles are similar, so BD² = AD × DC. Computing the area in two ways also gives BD × AC = AB × BC.',
  listCases: () => listCases({ left: range(1, 36), right: range(1, 36) }),
  getAnswer: ({ left, right }) => Math.sqrt(left * right),
  describeCase: ({ left, right }) => `AD = ${formatNumber(left)} with DC = ${formatNumber(right)}`,
  format: formatRadical,
  statements: {
    product: {
      text: 'The product of the lengths AD and DC is 36.',
      holds: ({ left, right }) => left * right === 36,
      reason: 'Then BD² = 36, so BD = 6.',
    },
    legs: {
      text: 'The product of the lengths AB and BC is 6 times the length AC.',
      holds: ({ left, right }) =>
        isClose(
          Math.sqrt(left * (left + right)) * Math.sqrt(right * (left + right)),
          6 * (left + right),
        ),
      reason: 'That product equals BD × AC, so BD = 6.',
    },
    beam: {
      text: 'AC = 13',
      holds: ({ left, right }) => left + right === 13,
      reason: 'The position of D is unknown.',
    },
    left: {
      text: 'AD = 4',
      holds: ({ left }) => left === 4,
      reason: 'The length DC is unknown.',
    },
    order: {
      text: 'AB is shorter than BC.',
      holds: ({ left, right }) => left < right,
      reason: 'This gives no length.',
    },
  },
  variants: [
    { pair: ['product', 'beam'], key: 'A', difficulty: 1.8 },
    { pair: ['left', 'legs'], key: 'B' },
    { pair: ['beam', 'left'], key: 'C', difficulty: 1.3, together: 'Then DC = 9 and BD² = 36.' },
    { pair: ['legs', 'product'], key: 'D', difficulty: 2 },
    {
      pair: ['order', 'beam'],
      key: 'E',
      difficulty: 0.6,
      together: 'Point D can be anywhere on the nearer half of the beam.',
    },
  ],
};
