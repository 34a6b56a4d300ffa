import { binomial, countWhere, listCombinations, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  variants: [
    { people: 8, size: 4 },
    { people: 7, size: 3 },
    { people: 9, size: 4 },
    { people: 8, size: 3 },
    { people: 9, size: 5 },
  ],
  build({ people, size }) {
    const all = binomial(people, size);
    const both = binomial(people - 2, size - 2);
    const neither = binomial(people - 2, size);
    return {
      stem: `A manager will send ${size} of ${people} analysts to a trade fair. Two of the analysts, Wen and Yusuf, cannot both be away from the office. How many different groups can the manager send?`,
      answer: all - both,
      solution: `Count all the groups and remove the forbidden ones. There are C(${people}, ${size}) = ${all} in all. A group with both Wen and Yusuf needs ${size - 2} of the other ${people - 2} analysts, which can happen in ${both} ways. That leaves ${all - both}.`,
      distractors: [
        [neither, 'keeps both at the office, although one of them may go.'],
        [all - both - neither, 'sends exactly one of the two and omits the groups with neither.'],
        [both, 'counts the forbidden groups.'],
        [binomial(people - 1, size), 'always keeps Wen at the office.'],
        [all, 'ignores the restriction.'],
      ],
    };
  },
  verify: ({ people, size }) =>
    countWhere(
      listCombinations(range(1, people), size),
      (group) => !(group.includes(1) && group.includes(2)),
    ),
};
