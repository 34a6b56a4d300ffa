import { findRoot, formatPercent } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  variants: [
    { first: 20, second: 50 },
    { first: 50, second: 60 },
    { first: 20, second: 37.5 },
    { first: 20, second: 75 },
    { first: 36, second: 37.5 },
  ],
  build({ first, second }) {
    const left = ((100 - first) * (100 - second)) / 100;
    const answer = (100 * (100 - left)) / left;
    return {
      stem: `The number of visitors to a cave fell by ${first} percent in one year and by ${second} percent in the next. By what percent would the number then have to increase to return to its level before the two declines?`,
      answer,
      format: formatPercent,
      solution: `Start with 100 visitors. The declines leave ${100 - first} and then ${left}. Getting back to 100 takes ${100 - left} more, and the base for this increase is ${left}: ${100 - left}/${left} = ${formatPercent(answer)}.`,
      distractors: [
        [100 - left, 'is the total decline, measured against the original number.'],
        [first + second, 'adds the two declines.'],
        [
          ((100 + first) * (100 + second)) / 100 - 100,
          'compounds two increases of the same sizes, which do not undo the declines.',
        ],
        [left, 'is the percent of the visitors that remain.'],
        [100 + answer, 'is the original number as a percent of the reduced number.'],
      ],
    };
  },
  verify: ({ first, second }) =>
    findRoot((rise) => (1 - first / 100) * (1 - second / 100) * (1 + rise / 100) - 1, 0, 1000),
};
