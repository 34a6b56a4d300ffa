import { formatNumber, formatPower, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { start: 50, period: 3, doublings: 5 },
    { start: 25, period: 4, doublings: 6 },
    { start: 75, period: 2, doublings: 4 },
    { start: 40, period: 5, doublings: 5 },
    { start: 30, period: 6, doublings: 4 },
  ],
  build({ start, period, doublings }) {
    const factor = 2 ** doublings;
    return {
      stem: `A yeast culture had a mass of ${start} milligrams when it was first weighed, and its mass doubles every ${period} hours. How many hours after the first weighing will its mass be ${formatNumber(start * factor)} milligrams?`,
      answer: period * doublings,
      solution: `The mass must grow by a factor of ${formatNumber(start * factor)}/${start} = ${factor}, which is ${formatPower(2, doublings)}. That takes ${doublings} doublings of ${period} hours each, or ${period * doublings} hours.`,
      distractors: [
        [period * (doublings + 1), 'counts the first weighing as a doubling.'],
        [period * factor, 'treats the growth factor as the number of doublings.'],
        [(period * factor) / 2, 'divides the growth factor by 2 to count the doublings.'],
        [period * (factor - 1), `adds ${start} milligrams each period instead of doubling.`],
      ],
    };
  },
  verify: ({ start, period, doublings }) =>
    range(0, 100).find((hours) => start * 2 ** (hours / period) >= start * 2 ** doublings),
};
