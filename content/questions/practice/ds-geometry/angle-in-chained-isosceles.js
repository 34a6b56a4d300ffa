import {
  drawLabel,
  drawPolygon,
  drawSegment,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

const A = [0, 0];
const D = [5, 0];
const B = [7.5, 4.33];
const C = [12, 0];

export default {
  difficulty: 1.1,
  stem: 'In the figure, D lies on AC, and AD = DB. What is the measure, in degrees, of angle ABC?\n\nNote: Figure not drawn to scale.',
  figure: {
    alt: 'Triangle ABC with D on side AC and segment BD drawn',
    shapes: [
      drawPolygon([A, B, C]),
      drawSegment(B, D),
      drawLabel('A', A, 'sw'),
      drawLabel('D', D, 's'),
      drawLabel('B', B, 'n'),
      drawLabel('C', C, 'se'),
    ],
  },
  approach:
    'Let angle A be x°. Then angle ABD is x° too, and the exterior angle BDC is 2x°. Angle ABC is 180° minus angles A and C.',
  listCases: () =>
    listCases({ angleA: range(5, 85, 5), angleC: range(5, 165, 5) }).filter(
      ({ angleA, angleC }) => 2 * angleA + angleC < 180,
    ),
  getAnswer: ({ angleA, angleC }) => 180 - angleA - angleC,
  describeCase: ({ angleA, angleC }) =>
    `angle A = ${formatNumber(angleA)}° with angle C = ${formatNumber(angleC)}°`,
  statements: {
    midpoint: {
      text: 'D is the midpoint of AC.',
      holds: ({ angleA, angleC }) => angleC === 180 - 2 * angleA - angleC,
      reason: 'Then DB = DC, so angle ABC equals angles A and C combined. It is half of 180°.',
    },
    total: {
      text: 'Angles A and C add to 90°.',
      holds: ({ angleA, angleC }) => angleA + angleC === 90,
      reason: 'The third angle is 90°.',
    },
    exterior: {
      text: 'Angle BDC measures 70°.',
      holds: ({ angleA }) => 2 * angleA === 70,
      reason: 'Angle A is 35°, but angle C is unknown.',
    },
    equal: {
      text: 'BD = BC',
      holds: ({ angleA, angleC }) => angleC === 2 * angleA,
      reason: 'Angle C is 2x°, so angle ABC is (180 − 3x)°, with x unknown.',
    },
    part: {
      text: 'Angle ABD measures 35°.',
      holds: ({ angleA }) => angleA === 35,
      reason: 'Angle DBC is unknown.',
    },
  },
  variants: [
    {
      pair: ['midpoint', 'exterior'],
      key: 'A',
      difficulty: 1.9,
      trap: 'No angle is given, yet the equal lengths force a right angle.',
    },
    { pair: ['equal', 'total'], key: 'B', difficulty: 0.4 },
    {
      pair: ['exterior', 'equal'],
      key: 'C',
      difficulty: 1,
      together: 'With x = 35, angle ABC is 75°.',
    },
    { pair: ['total', 'midpoint'], key: 'D', difficulty: 1.7 },
    { pair: ['part', 'exterior'], key: 'E', together: 'Each statement follows from the other.' },
  ],
};
