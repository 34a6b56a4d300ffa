import { findLeast } from '@ascentile/content/authoring/exhibits.js';

const getDaysOfStock = ({ stock, usage }) => stock / usage;
const countShortages = (rows, delayDays) =>
  rows.filter((row) => getDaysOfStock(row) < row.leadDays + delayDays).length;

export default {
  difficulty: 0.3,
  intro:
    'A factory uses each of eight parts at a constant rate every day. The table shows the units in stock, the units used per day, and the lead time, which is the number of days that an order takes to arrive. No orders are outstanding, and the factory is about to order all eight parts.',
  columns: { name: 'Part', stock: 'In stock', usage: 'Daily use', leadDays: 'Lead time' },
  rows: [
    ['Axle', 240, 20, 10],
    ['Belt', 90, 15, 8],
    ['Clamp', 600, 40, 12],
    ['Dial', 75, 5, 20],
    ['Filter', 320, 32, 7],
    ['Gasket', 500, 25, 14],
    ['Hinge', 144, 18, 9],
    ['Valve', 60, 2, 21],
  ],
  stem: 'For each statement, select Yes if the information shows it to be true. Otherwise select No.',
  options: ['Yes', 'No'],
  solution:
    'Divide stock by daily use once, and reuse the results. The stocks last 12, 6, 15, 15, 10, 20, 8 and 30 days, in alphabetical order.',
  parts: [
    {
      text: 'The part with the fewest units in stock will be the first to run out.',
      answer: 'No',
      reason: 'The 60 valves last 30 days, the longest of all. Belts run out first.',
      compute: (rows) => findLeast(rows, ({ stock }) => stock) === findLeast(rows, getDaysOfStock),
    },
    {
      text: 'Exactly two parts will run out before their orders arrive.',
      answer: 'No',
      reason:
        'Three will: belts (6 days against a lead time of 8), dials (15 against 20) and hinges (8 against 9).',
      compute: (rows) => countShortages(rows, 0) === 2,
    },
    {
      text: 'If every order arrives 4 days late, all but one of the parts will run out before their orders arrive.',
      answer: 'No',
      reason:
        'Two parts would still last: gaskets (20 days against 18) and valves (30 against 25).',
      compute: (rows) => countShortages(rows, 4) === rows.length - 1,
    },
  ],
};
