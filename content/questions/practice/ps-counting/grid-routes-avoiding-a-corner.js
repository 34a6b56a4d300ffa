import {
  binomial,
  drawDot,
  drawLabel,
  drawSegment,
  formatCount,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  variants: [
    { east: 4, north: 3, closedX: 2, closedY: 1 },
    { east: 5, north: 3, closedX: 2, closedY: 2 },
    { east: 4, north: 4, closedX: 1, closedY: 2 },
    { east: 5, north: 4, closedX: 3, closedY: 2 },
    { east: 6, north: 3, closedX: 2, closedY: 1 },
  ],
  build({ east, north, closedX, closedY }) {
    const all = binomial(east + north, north);
    const before = binomial(closedX + closedY, closedY);
    const after = binomial(east + north - closedX - closedY, north - closedY);
    return {
      figure: {
        alt: `A street grid ${east} blocks wide and ${north} blocks tall. P is the southwest corner and Q the northeast corner. X is ${formatCount(closedX, 'block')} east and ${formatCount(closedY, 'block')} north of P.`,
        shapes: [
          ...range(0, east).map((x) => drawSegment([x, 0], [x, north])),
          ...range(0, north).map((y) => drawSegment([0, y], [east, y])),
          drawDot([closedX, closedY]),
          drawLabel('X', [closedX, closedY], 'ne'),
          drawLabel('P', [0, 0], 'sw'),
          drawLabel('Q', [east, north], 'ne'),
        ],
      },
      stem: 'A messenger will ride from P to Q along the streets shown, always heading either north (up) or east (right). If intersection X is closed, how many different routes can the messenger take?',
      answer: all - before * after,
      solution: `A route is an ordering of ${east} blocks east and ${north} blocks north, so there are C(${east + north}, ${north}) = ${all} in all. There are ${before} ways from P to X and ${after} from X to Q, so ${before} × ${after} = ${before * after} routes use X. The other ${all - before * after} avoid it.`,
      distractors: [
        [before * after, 'counts the routes that pass through X.'],
        [
          all - before - after,
          'adds the two stages of a route through X instead of multiplying them.',
        ],
        [all, 'ignores the closed intersection.'],
        [all - after, 'allows only one way of reaching X.'],
        [all - before, 'allows only one way of going on from X.'],
      ],
    };
  },
  verify({ east, north, closedX, closedY }) {
    const countRoutes = (x, y) => {
      if (x > east || y > north || (x === closedX && y === closedY)) return 0;
      return x === east && y === north ? 1 : countRoutes(x + 1, y) + countRoutes(x, y + 1);
    };
    return countRoutes(0, 0);
  },
};
