import { countWhere, listPermutations, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { piers: 8, added: 3 },
    { piers: 10, added: 2 },
    { piers: 7, added: 4 },
  ],
  build({ piers, added }) {
    const total = piers + added;
    const extra = total * (total - 1) - piers * (piers - 1);
    return {
      stem: `A ferry company serves ${piers} piers and prints a different ticket for each possible choice of a starting pier and a different destination pier. If it begins to serve ${added} more piers, how many additional kinds of ticket must it print?`,
      answer: extra,
      solution: `Direction matters, so n piers need n(n − 1) tickets. The number rises from ${piers} × ${piers - 1} = ${piers * (piers - 1)} to ${total} × ${total - 1} = ${total * (total - 1)}, an increase of ${extra}.`,
      distractors: [
        [extra / 2, 'uses one ticket for both directions.'],
        [2 * piers * added, 'leaves out trips between two new piers.'],
        [added * (total - 1), 'counts only trips that start at a new pier.'],
        [piers * added, 'counts only trips from an old pier to a new one.'],
      ],
    };
  },
  verify: ({ piers, added }) =>
    countWhere(listPermutations(range(1, piers + added), 2), (trip) =>
      trip.some((pier) => pier > piers),
    ),
};
