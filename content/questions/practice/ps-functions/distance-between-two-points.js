import { formatNumber, formatRadical } from '@ascentile/content/authoring';

export default {
  difficulty: -0.9,
  variants: [
    { x: -2, y: -1, across: 8, up: 6 },
    { x: -3, y: -4, across: 5, up: 12 },
    { x: -7, y: -2, across: 15, up: 8 },
    { x: -4, y: -5, across: 12, up: 9 },
    { x: -6, y: -3, across: 16, up: 12 },
  ],
  build({ x, y, across, up }) {
    const answer = Math.sqrt(across ** 2 + up ** 2);
    return {
      stem: `On a chart drawn in the xy-plane, each unit represents one mile. A buoy is at (${formatNumber(x)}, ${formatNumber(y)}) and a lighthouse is at (${x + across}, ${y + up}). What is the straight-line distance between them, in miles?`,
      answer,
      format: formatRadical,
      solution: `The points are ${across} units apart horizontally and ${up} apart vertically. Those are the legs of a right triangle, and the distance is its hypotenuse: √(${across ** 2} + ${up ** 2}) = ${answer}.`,
      distractors: [
        [across + up, 'adds the horizontal and vertical distances.'],
        [
          Math.hypot(2 * x + across, 2 * y + up),
          'drops the minus signs before subtracting the coordinates.',
        ],
        [
          Math.sqrt(Math.abs(across ** 2 - up ** 2)),
          'subtracts the squares instead of adding them.',
        ],
        [across, 'is only the horizontal distance.'],
      ],
    };
  },
  verify: ({ across, up }) => across / Math.cos(Math.atan2(up, across)),
};
