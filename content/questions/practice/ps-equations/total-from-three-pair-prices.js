import { findOnly, formatMoney, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  variants: [
    { totals: [46, 58, 64] },
    { totals: [52, 70, 62] },
    { totals: [75, 63, 48] },
    { totals: [39, 55, 50] },
    { totals: [84, 66, 90] },
  ],
  build({ totals: [first, second, third] }) {
    const all = (first + second + third) / 2;
    return {
      stem: `At a ski shop, renting skis and boots costs $${first}, renting boots and a helmet costs $${second}, and renting skis and a helmet costs $${third}. If each item has a fixed rental price, how much does it cost to rent all three items?`,
      answer: all,
      format: formatMoney,
      solution: `Add the three totals: $${first} + $${second} + $${third} = $${2 * all}. Each item appears in exactly two of them, so this is the cost of two full sets. One set costs $${all}, and no single price is needed.`,
      distractors: [
        [2 * all, 'counts every item twice.'],
        [first + second, 'adds the first two totals, which counts the boots twice.'],
        [first + third, 'adds the first and third totals, which counts the skis twice.'],
        [first + second / 2, 'assumes that the boots and the helmet cost the same.'],
        [second + third, 'adds the last two totals, which counts the helmet twice.'],
        [all - second, 'is the price of the skis alone.'],
      ],
    };
  },
  verify({ totals: [first, second, third] }) {
    const boots = findOnly(range(1, first), (price) => first - price + second - price === third);
    return boots + third;
  },
};
