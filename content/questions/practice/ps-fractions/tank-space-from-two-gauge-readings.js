import {
  findOnly,
  formatFraction,
  formatNumber,
  isClose,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { before: 1 / 4, after: 2 / 3, added: 30 },
    { before: 1 / 3, after: 3 / 4, added: 60 },
    { before: 1 / 2, after: 7 / 8, added: 42 },
    { before: 2 / 5, after: 3 / 4, added: 84 },
    { before: 1 / 6, after: 4 / 5, added: 76 },
  ],
  build({ before, after, added }) {
    const capacity = Math.round(added / (after - before));
    const answer = capacity * (1 - after);
    return {
      stem: `A heating-oil tank was ${formatFraction(before)} full. After ${added} gallons of oil were delivered, the tank was ${formatFraction(after)} full. How many more gallons of oil would be needed to fill the tank completely?`,
      answer,
      solution: `The delivery filled ${formatFraction(after)} − ${formatFraction(before)} = ${formatFraction(after - before)} of the tank. That share is ${added} gallons, so the tank holds ${capacity}. The empty ${formatFraction(1 - after)} of it is ${formatNumber(answer)} gallons.`,
      distractors: [
        [capacity, 'is the capacity of the whole tank.'],
        [capacity * after, 'is the oil now in the tank, not the space above it.'],
        [capacity * (1 - before), 'is the space that was empty before the delivery.'],
        [
          capacity - added,
          'subtracts only the delivery from the capacity, ignoring the oil already there.',
        ],
        [added, 'assumes that a second delivery of the same size would fill the tank.'],
      ],
    };
  },
  verify({ before, after, added }) {
    const capacity = findOnly(range(1, 500), (size) =>
      isClose(size * before + added, size * after),
    );
    return capacity - capacity * before - added;
  },
};
