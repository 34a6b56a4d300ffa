import { formatPercent, range } from '@ascentile/content/authoring';

const BRANCHES = ['Alder', 'Brook', 'Cedar', 'Dover', 'Essen'];

export default {
  difficulty: -0.9,
  variants: [
    {
      rows: [
        [200, 250],
        [80, 108],
        [400, 480],
        [50, 65],
        [150, 180],
      ],
    },
    {
      rows: [
        [300, 390],
        [120, 150],
        [500, 600],
        [60, 84],
        [40, 54],
      ],
    },
    {
      rows: [
        [90, 135],
        [250, 350],
        [20, 28],
        [600, 750],
        [160, 208],
      ],
    },
    {
      rows: [
        [450, 540],
        [30, 36],
        [240, 300],
        [700, 770],
        [140, 182],
      ],
    },
    {
      rows: [
        [320, 400],
        [25, 35],
        [110, 176],
        [200, 300],
        [800, 920],
      ],
    },
  ],
  build({ rows }) {
    const percents = rows.map(([before, after]) => (100 * (after - before)) / before);
    const best = percents.indexOf(Math.max(...percents));
    const describeGrowth = (index) =>
      `gained ${rows[index][1] - rows[index][0]} on a base of ${rows[index][0]}, or ${formatPercent(percents[index])}`;
    return {
      stem: `| Branch | March | June |\n| --- | --- | --- |\n${rows.map(([before, after], index) => `| ${BRANCHES[index]} | ${before} | ${after} |`).join('\n')}\n\nThe table shows the number of members at each of a gym's five branches in two months. Which branch had the greatest percent increase in members from March to June?`,
      answer: { text: BRANCHES[best], value: best },
      solution: `Percent increase compares the gain with the starting number, so the largest gain need not win. ${BRANCHES[best]} ${describeGrowth(best)}, the greatest rate of the five.`,
      distractors: range(0, 4)
        .filter((index) => index !== best)
        .map((index) => [{ text: BRANCHES[index], value: index }, `${describeGrowth(index)}.`]),
    };
  },
  verify: ({ rows }) =>
    rows.findIndex(([before, after]) =>
      rows.every(([otherBefore, otherAfter]) => after * otherBefore >= otherAfter * before),
    ),
};
