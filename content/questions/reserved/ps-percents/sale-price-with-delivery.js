import { findRoot, formatMoney } from '@ascentile/content/authoring';

export default {
  difficulty: -1.9,
  variants: [
    { price: 300, percent: 20, fee: 25 },
    { price: 400, percent: 15, fee: 40 },
    { price: 250, percent: 30, fee: 20 },
  ],
  build({ price, percent, fee }) {
    const discount = (price * percent) / 100;
    return {
      stem: `A desk with a regular price of $${price} is on sale for ${percent} percent off. Delivery costs an additional $${fee} and is not discounted. What is the total cost of the desk with delivery during the sale?`,
      answer: price - discount + fee,
      format: formatMoney,
      solution: `The discount is ${percent}% of $${price}, or $${discount}, so the desk costs $${price - discount}. Adding the delivery charge gives $${price - discount + fee}.`,
      distractors: [
        [((price + fee) * (100 - percent)) / 100, 'discounts the delivery charge too.'],
        [price - discount, 'leaves out the delivery charge.'],
        [price - percent + fee, `takes off $${percent} instead of ${percent} percent.`],
        [price + fee, 'leaves out the discount.'],
        [discount + fee, 'adds delivery to the discount instead of to the sale price.'],
      ],
    };
  },
  verify: ({ price, percent, fee }) =>
    findRoot((total) => (total - fee) / price - (1 - percent / 100), 0, 1000),
};
