import { formatRatio, lcm } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { first: [1, 2], second: [3, 1], scale: 2 },
    { first: [1, 3], second: [3, 2], scale: 2 },
    { first: [2, 1], second: [1, 5], scale: 3 },
  ],
  build({ first: [a, b], second: [c, d], scale }) {
    const size = lcm(a + b, c + d);
    const firstJuice = (size * a) / (a + b);
    const secondJuice = (size * c) / (c + d);
    const juice = firstJuice + scale * secondJuice;
    const total = size * (1 + scale);
    return {
      stem: `A small jug is filled with juice and water in the ratio ${a} : ${b}. A large jug, with ${scale} times the capacity, is filled with juice and water in the ratio ${c} : ${d}. If both are emptied into one bowl, what is the ratio of juice to water in the bowl?`,
      answer: juice / (total - juice),
      format: (value) => formatRatio(value),
      solution: `Pick capacities that both ratios divide: ${size} and ${size * scale} cups. The jugs then hold ${firstJuice} and ${scale * secondJuice} cups of juice, or ${juice} of the ${total} cups. The other ${total - juice} cups are water, so the ratio is ${formatRatio(juice, total - juice)}.`,
      distractors: [
        [
          (a + scale * c) / (b + scale * d),
          'scales the second ratio but treats parts of different sizes as equal.',
        ],
        [(a + c) / (b + d), 'adds the two ratios term by term.'],
        [
          (firstJuice + secondJuice) / (2 * size - firstJuice - secondJuice),
          'treats the jugs as equal in size.',
        ],
        [juice / total, 'compares the juice with the whole mixture.'],
        [(total - juice) / juice, 'is the ratio of water to juice.'],
      ],
    };
  },
  verify: ({ first: [a, b], second: [c, d], scale }) =>
    (a * (c + d) + scale * c * (a + b)) / (b * (c + d) + scale * d * (a + b)),
};
