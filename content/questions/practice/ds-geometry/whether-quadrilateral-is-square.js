import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  stem: 'A glazier has cut a pane in the shape of a parallelogram with vertices W, X, Y, and Z, in that order. Is the pane a square?',
  approach:
    'A parallelogram is a square only if it has both equal sides and right angles. Perpendicular diagonals show equal sides, and equal diagonals show right angles.',
  listCases: () =>
    listCases({ first: range(1, 10), second: range(1, 10), angle: range(30, 150, 15) }),
  getAnswer: ({ first, second, angle }) => first === second && angle === 90,
  describeCase: ({ first, second, angle }) =>
    `sides ${formatNumber(first)} and ${formatNumber(second)} meeting at ${formatNumber(angle)}°`,
  statements: {
    unequal: {
      text: 'WX is twice as long as XY.',
      holds: ({ first, second }) => first === 2 * second,
      reason: 'Adjacent sides differ: a definite no.',
    },
    obtuse: {
      text: 'The angle at W is larger than the angle at X.',
      holds: ({ angle }) => angle > 180 - angle,
      reason: "A square's angles are equal: a definite no.",
    },
    equalDiagonals: {
      text: 'The diagonals WY and XZ are equal in length.',
      holds: ({ angle }) => angle === 90,
      reason: 'The pane is a rectangle, but its sides may differ.',
    },
    perpendicular: {
      text: 'The diagonals WY and XZ are perpendicular.',
      holds: ({ first, second }) => first === second,
      reason: 'The pane is a rhombus, but its angles may not be right.',
    },
    rightAngle: {
      text: 'The angle at W is a right angle.',
      holds: ({ angle }) => angle === 90,
      reason: 'All four angles are then right, but the sides may differ.',
    },
  },
  variants: [
    { pair: ['unequal', 'equalDiagonals'], key: 'A', difficulty: -0.5 },
    { pair: ['perpendicular', 'obtuse'], key: 'B', difficulty: 0.1 },
    {
      pair: ['equalDiagonals', 'perpendicular'],
      key: 'C',
      difficulty: 0.3,
      together: 'A rectangle that is also a rhombus is a square.',
    },
    { pair: ['obtuse', 'unequal'], key: 'D', difficulty: -0.3 },
    {
      pair: ['rightAngle', 'equalDiagonals'],
      key: 'E',
      together: 'Both statements describe any rectangle.',
    },
  ],
};
