import { formatNumber, formatPercent } from '@ascentile/content/authoring';

export default {
  difficulty: -0.2,
  variants: [
    { rise: 25, fall: 12 },
    { rise: 20, fall: 30 },
    { rise: 30, fall: 20 },
    { rise: 15, fall: 20 },
    { rise: 40, fall: 30 },
  ],
  build({ rise, fall }) {
    const index = ((100 + rise) * (100 - fall)) / 100;
    const answer = index - 100;
    const format = (change) =>
      `${change > 0 ? 'An increase' : 'A decrease'} of ${formatPercent(Math.abs(change))}`;
    return {
      stem: `After the toll for crossing a bridge was raised by ${rise} percent, the number of crossings per month fell by ${fall} percent. What was the resulting change in the monthly revenue from the toll?`,
      answer,
      format,
      solution: `Revenue is the toll times the number of crossings, so multiply the two factors: ${formatNumber(1 + rise / 100)} × ${formatNumber(1 - fall / 100)} = ${formatNumber(index / 100)}. Compared with 1, that is ${format(answer).toLowerCase()}.`,
      distractors: [
        [rise - fall, 'subtracts one percent from the other.'],
        [-answer, 'has the right size but the wrong direction.'],
        [((100 - rise) * (100 + fall)) / 100 - 100, 'lowers the toll and raises the crossings.'],
        [
          rise - fall + (rise * fall) / 100,
          'adds the product of the two changes instead of subtracting it.',
        ],
        [rise + fall, 'adds the two percents.'],
      ],
    };
  },
  verify({ rise, fall }) {
    const before = 4 * 500;
    const after = (4 + (4 * rise) / 100) * (500 - 5 * fall);
    return (100 * (after - before)) / before;
  },
};
