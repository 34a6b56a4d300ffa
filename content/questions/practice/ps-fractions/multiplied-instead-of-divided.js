import { findOnly, formatFraction, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { top: 3, bottom: 4, shortfall: 35 },
    { top: 2, bottom: 5, shortfall: 84 },
    { top: 3, bottom: 5, shortfall: 48 },
    { top: 4, bottom: 7, shortfall: 66 },
    { top: 5, bottom: 6, shortfall: 44 },
  ],
  build({ top, bottom, shortfall }) {
    const number = (shortfall * top * bottom) / (bottom ** 2 - top ** 2);
    const answer = (number * bottom) / top;
    return {
      stem: `A spreadsheet formula was meant to divide a certain number by ${top}/${bottom}, but it multiplied the number by ${top}/${bottom} instead. The result was ${shortfall} less than it should have been. What should the result have been?`,
      answer,
      solution: `Dividing by ${top}/${bottom} is multiplying by ${bottom}/${top}. The two results differ by ${bottom}/${top} − ${top}/${bottom} = ${formatFraction(bottom / top - top / bottom)} of the number. That is ${shortfall}, so the number is ${number}, and the intended result is ${number} × ${bottom}/${top} = ${answer}.`,
      distractors: [
        [number, 'is the original number.'],
        [answer - shortfall, 'is the incorrect result.'],
        [
          number + shortfall,
          `adds ${shortfall} to the original number instead of to the incorrect result.`,
        ],
        [answer - number, 'is the amount by which the division should have raised the number.'],
        [
          number - answer + shortfall,
          'is the amount by which the multiplication lowered the number.',
        ],
      ],
    };
  },
  verify: ({ top, bottom, shortfall }) =>
    findOnly(range(1, 1000), (result) =>
      isClose(result * (top / bottom), (result - shortfall) / (top / bottom)),
    ),
};
