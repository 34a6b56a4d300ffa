import { formatNumber, isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.8,
  stem: 'A café has a batch of syrup that is more than 20 percent sugar by weight. How many kilograms of water must be added to make it exactly 20 percent sugar?',
  approach:
    "The sugar does not change, so the final weight is 5 times the sugar. The water needed is 5s − w, where w is the batch's present weight.",
  listCases: () =>
    listCases({ weight: range(1, 40, 0.5), sugar: range(0.2, 12, 0.2) }).filter(
      ({ weight, sugar }) => 5 * sugar > weight && sugar < 0.7 * weight,
    ),
  getAnswer: ({ weight, sugar }) => 5 * sugar - weight,
  describeCase: ({ weight, sugar }) =>
    `${formatNumber(sugar)} kg of sugar in ${formatNumber(weight)} kg`,
  statements: {
    overshoot: {
      text: 'Adding 10 kilograms of water and then 1 kilogram of sugar would make the batch exactly 20 percent sugar.',
      holds: ({ weight, sugar }) => isClose(5 * (sugar + 1), weight + 11),
      reason: 'From 5(s + 1) = w + 11, 5s − w = 6.',
    },
    weakSyrup: {
      text: 'Adding 12 kilograms of a 10 percent sugar syrup would make the batch exactly 20 percent sugar.',
      holds: ({ weight, sugar }) => isClose(5 * (sugar + 1.2), weight + 12),
      reason: 'From 5(s + 1.2) = w + 12, 5s − w = 6.',
    },
    strength: {
      text: 'The batch is 30 percent sugar by weight.',
      holds: ({ weight, sugar }) => isClose(sugar, 0.3 * weight),
      reason: "The water needed is half of the batch's weight, which is unknown.",
    },
    weight: {
      text: 'The batch weighs 10 kilograms.',
      holds: ({ weight }) => weight === 10,
      reason: 'Its strength is unknown.',
    },
    ratio: {
      text: 'The batch has 3 kilograms of sugar for every 7 kilograms of other ingredients.',
      holds: ({ weight, sugar }) => isClose(7 * sugar, 3 * (weight - sugar)),
      reason: 'This gives the strength but not the size of the batch.',
    },
  },
  variants: [
    { pair: ['overshoot', 'strength'], key: 'A' },
    {
      pair: ['weight', 'weakSyrup'],
      key: 'B',
      difficulty: 2,
      trap: "You cannot find the batch's weight or strength, but you can find the one combination that matters.",
    },
    {
      pair: ['strength', 'weight'],
      key: 'C',
      difficulty: 0,
      together: 'Three kilograms of sugar need a total of 15, so add 5.',
    },
    { pair: ['weakSyrup', 'overshoot'], key: 'D', difficulty: 2.1 },
    {
      pair: ['ratio', 'strength'],
      key: 'E',
      difficulty: 0.1,
      together: 'Both give the strength, and neither gives a weight.',
    },
  ],
};
