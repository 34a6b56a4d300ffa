import { findOnly, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  variants: [
    { slope: 2, shift: 3, a: 3, b: 2, total: 29 },
    { slope: 3, shift: 5, a: 2, b: 3, total: 29 },
    { slope: 2, shift: 7, a: 4, b: 3, total: 39 },
    { slope: 4, shift: 6, a: 5, b: 2, total: 27 },
    { slope: 3, shift: 8, a: 3, b: 4, total: 43 },
  ],
  build({ slope, shift, a, b, total }) {
    const x = (total + b * shift) / (a + b * slope);
    const y = slope * x - shift;
    return {
      stem: `The numbers x and y satisfy both y = ${slope}x − ${shift} and ${a}x + ${b}y = ${total}. What is the value of the product xy?`,
      answer: x * y,
      solution: `The first equation already gives y, so substitute it: ${a}x + ${b}(${slope}x − ${shift}) = ${total}. Then ${a + b * slope}x = ${total + b * shift}, so x = ${x} and y = ${y}. The product is ${x * y}.`,
      distractors: [
        [x + y, 'is the sum of x and y.'],
        [x * (slope * x + shift), `adds ${shift} instead of subtracting it when finding y.`],
        [x, 'is x alone.'],
        [y, 'is y alone.'],
        [slope * x * x, `drops the −${shift} when finding y.`],
      ],
    };
  },
  verify({ slope, shift, a, b, total }) {
    const match = findOnly(
      listCases({ x: range(-20, 20), y: range(-20, 20) }),
      ({ x, y }) => y === slope * x - shift && a * x + b * y === total,
    );
    return match.x * match.y;
  },
};
