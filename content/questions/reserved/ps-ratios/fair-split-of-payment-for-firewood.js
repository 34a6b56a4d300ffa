import { findRoot, formatMoney } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  variants: [
    { more: 7, fewer: 5, payment: 48 },
    { more: 8, fewer: 7, payment: 60 },
    { more: 11, fewer: 7, payment: 72 },
  ],
  build({ more, fewer, payment }) {
    const share = (more + fewer) / 3;
    return {
      stem: `For a cabin trip, Anouk brought ${more} bundles of firewood, Bram brought ${fewer} identical bundles, and Celso brought none. So that all three would bear the cost of the wood equally, Celso paid the other two a total of $${payment}. How much of it should Anouk receive?`,
      answer: (payment * (more - share)) / share,
      format: formatMoney,
      solution: `Each person's share is ${share} bundles, so a bundle is worth $${payment} ÷ ${share} = $${payment / share}. Anouk is owed only for the ${more - share} bundles that she brought beyond her own share: $${(payment * (more - share)) / share}.`,
      distractors: [
        [
          (payment * more) / (more + fewer),
          'splits the money by bundles brought, forgetting that Anouk and Bram owe shares too.',
        ],
        [payment / 2, 'splits the money equally.'],
        [(payment * (fewer - share)) / share, 'is what Bram should receive.'],
        [payment / 3, 'divides the payment among all three people.'],
        [(payment * fewer) / (more + fewer), "is Bram's part of a split by bundles brought."],
      ],
    };
  },
  verify({ more, fewer, payment }) {
    const price = (3 * payment) / (more + fewer);
    return findRoot(
      (received) => more * price - received - (fewer * price - (payment - received)),
      0,
      payment,
    );
  },
};
