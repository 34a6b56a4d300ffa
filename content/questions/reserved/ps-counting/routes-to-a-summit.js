import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.9,
  variants: [
    { lower: 4, upper: 3 },
    { lower: 5, upper: 3 },
    { lower: 5, upper: 4 },
  ],
  build: ({ lower, upper }) => ({
    stem: `There are ${lower} trails from a village to a hut and ${upper} trails from the hut to a summit. There are also 2 trails from the village to the summit that bypass the hut. If no trails cross, how many different routes lead up from the village to the summit?`,
    answer: lower * upper + 2,
    solution: `A route through the hut takes one lower trail and then one upper trail, so multiply: ${lower} × ${upper} = ${lower * upper}. The direct trails are alternatives to those routes, so add them: ${lower * upper + 2}.`,
    distractors: [
      [lower * upper * 2, 'multiplies by the direct trails as though they were a third stage.'],
      [lower + upper + 2, 'counts trails instead of routes.'],
      [lower * upper, 'leaves out the direct trails.'],
      [lower + upper, 'adds the two stages and leaves out the direct trails.'],
      [lower * (upper + 2), 'has the direct trails start from the hut.'],
    ],
  }),
  verify: ({ lower, upper }) =>
    [...listCases({ first: range(1, lower), second: range(1, upper) }), 'east', 'west'].length,
};
