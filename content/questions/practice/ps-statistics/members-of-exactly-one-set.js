import { countWhere, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.9,
  variants: [
    { first: 28, second: 19, both: 7 },
    { first: 45, second: 32, both: 12 },
    { first: 36, second: 24, both: 9 },
    { first: 52, second: 40, both: 15 },
    { first: 30, second: 27, both: 11 },
  ],
  build({ first, second, both }) {
    return {
      stem: `One mailing list has ${first} names and another has ${second} names. Exactly ${both} names appear on both lists. How many names appear on one of the lists but not on the other?`,
      answer: first + second - 2 * both,
      solution: `Remove the shared names from each list separately. The first list has ${first} − ${both} = ${first - both} names of its own and the second has ${second} − ${both} = ${second - both}. Together that makes ${first + second - 2 * both}.`,
      distractors: [
        [
          first + second - both,
          'counts the names on at least one list, including the shared ones.',
        ],
        [first + second, 'adds the lists without removing any shared names.'],
        [first - both, 'counts the names on the first list only.'],
        [second - both, 'counts the names on the second list only.'],
      ],
    };
  },
  verify({ first, second, both }) {
    const secondList = range(first - both + 1, first - both + second);
    return countWhere(
      range(1, first + second),
      (name) => name <= first !== secondList.includes(name),
    );
  },
};
