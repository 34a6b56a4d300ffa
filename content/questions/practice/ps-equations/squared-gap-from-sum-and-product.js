import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { total: 10, product: 18 },
    { total: 8, product: 11 },
    { total: 12, product: 25 },
    { total: 9, product: 15 },
    { total: 14, product: 38 },
  ],
  build({ total, product }) {
    const square = total ** 2;
    const answer = square - 4 * product;
    return {
      stem: `The sum of two numbers is ${total}, and their product is ${product}. What is the square of the difference between the two numbers?`,
      answer,
      solution: `The numbers are not integers, so use identities instead of finding them. The expansions of (x + y)² and (x − y)² differ only in having +2xy or −2xy. So (x − y)² = (x + y)² − 4xy = ${square} − ${4 * product} = ${answer}.`,
      distractors: [
        [square - 2 * product, 'is x² + y², from which 2xy must be subtracted again.'],
        [square - product, 'subtracts the product only once.'],
        [square, 'is the square of the sum.'],
        [square + 4 * product, 'adds 4xy instead of subtracting it.'],
      ],
    };
  },
  verify({ total, product }) {
    const x = findRoot((value) => value * (total - value) - product, 0, total / 2);
    return (total - 2 * x) ** 2;
  },
};
