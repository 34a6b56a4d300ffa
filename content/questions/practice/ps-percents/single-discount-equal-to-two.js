import { formatPercent } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  variants: [
    { first: 30, second: 20 },
    { first: 25, second: 12 },
    { first: 40, second: 10 },
    { first: 20, second: 15 },
    { first: 35, second: 20 },
  ],
  build({ first, second }) {
    const salePrice = 100 - first;
    const saving = (salePrice * second) / 100;
    const answer = first + saving;
    return {
      stem: `A furniture store reduced the regular price of a desk by ${first} percent. A customer then used a coupon for ${second} percent off the reduced price. The amount that the customer paid was what percent less than the regular price?`,
      answer,
      format: formatPercent,
      solution: `Let the regular price be $100. The first reduction brings it to $${salePrice}, and the coupon takes off ${second}% of that, or $${saving}. The total saving is $${first} + $${saving} = $${answer}, which is ${answer}% of the regular price.`,
      distractors: [
        [first + second, 'adds the discounts, although the coupon applies to a smaller price.'],
        [100 - answer, 'is the percent paid, not the percent saved.'],
        [
          first + second + (first * second) / 100,
          'compounds the two changes as if they were increases.',
        ],
        [salePrice, 'is the reduced price, before the coupon, as a percent of the regular price.'],
        [
          100 - (first * second) / 100,
          'treats the product of the two discounts as the share paid.',
        ],
      ],
    };
  },
  verify: ({ first, second }) => 100 * (1 - (1 - first / 100) * (1 - second / 100)),
};
