import { formatNumber, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  variants: [
    { first: 4.7, second: -2.3, third: -5.6 },
    { first: 6.8, second: -3.4, third: -1.2 },
    { first: 2.9, second: -6.1, third: -4.3 },
    { first: 8.6, second: -1.4, third: -3.2 },
    { first: 5.5, second: -7.2, third: -0.4 },
  ],
  build({ first, second, third }) {
    const values = [first, second, third];
    const floors = values.map(Math.floor);
    return {
      stem: `For any number x, let [x] denote the greatest integer that is less than or equal to x. What is the value of [${first}] + [${formatNumber(second)}] + [${formatNumber(third)}]?`,
      answer: sum(floors),
      solution: `The function always moves left on the number line, which takes a negative decimal away from zero. The three values are ${floors.map(formatNumber).join(', ')}, and their sum is ${formatNumber(sum(floors))}.`,
      distractors: [
        [
          sum(values.map(Math.trunc)),
          'just drops the decimals, which moves the negative numbers up.',
        ],
        [Math.floor(sum(values)), 'adds first and applies the function only once.'],
        [sum(values.map(Math.ceil)), 'rounds every number up instead of down.'],
        [sum(values), 'adds the numbers without applying the function.'],
        [
          sum(values.map((value) => Math.floor(Math.abs(value)))),
          'drops the signs as well as the decimals.',
        ],
      ],
    };
  },
  verify: ({ first, second, third }) =>
    sum(
      [first, second, third].map((value) => range(-20, 20).findLast((integer) => integer <= value)),
    ),
};
