import { mean, median, sortBy, sumBy } from '@ascentile/content/authoring/exhibits.js';

const getArea = ({ area }) => area;
const getHarvest = ({ harvest }) => harvest;

export default {
  difficulty: 0.2,
  intro:
    'The table shows the area in hectares, this year’s grape harvest, and the height above sea level of each of a vineyard’s seven plots.',
  columns: { name: 'Plot', area: 'Area (ha)', harvest: 'Harvest (tons)', height: 'Height (m)' },
  rows: [
    ['Creek', 3, 30, 90],
    ['Lark', 7, 42, 280],
    ['Mill', 8, 56, 210],
    ['North', 4, 36, 120],
    ['Oak', 2, 16, 160],
    ['Ridge', 6, 30, 340],
    ['Stone', 5, 20, 410],
  ],
  stem: 'For each statement, select True or False according to the table.',
  options: ['True', 'False'],
  solution:
    'To judge a correlation, sort by one quantity and watch which way the other moves. No formula is needed.',
  parts: [
    {
      text: 'Harvest per hectare is negatively correlated with height.',
      answer: 'True',
      reason:
        'From the lowest plot to the highest, the tons per hectare are 10, 9, 8, 7, 6, 5 and 4.',
      compute(rows) {
        const meanHeight = mean(rows.map(({ height }) => height));
        return (
          sumBy(rows, ({ area, harvest, height }) => ((height - meanHeight) * harvest) / area) < 0
        );
      },
    },
    {
      text: 'The plot with the median area had the median harvest.',
      answer: 'False',
      reason:
        'Stone has the median area, 5 hectares. It produced 20 tons, and the median harvest is 30.',
      compute: (rows) => sortBy(rows, getArea)[3].harvest === median(rows.map(getHarvest)),
    },
    {
      text: 'The two plots with the greatest areas produced more than 40% of the total harvest.',
      answer: 'True',
      reason: 'Mill and Lark produced 98 of the 230 tons, and 40% of 230 is 92.',
      compute: (rows) =>
        sumBy(sortBy(rows, getArea).slice(-2), getHarvest) > 0.4 * sumBy(rows, getHarvest),
    },
  ],
};
