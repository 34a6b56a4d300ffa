import { findOnly, formatMoney, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  variants: [
    { cost: 720, withdrew: 3, extra: 12 },
    { cost: 600, withdrew: 4, extra: 5 },
    { cost: 900, withdrew: 5, extra: 15 },
    { cost: 840, withdrew: 2, extra: 10 },
    { cost: 1200, withdrew: 6, extra: 10 },
  ],
  build({ cost, withdrew, extra }) {
    const product = (cost * withdrew) / extra;
    const planned = (withdrew + Math.sqrt(withdrew ** 2 + 4 * product)) / 2;
    const going = planned - withdrew;
    const answer = cost / going;
    return {
      stem: `The members of a birding club agreed to share equally the ${formatMoney(cost)} cost of chartering a boat. When ${withdrew} members withdrew, each of the others had to pay $${extra} more to cover the cost. How much did each remaining member pay?`,
      answer,
      format: formatMoney,
      solution: `With n members at first, ${cost}/(n − ${withdrew}) − ${cost}/n = ${extra}, which simplifies to n(n − ${withdrew}) = ${product}. The factors of ${product} that differ by ${withdrew} are ${planned} and ${going}. So ${going} members paid ${formatMoney(answer)} each.`,
      distractors: [
        [cost / planned, 'is the share before anyone withdrew.'],
        [going, 'is the number of members who paid.'],
        [planned, 'is the original number of members.'],
        [answer + extra, `adds the $${extra} to a share that already includes it.`],
        [
          answer - 2 * extra,
          `subtracts the $${extra} from the original share instead of adding it.`,
        ],
      ],
    };
  },
  verify: ({ cost, withdrew, extra }) =>
    findOnly(range(extra + 1, cost), (share) =>
      isClose(cost / (share - extra) - cost / share, withdrew),
    ),
};
