import {
  drawLabel,
  drawRightAngle,
  drawSegment,
  formatFraction,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

const L = [0, 6];
const B = [0, 0];
const H = [6, 2];
const F = [6, 0];
const S = [9, 0];

export default {
  difficulty: 0.8,
  stem: 'A lamp at the top of post LB makes the 2-meter pole HF cast shadow FS on level ground, as shown. How many meters tall is the post?',
  figure: {
    alt: 'A vertical lamppost LB and a shorter vertical pole HF on level ground. A ray from L through H meets the ground at S',
    shapes: [
      drawSegment(L, B),
      drawSegment(B, S),
      drawSegment(H, F),
      drawSegment(L, S, { dashed: true }),
      drawRightAngle(B, L, S),
      drawRightAngle(F, H, S),
      drawLabel('L', L, 'n'),
      drawLabel('B', B, 's'),
      drawLabel('H', H, 'ne'),
      drawLabel('F', F, 's'),
      drawLabel('S', S, 's'),
    ],
  },
  approach:
    "Triangles LBS and HFS are similar, so the post's height is 2 × BS/FS. A ratio is enough.",
  listCases: () => listCases({ distance: range(1, 24), shadow: range(1, 12) }),
  getAnswer: ({ distance, shadow }) => (2 * (distance + shadow)) / shadow,
  describeCase: ({ distance, shadow }) =>
    `BF = ${formatNumber(distance)} with FS = ${formatNumber(shadow)}`,
  format: formatFraction,
  statements: {
    ratio: {
      text: 'BF is 3 times as long as FS.',
      holds: ({ distance, shadow }) => distance === 3 * shadow,
      reason: 'Then BS is 4 times FS, so the post is 8 meters tall.',
    },
    areas: {
      text: 'The area of triangle LBS is 16 times the area of triangle HFS.',
      holds: ({ distance, shadow }) => (distance + shadow) ** 2 === 16 * shadow ** 2,
      reason: 'Lengths scale by √16 = 4, so the post is 8 meters tall.',
    },
    distance: {
      text: 'BF = 6 meters',
      holds: ({ distance }) => distance === 6,
      reason: "The shadow's length is unknown.",
    },
    angle: {
      text: 'Angle LSB measures 45°.',
      holds: ({ shadow }) => shadow === 2,
      reason: 'This gives FS = 2 but not the distance to the post.',
    },
    shadow: {
      text: 'FS = 2 meters',
      holds: ({ shadow }) => shadow === 2,
      reason: 'The distance to the post is unknown.',
    },
  },
  variants: [
    { pair: ['ratio', 'shadow'], key: 'A' },
    { pair: ['distance', 'areas'], key: 'B', difficulty: 1.2 },
    {
      pair: ['distance', 'angle'],
      key: 'C',
      difficulty: 0.5,
      together: 'With BS = 8 and a 45° angle, the post is 8 meters tall.',
    },
    { pair: ['areas', 'ratio'], key: 'D', difficulty: 1.2 },
    {
      pair: ['angle', 'shadow'],
      key: 'E',
      difficulty: 0.6,
      together: 'Both describe only the small triangle.',
    },
  ],
};
