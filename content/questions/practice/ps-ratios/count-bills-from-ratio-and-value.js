import {
  findOnly,
  formatMoney,
  formatNumber,
  isClose,
  mean,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.1,
  variants: [
    { parts: [4, 3, 2], total: 720 },
    { parts: [6, 3, 2], total: 1200 },
    { parts: [2, 5, 3], total: 840 },
    { parts: [8, 5, 1], total: 660 },
    { parts: [2, 3, 5], total: 1260 },
  ],
  build({ parts: [a, b, c], total }) {
    const value = 5 * a + 10 * b + 20 * c;
    const bundles = total / value;
    const size = a + b + c;
    const answer = bundles * size;
    return {
      stem: `A cash drawer contains only $5 bills, $10 bills, and $20 bills, and the numbers of these bills are in the ratio ${a} : ${b} : ${c}, respectively. If the bills are worth ${formatMoney(total)} in all, how many bills are in the drawer?`,
      answer,
      solution: `Group the bills into bundles of ${size} in the given ratio. Each bundle is worth $${5 * a} + $${10 * b} + $${20 * c} = $${value}. There are ${formatNumber(total)}/${value} = ${bundles} bundles, which contain ${answer} bills.`,
      distractors: [
        [bundles, 'is the number of bundles.'],
        [total / 10, 'treats the average bill as a $10 bill.'],
        [bundles * a, 'counts only the $5 bills.'],
        [bundles * (a + b), 'leaves out the $20 bills.'],
        [size, 'is the number of bills in one bundle.'],
        [value, 'is the dollar value of one bundle.'],
      ],
    };
  },
  verify: ({ parts: [a, b, c], total }) =>
    findOnly(range(1, 500), (count) =>
      isClose(
        count * mean([...Array(a).fill(5), ...Array(b).fill(10), ...Array(c).fill(20)]),
        total,
      ),
    ),
};
