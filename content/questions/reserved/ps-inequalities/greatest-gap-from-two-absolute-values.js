import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.1,
  variants: [
    { a: 3, b: 5, c: 2, d: 7 },
    { a: 4, b: 9, c: 3, d: 5 },
    { a: 6, b: 4, c: 1, d: 8 },
  ],
  build: ({ a, b, c, d }) => ({
    stem: `If x and y are numbers such that |x − ${a}| = ${b} and |y + ${c}| = ${d}, what is the greatest possible value of |x − y|?`,
    answer: a + b + c + d,
    solution: `The number x is ${b} away from ${a}, so it is ${a + b} or ${formatNumber(a - b)}. The number y is ${d} away from −${c}, so it is ${d - c} or −${c + d}. The pair farthest apart is ${a + b} and −${c + d}, at a distance of ${a + b + c + d}.`,
    distractors: [
      [Math.abs(a + b - d + c), 'uses the greater value of each variable.'],
      [a + b + d - c, `centers y on ${c} instead of −${c}.`],
      [b + d, 'adds the two distances but omits the gap between their centers.'],
      [a + c, 'is only the gap between the centers.'],
      [Math.abs(a - b + c + d), 'uses the lesser value of each variable.'],
      [a + b, 'is the greatest value of x alone.'],
    ],
  }),
  verify: ({ a, b, c, d }) =>
    Math.max(
      ...listCases({ x: range(-20, 20), y: range(-20, 20) })
        .filter(({ x, y }) => Math.abs(x - a) === b && Math.abs(y + c) === d)
        .map(({ x, y }) => Math.abs(x - y)),
    ),
};
