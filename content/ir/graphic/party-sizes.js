import { median, sum } from '@ascentile/content/authoring/exhibits.js';

const listPartySizes = (counts) => counts.flatMap((count, index) => Array(count).fill(index + 1));

export default {
  difficulty: 1.1,
  intro:
    'A restaurant served 150 parties of diners last weekend. The graph shows the number of parties of each size.',
  chart: {
    type: 'bar',
    xLabel: 'Diners in the party',
    yLabel: 'Parties',
    yTicks: [0, 10, 20, 30, 40, 50],
    categories: ['1', '2', '3', '4', '5', '6'],
    series: [{ name: 'Parties', values: [30, 45, 20, 35, 10, 10] }],
  },
  solution:
    'The bars count parties. To count diners, multiply each bar by its party size: 30, 90, 60, 140, 50 and 60, or 430 in all.',
  parts: [
    {
      text: 'The median number of diners per party was ___.',
      options: ['2', '2.5', '3', '3.5'],
      answer: '2.5',
      reason:
        'The first two bars hold exactly 75 parties, so the 75th party has 2 diners and the 76th has 3. The median is halfway between them.',
      compute: ([counts]) => median(listPartySizes(counts)),
    },
    {
      text: 'About ___ of the diners were in parties of 4 or more.',
      options: ['26%', '37%', '50%', '58%'],
      answer: '58%',
      reason:
        'Those parties held 250 of the 430 diners. They were 37% of the parties, which is not what was asked.',
      compute([counts]) {
        const sizes = listPartySizes(counts);
        return (100 * sum(sizes.filter((size) => size >= 4))) / sum(sizes);
      },
    },
  ],
};
