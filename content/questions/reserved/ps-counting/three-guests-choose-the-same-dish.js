import { formatFraction, listSequences, mean, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.1,
  variants: [{ dishes: 4 }, { dishes: 5 }, { dishes: 6 }],
  build: ({ dishes }) => ({
    stem: `Each of three guests chooses one of the ${dishes} desserts on a menu, at random and independently of the others. What is the probability that all three choose the same dessert?`,
    answer: 1 / dishes ** 2,
    format: formatFraction,
    solution: `The first guest may choose anything. Each of the other two matches that choice with probability 1/${dishes}, so the probability is 1/${dishes} × 1/${dishes} = 1/${dishes ** 2}.`,
    distractors: [
      [1 / dishes ** 3, 'is the probability that all three choose one particular dessert.'],
      [1 / dishes, 'matches only the second guest with the first.'],
      [2 / dishes, 'adds the two chances of matching instead of multiplying them.'],
      [
        ((dishes - 1) * (dishes - 2)) / dishes ** 2,
        'is the probability that all three choices differ.',
      ],
      [
        1 - ((dishes - 1) * (dishes - 2)) / dishes ** 2,
        'is the probability that at least two choices match.',
      ],
    ],
  }),
  verify: ({ dishes }) =>
    mean(listSequences(range(1, dishes), 3).map((orders) => Number(new Set(orders).size === 1))),
};
