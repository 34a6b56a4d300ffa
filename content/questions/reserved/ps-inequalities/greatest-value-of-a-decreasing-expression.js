import { formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { low: -3, high: 5, constant: 20, slope: 3 },
    { low: -4, high: 6, constant: 15, slope: 2 },
    { low: -2, high: 3, constant: 18, slope: 4 },
  ],
  build: ({ low, high, constant, slope }) => ({
    stem: `If x is a number such that ${formatNumber(2 * low + 1)} ≤ 2x + 1 ≤ ${2 * high + 1}, what is the greatest possible value of ${constant} − ${slope}x?`,
    answer: constant - slope * low,
    solution: `Subtract 1 throughout and halve: ${formatNumber(low)} ≤ x ≤ ${high}. The expression falls as x rises, so it is greatest at x = ${formatNumber(low)}, where it equals ${constant} + ${-slope * low} = ${constant - slope * low}.`,
    distractors: [
      [constant - slope * high, 'uses the greatest x, which gives the least value.'],
      [constant + slope * low, 'subtracts a negative number as though it were positive.'],
      [constant, 'assumes that x cannot be less than 0.'],
      [high, 'is the greatest value of x itself.'],
      [constant - slope * (2 * low + 1), 'uses the lower limit of 2x + 1 as the value of x.'],
    ],
  }),
  verify: ({ low, high, constant, slope }) =>
    Math.max(
      ...range(2 * low + 1, 2 * high + 1, 0.25).map(
        (value) => constant - (slope * (value - 1)) / 2,
      ),
    ),
};
