import { findRoot, formatPercent } from '@ascentile/content/authoring';

export default {
  difficulty: 1.7,
  variants: [
    { before: 20, after: 25, growth: 60 },
    { before: 25, after: 40, growth: 180 },
    { before: 40, after: 50, growth: 95 },
    { before: 50, after: 60, growth: 68 },
    { before: 20, after: 30, growth: 80 },
  ],
  build({ before, after, growth }) {
    const sales = (before * (100 + growth)) / 100;
    const market = (100 * sales) / after;
    const rivals = market - sales;
    const answer = (100 * rivals) / (100 - before) - 100;
    return {
      stem: `From one year to the next, Torvane's sales of heat pumps rose by ${growth} percent, and its share of all heat pump sales in its region rose from ${before} percent to ${after} percent. By what percent did the combined sales of all other sellers in the region rise?`,
      answer,
      format: formatPercent,
      solution: `Let the first year's market be 100 units: ${before} for Torvane and ${100 - before} for the others. Torvane's sales grow to ${sales}, which is ${after}% of a market of ${market}. The others now sell ${rivals}, up ${rivals - 100 + before} from ${100 - before}, a rise of ${formatPercent(answer)}.`,
      distractors: [
        [market - 100, 'is the growth of the whole market, Torvane included.'],
        [
          growth - (after - before),
          'subtracts the change in share, in points, from Torvane’s growth.',
        ],
        [
          growth - (100 * (after - before)) / before,
          'subtracts the percent growth of Torvane’s share from the growth of its sales.',
        ],
        [100 - after, 'is the other sellers’ new share of the market.'],
        [100 + answer, 'is the other sellers’ new sales as a percent of their old sales.'],
      ],
    };
  },
  verify({ before, after, growth }) {
    const sales = before * (1 + growth / 100);
    return findRoot(
      (percent) => sales / (sales + (100 - before) * (1 + percent / 100)) - after / 100,
      -50,
      500,
    );
  },
};
