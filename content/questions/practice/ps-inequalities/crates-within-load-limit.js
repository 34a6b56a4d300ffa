import { formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.6,
  variants: [
    { limit: 900, operator: 85, cart: 60, crate: 40 },
    { limit: 1200, operator: 90, cart: 130, crate: 60 },
    { limit: 750, operator: 80, cart: 45, crate: 30 },
    { limit: 1000, operator: 70, cart: 110, crate: 50 },
    { limit: 1500, operator: 95, cart: 160, crate: 70 },
  ],
  build({ limit, operator, cart, crate }) {
    const spare = limit - operator - cart;
    const answer = Math.floor(spare / crate);
    return {
      stem: `A freight elevator can carry at most ${formatNumber(limit)} kilograms. A worker who weighs ${operator} kilograms boards it with a cart that weighs ${cart} kilograms. What is the greatest number of ${crate}-kilogram crates that can ride with the worker and the cart?`,
      answer,
      solution: `The worker and the cart leave ${formatNumber(limit)} − ${operator + cart} = ${formatNumber(spare)} kilograms for crates, so ${crate}n ≤ ${formatNumber(spare)}. Since ${answer} crates weigh ${formatNumber(answer * crate)} kilograms and one more would pass that bound, the answer is ${answer}.`,
      distractors: [
        [answer + 1, 'rounds up, which overloads the elevator.'],
        [Math.floor(limit / crate), 'ignores both the worker and the cart.'],
        [
          Math.floor((limit - Math.min(operator, cart)) / crate),
          'subtracts only one of the two fixed weights.',
        ],
        [
          Math.floor((limit + operator + cart) / crate),
          'adds the fixed weights to the limit instead of subtracting them.',
        ],
        [
          Math.ceil((limit + operator + cart) / crate),
          'adds the fixed weights to the limit and then rounds up.',
        ],
      ],
    };
  },
  verify: ({ limit, operator, cart, crate }) =>
    range(0, 100).findLast((count) => operator + cart + count * crate <= limit),
};
