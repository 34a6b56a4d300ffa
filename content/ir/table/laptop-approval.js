import { findLeast } from '@ascentile/content/authoring/exhibits.js';

const isApproved = ({ price, weight, battery }) => weight <= 1.5 && (battery >= 12 || price < 900);

export default {
  difficulty: -0.5,
  intro:
    'A firm approves a laptop for travel if and only if it weighs at most 1.5 kilograms and also meets at least one of two conditions: its battery lasts at least 12 hours, or it costs less than $900. The table shows the eight models under review.',
  columns: { name: 'Model', price: 'Price ($)', weight: 'Weight (kg)', battery: 'Battery (hours)' },
  rows: [
    ['Aster', 850, 1.4, 9],
    ['Brio', 1100, 1.2, 14],
    ['Cove', 780, 1.8, 13],
    ['Dart', 990, 1.5, 11],
    ['Echo', 1350, 1.1, 17],
    ['Flint', 900, 1.3, 10],
    ['Gale', 1050, 1.6, 15],
    ['Halo', 940, 1.5, 12],
  ],
  stem: 'For each statement, select Yes if it is true of these models. Otherwise select No.',
  options: ['Yes', 'No'],
  solution:
    'Apply the weight limit first, which removes Cove and Gale. Of the rest, Brio, Echo and Halo pass on battery life and Aster passes on price.',
  parts: [
    {
      text: 'Exactly half of the models will be approved.',
      answer: 'Yes',
      reason:
        'Four of the eight pass. Halo is exactly on both of its limits, which is allowed; Flint costs exactly $900, which is not less than $900.',
      compute: (rows) => rows.filter(isApproved).length === rows.length / 2,
    },
    {
      text: 'The least expensive model will be approved.',
      answer: 'No',
      reason: 'Cove meets both the battery and the price condition, but it is too heavy.',
      compute: (rows) => isApproved(findLeast(rows, ({ price }) => price)),
    },
    {
      text: 'The model with the shortest battery life will be approved.',
      answer: 'Yes',
      reason: 'Aster is light enough and costs $850, so its battery does not matter.',
      compute: (rows) => isApproved(findLeast(rows, ({ battery }) => battery)),
    },
  ],
};
