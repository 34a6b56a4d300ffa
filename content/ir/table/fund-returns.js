import { findGreatest } from '@ascentile/content/authoring/exhibits.js';

const getGrowth = ({ first, second }) => (1 + first / 100) * (1 + second / 100);

export default {
  difficulty: 1.2,
  intro:
    'The table shows the percent change in the share price of each of seven funds during two consecutive years. Each change is measured from the price at the start of that year.',
  columns: { name: 'Fund', first: 'Year 1 (%)', second: 'Year 2 (%)' },
  rows: [
    ['Apex', 50, -36],
    ['Basin', 4, 5],
    ['Crest', 20, -10],
    ['Delta', -20, 30],
    ['Evans', 8, 0],
    ['Forge', -5, 12],
    ['Grant', 30, -25],
  ],
  stem: 'For each statement about the two-year period as a whole, select True or False.',
  options: ['True', 'False'],
  solution:
    'Successive changes multiply. The two-year factors are Apex 0.96, Basin 1.092, Crest 1.08, Delta 1.04, Evans 1.08, Forge 1.064 and Grant 0.975. Adding the percents gives the wrong answer to all three statements.',
  parts: [
    {
      text: 'The share prices of exactly two funds fell.',
      answer: 'True',
      reason:
        'Apex (1.5 × 0.64) and Grant (1.3 × 0.75) ended below where they began, because each loss was taken on a larger base than the gain.',
      compute: (rows) => rows.filter((row) => getGrowth(row) < 1).length === 2,
    },
    {
      text: 'Basin’s share price had the greatest percent increase.',
      answer: 'True',
      reason: 'Two small gains compound to 9.2%, ahead of the 8% of Crest and Evans.',
      compute: (rows) => findGreatest(rows, getGrowth).name === 'Basin',
    },
    {
      text: 'Delta’s share price increased by a greater percent than Forge’s.',
      answer: 'False',
      reason: 'Delta gained 4% (0.8 × 1.3) and Forge 6.4% (0.95 × 1.12).',
      compute(rows) {
        const [delta, forge] = rows.filter(({ name }) => ['Delta', 'Forge'].includes(name));
        return getGrowth(delta) > getGrowth(forge);
      },
    },
  ],
};
