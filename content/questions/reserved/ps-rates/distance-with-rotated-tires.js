import { formatNumber, lcm, range } from '@ascentile/content/authoring';

export default {
  difficulty: 2.2,
  variants: [
    { front: 6000, rear: 2000 },
    { front: 6000, rear: 4000 },
    { front: 7000, rear: 3000 },
  ],
  build({ front, rear }) {
    const span = lcm(front, rear);
    const tires = span / front + span / rear;
    const distance = (2 * span) / tires;
    return {
      stem: `A certain type of bicycle tire wears at a constant rate and lasts ${formatNumber(front)} miles on the front wheel or ${formatNumber(rear)} miles on the rear wheel. A cyclist starts with two new tires and may swap them between the wheels at any time. At most how many miles can she ride before either tire wears out?`,
      answer: distance,
      solution: `Treat wear as work. Over ${formatNumber(span)} miles the two wheels would use up ${span / front} + ${span / rear} = ${tires} tires, or one tire every ${formatNumber(span / tires)} miles. She has two tires, and swapping halfway uses both fully, so she can ride ${formatNumber(distance)} miles.`,
      distractors: [
        [(front + rear) / 2, 'averages the lifetimes instead of the rates of wear.'],
        [distance / 2, "is the distance that uses up one tire's worth of tread."],
        [rear, 'never swaps the tires.'],
        [front, 'ignores the faster wear on the rear wheel.'],
        [front + rear, 'adds the lifetimes, though both tires wear at once.'],
      ],
    };
  },
  verify: ({ front, rear }) =>
    Math.max(
      ...range(0, rear, 50).map(
        (swap) => swap + Math.min((1 - swap / front) * rear, (1 - swap / rear) * front),
      ),
    ),
};
