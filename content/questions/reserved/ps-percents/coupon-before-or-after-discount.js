import { formatMoney } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  variants: [
    { price: 240, coupon: 40, percent: 15 },
    { price: 180, coupon: 30, percent: 20 },
    { price: 360, coupon: 60, percent: 25 },
  ],
  build({ price, coupon, percent }) {
    const rate = percent / 100;
    return {
      stem: `Two stores list the same tent at $${price}. One deducts a $${coupon} coupon and then takes ${percent} percent off the remainder. The other takes ${percent} percent off first and then deducts the $${coupon} coupon. By how much do the two final prices differ?`,
      answer: coupon * rate,
      format: formatMoney,
      solution: `Both stores take off $${coupon}. The only difference is that the first applies the ${percent}% to an amount that is $${coupon} smaller. So the prices differ by ${percent}% of $${coupon}, or ${formatMoney(coupon * rate)}, whatever the list price.`,
      distractors: [
        [0, 'assumes that order is irrelevant, as it is for two percent discounts.'],
        [coupon * (1 - rate), 'is what the coupon is effectively worth at the first store.'],
        [(price - coupon) * rate, 'is the percent discount at the first store.'],
        [price * rate, 'is the percent discount at the second store.'],
        [coupon, 'is the whole coupon, which both stores deduct.'],
      ],
    };
  },
  verify: ({ price, coupon, percent }) =>
    (price - coupon) * (1 - percent / 100) - (price * (1 - percent / 100) - coupon),
};
