import {
  countWhere,
  factorial,
  formatNumber,
  listPermutations,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  variants: [
    { count: 5, isApart: true },
    { count: 6, isApart: true },
    { count: 6, isApart: false },
    { count: 7, isApart: true },
    { count: 5, isApart: false },
  ],
  build({ count, isApart }) {
    const all = factorial(count);
    const blockOrders = factorial(count - 1);
    const together = 2 * blockOrders;
    return {
      stem: `Anouk and Bashir are among ${count} speakers who will each give one talk, one after another, at a seminar. In how many orders can the talks be scheduled if Anouk's and Bashir's talks must ${isApart ? 'NOT ' : ''}be consecutive?`,
      answer: isApart ? all - together : together,
      solution: `Treat the two talks as one block. The block and the other ${count - 2} talks can be ordered in ${count - 1}! = ${blockOrders} ways, and the block has 2 internal orders, so ${formatNumber(together)} schedules have the talks together.${isApart ? ` Subtract these from all ${count}! = ${formatNumber(all)} schedules to get ${formatNumber(all - together)}.` : ''}`,
      distractors: [
        [
          isApart ? all - blockOrders : blockOrders,
          'forgets that either of the two can speak first within the block.',
        ],
        [isApart ? together : all - together, 'counts the schedules that break the condition.'],
        [all, 'ignores the condition altogether.'],
        [all / 2, 'counts the schedules in which Anouk speaks at any time before Bashir.'],
        [
          isApart ? all - 2 * factorial(count - 2) : 2 * factorial(count - 2),
          'fixes the block in one position instead of letting it move.',
        ],
      ],
    };
  },
  verify: ({ count, isApart }) =>
    countWhere(
      listPermutations(range(1, count)),
      (order) => Math.abs(order.indexOf(1) - order.indexOf(2)) > 1 === isApart,
    ),
};
