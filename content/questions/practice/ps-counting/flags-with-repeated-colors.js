import { countWhere, factorial, formatNumber, listSequences } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  variants: [
    { red: 3, yellow: 2, blue: 1 },
    { red: 3, yellow: 2, blue: 2 },
    { red: 4, yellow: 2, blue: 1 },
    { red: 4, yellow: 2, blue: 2 },
    { red: 4, yellow: 3, blue: 1 },
  ],
  build({ red, yellow, blue }) {
    const total = red + yellow + blue;
    const all = factorial(total);
    const repeats = factorial(red) * factorial(yellow) * factorial(blue);
    return {
      stem: `A harbor signal is made by hanging ${total} flags in a vertical line: ${red} red, ${yellow} yellow, and ${blue} blue. If flags of the same color are identical, how many different signals can be made?`,
      answer: all / repeats,
      solution: `If all the flags differed there would be ${total}! = ${formatNumber(all)} orders. Exchanging flags of one color changes nothing, so each signal has been counted ${red}! × ${yellow}! × ${blue}! = ${repeats} times. Dividing gives ${all / repeats} signals.`,
      distractors: [
        [all, 'treats all the flags as different.'],
        [all / factorial(red), 'allows for the identical red flags only.'],
        [all / factorial(yellow), 'allows for the identical yellow flags only.'],
        [
          all / (red * yellow * blue),
          'divides by the numbers of flags rather than their factorials.',
        ],
        [
          all / (factorial(red) + factorial(yellow)),
          `divides by ${red}! + ${yellow}! instead of by the product of all the factorials.`,
        ],
      ],
    };
  },
  verify: ({ red, yellow, blue }) =>
    countWhere(listSequences([0, 1, 2], red + yellow + blue), (signal) =>
      [red, yellow].every((count, color) => countWhere(signal, (flag) => flag === color) === count),
    ),
};
