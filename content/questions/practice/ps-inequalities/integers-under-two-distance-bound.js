import { countWhere, formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  variants: [
    { left: -2, right: 5, reach: 3 },
    { left: -4, right: 3, reach: 2 },
    { left: -1, right: 8, reach: 4 },
    { left: -6, right: 4, reach: 3 },
    { left: -3, right: 9, reach: 5 },
  ],
  build({ left, right, reach }) {
    const gap = right - left;
    const bound = gap + 2 * reach;
    return {
      stem: `How many integers x satisfy the inequality |x + ${-left}| + |x − ${right}| < ${bound}?`,
      answer: bound - 1,
      solution: `The left side is the total distance from x to ${formatNumber(left)} and ${right}. Between those points it is always ${gap}, and each step beyond either one adds 2. It reaches ${bound} at ${reach} steps out, so ${formatNumber(left - reach)} < x < ${right + reach}, which holds for ${bound - 1} integers.`,
      distractors: [
        [bound + 1, `includes the two points at which the sum equals ${bound}.`],
        [gap + 1, `counts only the integers from ${formatNumber(left)} to ${right}.`],
        [gap + 4 * reach - 1, 'has each step outside add 1 to the sum instead of 2.'],
        [2 * bound - 1, 'solves the inequality with only one of the two absolute values.'],
      ],
    };
  },
  verify: ({ left, right, reach }) =>
    countWhere(
      range(-60, 60),
      (x) => Math.abs(x - left) + Math.abs(x - right) < right - left + 2 * reach,
    ),
};
