import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  variants: [
    { values: [24, 48, 72] },
    { values: [20, 30, 50] },
    { values: [45, 75, 105] },
    { values: [22, 44, 55] },
    { values: [28, 70, 98] },
  ],
  build({ values: [first, second, third] }) {
    const square = first + second + third;
    const total = Math.sqrt(square);
    const [x, y, z] = [first, second, third].map((value) => value / total);
    const answer = x * y * z;
    return {
      stem: `Each of three positive numbers is multiplied by the sum of all three. The results are ${first}, ${second}, and ${third}. What is the product of the three numbers?`,
      answer,
      solution: `Call the sum s, so that xs = ${first}, ys = ${second} and zs = ${third}. Adding gives (x + y + z)s = s² = ${square}, so s = ${total}. The numbers are ${x}, ${y} and ${z}, and their product is ${answer}.`,
      distractors: [
        [total, 'is the sum of the numbers.'],
        [square, 'is the square of their sum.'],
        [y * z, 'multiplies only the two greater numbers.'],
        [answer * total, 'divides only two of the three results by the sum.'],
        [x * y, 'multiplies only the two lesser numbers.'],
      ],
    };
  },
  verify({ values: [first, second, third] }) {
    const x = findRoot(
      (value) => value * (value + (value * second) / first + (value * third) / first) - first,
      0,
      100,
    );
    return x * ((x * second) / first) * ((x * third) / first);
  },
};
