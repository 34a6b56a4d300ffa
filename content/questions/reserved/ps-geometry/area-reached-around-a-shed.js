import { formatPi, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  variants: [
    { length: 8, width: 6, cord: 10 },
    { length: 10, width: 8, cord: 12 },
    { length: 12, width: 8, cord: 14 },
  ],
  build({ length, width, cord }) {
    const main = 0.75 * cord ** 2;
    const first = (cord - length) ** 2 / 4;
    const second = (cord - width) ** 2 / 4;
    return {
      stem: `A mower is plugged in at ground level at an outside corner of a rectangular shed that measures ${length} meters by ${width} meters and stands on a large, flat lawn. The cord is ${cord} meters long and cannot pass through or over the shed. What area of lawn, in square meters, is within the cord's reach?`,
      answer: main + first + second,
      format: (value) => formatPi(value * Math.PI),
      solution: `The cord sweeps three quarters of a circle of radius ${cord}, or ${main}π. It also bends around the two neighboring corners, with ${cord - length} and ${cord - width} meters to spare. Those quarter circles do not meet, and they add ${first + second}π.`,
      distractors: [
        [main, 'does not let the cord bend around the corners.'],
        [cord ** 2, 'ignores the shed.'],
        [main + second, 'bends the cord around only the nearer corner.'],
        [
          main + 2 * (first + second),
          'adds half circles at the corners, counting some lawn twice.',
        ],
        [main + first, 'bends the cord around only the farther corner.'],
        [main + 4 * (first + second), 'adds whole circles at the corners.'],
      ],
    };
  },
  verify({ length, width, cord }) {
    const listSectorAreas = (radius, degrees) => range(1, degrees).map(() => radius ** 2 / 360);
    return sum([
      ...listSectorAreas(cord - length, 90),
      ...listSectorAreas(cord, 270),
      ...listSectorAreas(cord - width, 90),
    ]);
  },
};
