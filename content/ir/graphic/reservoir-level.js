import { findGreatest, median } from '@ascentile/content/authoring/exhibits.js';

const MONTHS = ['January', 'February', 'March', 'April', 'May', 'June'];

export default {
  difficulty: -0.6,
  intro:
    'The graph shows the amount of water in a reservoir, as a percent of its capacity, at the start of each of seven months.',
  chart: {
    type: 'line',
    xLabel: 'Start of month',
    yLabel: 'Percent of capacity',
    yTicks: [30, 40, 50, 60, 70, 80, 90],
    categories: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul'],
    series: [{ name: 'Water', values: [60, 70, 85, 80, 60, 45, 40] }],
  },
  solution:
    'The change during a month is the segment that begins at that month’s point. The steepest segment is the greatest change, whether up or down.',
  parts: [
    {
      text: 'The greatest net change in the amount of water, up or down, occurred during ___.',
      options: ['February', 'March', 'April', 'May'],
      answer: 'April',
      reason:
        'From the start of April to the start of May the level fell 20 points. February’s rise and May’s fall were 15 each.',
      compute: ([levels]) =>
        findGreatest(MONTHS, (_, index) => Math.abs(levels[index + 1] - levels[index])),
    },
    {
      text: 'The median of the seven readings is ___ of capacity.',
      options: ['60%', '63%', '70%', '80%'],
      answer: '60%',
      reason:
        'In order, the readings are 40, 45, 60, 60, 70, 80 and 85. The middle month’s reading is 80, and the mean is about 63.',
      compute: ([levels]) => median(levels),
    },
  ],
};
