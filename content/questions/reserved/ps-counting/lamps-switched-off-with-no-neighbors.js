import { binomial, countWhere, listCombinations, range } from '@ascentile/content/authoring';

export default {
  difficulty: 2.2,
  variants: [
    { lamps: 10, off: 3 },
    { lamps: 12, off: 3 },
    { lamps: 11, off: 4 },
  ],
  build: ({ lamps, off }) => ({
    stem: `A corridor is lit by ${lamps} lamps in a row. To save power, exactly ${off} of the lamps will be switched off. If neither end lamp may be off and no two adjacent lamps may both be off, how many different sets of lamps could be switched off?`,
    answer: binomial(lamps - off - 1, off),
    solution: `Line up the ${lamps - off} lamps that stay on. Each dark lamp must go in one of the ${lamps - off - 1} gaps between them, at most one to a gap. Choosing ${off} of those gaps can be done in ${binomial(lamps - off - 1, off)} ways.`,
    distractors: [
      [binomial(lamps - off + 1, off), 'allows the end lamps to be off.'],
      [binomial(lamps - 2, off), 'keeps the ends on but allows adjacent dark lamps.'],
      [binomial(lamps, off), 'ignores both restrictions.'],
      [binomial(lamps - off, off), 'counts one gap for each lit lamp, which lets one end be dark.'],
      [
        binomial(lamps, off) - binomial(lamps - off - 1, off),
        'counts the sets that break a restriction.',
      ],
    ],
  }),
  verify: ({ lamps, off }) =>
    countWhere(listCombinations(range(2, lamps - 1), off), (dark) =>
      dark.every((lamp) => !dark.includes(lamp + 1)),
    ),
};
