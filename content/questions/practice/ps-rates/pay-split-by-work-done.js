import { findRoot, formatFraction, formatMoney } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { first: 10, second: 15, together: 4, fee: 900 },
    { first: 8, second: 12, together: 3, fee: 960 },
    { first: 12, second: 20, together: 6, fee: 1500 },
    { first: 6, second: 18, together: 2, fee: 1080 },
    { first: 9, second: 12, together: 4, fee: 1800 },
  ],
  build({ first, second, together, fee }) {
    const share = 1 - together / first - together / second;
    return {
      stem: `Alone, Farid could paint a barn in ${first} days and Greta could paint it in ${second} days. With Hollis helping, and all three working throughout at their own constant rates, they paint it in ${together} days. If the fee of ${formatMoney(fee)} is divided in proportion to the work done, how much does Hollis receive?`,
      answer: share * fee,
      format: formatMoney,
      solution: `There is no need to find Hollis's own time. In ${together} days Farid paints ${formatFraction(together / first)} of the barn and Greta paints ${formatFraction(together / second)}. Hollis paints the remaining ${formatFraction(share)}, and that share of ${formatMoney(fee)} is ${formatMoney(share * fee)}.`,
      distractors: [
        [fee / 3, 'splits the fee equally because all worked the same days.'],
        [(fee * together) / first, "is Farid's share."],
        [(fee * together) / second, "is Greta's share."],
        [fee * (1 - share), 'is the share of Farid and Greta together.'],
        [fee * (1 - together / first), "subtracts only Farid's share."],
        [(share * fee) / together, "is Hollis's pay for one day."],
      ],
    };
  },
  verify({ first, second, together, fee }) {
    const days = findRoot((solo) => 1 / (1 / first + 1 / second + 1 / solo) - together, 1, 1000);
    return (fee * together) / days;
  },
};
