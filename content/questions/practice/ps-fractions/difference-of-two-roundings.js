import { formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.9,
  variants: [
    { numeral: '6.3482' },
    { numeral: '2.7461' },
    { numeral: '9.1274' },
    { numeral: '4.5368' },
    { numeral: '7.8153' },
  ],
  build({ numeral }) {
    const value = Number(numeral);
    const tenths = Math.round(10 * value) / 10;
    const hundredths = Math.round(100 * value) / 100;
    const answer = hundredths - tenths;
    return {
      stem: `A gauge reads ${numeral}. One technician records the reading rounded to the nearest hundredth, and another records the same reading rounded to the nearest tenth. By how much do the two recorded numbers differ?`,
      answer,
      solution: `Each rounding depends only on the next digit of the original reading. The thousandths digit is ${numeral[4]}, so the first number rounds up to ${hundredths}. The hundredths digit is ${numeral[3]}, so the second rounds down to ${tenths}. They differ by ${formatNumber(answer)}.`,
      distractors: [
        [answer - 0.01, 'cuts the reading off at the hundredths instead of rounding up.'],
        [value - tenths, 'compares the nearest tenth with the unrounded reading.'],
        [hundredths - value, 'compares the nearest hundredth with the unrounded reading.'],
        [
          Math.round(1000 * value) / 1000 - tenths,
          'rounds to the nearest thousandth instead of the nearest hundredth.',
        ],
      ],
    };
  },
  verify({ numeral }) {
    const findNearest = (step) =>
      range(0, 10, step).find((mark) => Math.abs(mark - Number(numeral)) < step / 2);
    return findNearest(0.01) - findNearest(0.1);
  },
};
