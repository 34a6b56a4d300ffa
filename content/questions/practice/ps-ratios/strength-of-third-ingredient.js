import { findOnly, formatPercent, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { parts: [3, 2, 1], first: 10, second: 25, blend: 20 },
    { parts: [4, 3, 2], first: 5, second: 20, blend: 20 },
    { parts: [5, 3, 2], first: 12, second: 20, blend: 24 },
    { parts: [2, 5, 3], first: 15, second: 30, blend: 36 },
    { parts: [1, 3, 4], first: 8, second: 24, blend: 30 },
  ],
  build({ parts: [a, b, c], first, second, blend }) {
    const total = (a + b + c) * blend;
    const known = a * first + b * second;
    const answer = (total - known) / c;
    return {
      stem: `Three fruit drinks are combined in the ratio ${a} : ${b} : ${c} by volume to make a punch that is ${blend} percent juice. If the first drink is ${first} percent juice and the second is ${second} percent juice, what percent of the third drink is juice?`,
      answer,
      format: formatPercent,
      solution: `Use ${100 * a}, ${100 * b} and ${100 * c} liters. The punch then contains ${total} liters of juice, of which the first two drinks supply ${a * first} + ${b * second} = ${known}. The other ${total - known} liters come from the ${100 * c} liters of the third drink, which is ${formatPercent(answer)} juice.`,
      distractors: [
        [3 * blend - first - second, 'treats the three volumes as equal.'],
        [100 - answer, 'is the percent of the third drink that is not juice.'],
        [
          2 * blend - (first + second) / 2,
          'averages the first two drinks and treats them as half of the punch.',
        ],
        [first + second, 'adds the strengths of the first two drinks.'],
        [blend, 'would not make up for the weakness of the other two drinks together.'],
        [(first + second) / 2, 'averages the first two strengths.'],
      ],
    };
  },
  verify: ({ parts: [a, b, c], first, second, blend }) =>
    findOnly(
      range(0, 100),
      (third) => a * (first - blend) + b * (second - blend) + c * (third - blend) === 0,
    ),
};
