import {
  drawLabel,
  drawRightAngle,
  drawSegment,
  formatRadical,
  isClose,
  range,
} from '@ascentile/content/authoring';

const F = [3, 0];
const T = [0, 6];
const W = [0, 0];

export default {
  difficulty: 1.1,
  stem: 'A 10-foot ladder FT stands on level ground and leans against a vertical wall, as shown. How many feet above the ground is the top of the ladder?\n\nNote: Figure not drawn to scale.',
  figure: {
    alt: 'A ladder FT leaning against a vertical wall TW, with its foot F on level ground and a right angle at W',
    shapes: [
      drawSegment([0, 7], W),
      drawSegment(W, [5, 0]),
      drawSegment(F, T),
      drawRightAngle(W, T, F),
      drawLabel('F', F, 's'),
      drawLabel('T', T, 'w'),
      drawLabel('W', W, 'sw'),
    ],
  },
  approach:
    'The hypotenuse is known, so one more side, an acute angle or a ratio of the sides fixes the triangle.',
  listCases: () =>
    range(1, 99).map((square) => ({ height: Math.sqrt(square), base: Math.sqrt(100 - square) })),
  getAnswer: ({ height }) => height,
  describeCase: ({ height, base }) =>
    `TW = ${formatRadical(height)} with WF = ${formatRadical(base)}`,
  format: formatRadical,
  statements: {
    base: {
      text: 'The foot of the ladder is 6 feet from the wall.',
      holds: ({ base }) => base === 6,
      reason: 'The height is √(100 − 36) = 8.',
    },
    ratio: {
      text: 'TW is 2 feet longer than WF.',
      holds: ({ height, base }) => isClose(height - base, 2),
      reason: 'From b² + (b + 2)² = 100, the positive root is b = 6, so the height is 8.',
    },
    area: {
      text: 'Triangle TWF has an area of 24 square feet.',
      holds: ({ height, base }) => isClose(height * base, 48),
      reason: 'The legs are 6 and 8, but either may be the height.',
    },
    steep: {
      text: 'Angle TFW is greater than 45°.',
      holds: ({ height, base }) => height > base,
      reason: 'This says only that the height exceeds the base.',
    },
    perimeter: {
      text: 'Triangle TWF has a perimeter of 24 feet.',
      holds: ({ height, base }) => isClose(height + base, 14),
      reason: 'The legs add to 14, so they are 6 and 8 in either order.',
    },
  },
  variants: [
    { pair: ['base', 'steep'], key: 'A', difficulty: -1.1 },
    { pair: ['area', 'ratio'], key: 'B' },
    { pair: ['area', 'steep'], key: 'C', together: 'The height is the longer leg, 8.' },
    { pair: ['ratio', 'base'], key: 'D', difficulty: 0.2 },
    {
      pair: ['perimeter', 'area'],
      key: 'E',
      difficulty: 1.4,
      together: 'Neither statement shows which leg is on the wall.',
    },
  ],
};
