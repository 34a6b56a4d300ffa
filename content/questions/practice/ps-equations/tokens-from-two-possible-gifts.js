import { findOnly, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  variants: [
    { first: 6, second: 9, multiple: 3 },
    { first: 5, second: 7, multiple: 2 },
    { first: 8, second: 10, multiple: 4 },
    { first: 4, second: 12, multiple: 5 },
    { first: 10, second: 4, multiple: 3 },
  ],
  build({ first, second, multiple }) {
    const lesser = (2 * first + second + multiple * second) / (multiple - 1);
    const answer = lesser + 2 * first;
    return {
      stem: `If Noor gave Pavel ${first} of her arcade tokens, the two would have equal numbers of tokens. If instead Pavel gave Noor ${second} of his tokens, she would have ${multiple} times as many as he would. How many tokens does Noor have?`,
      answer,
      solution: `A gift of ${first} closes a gap of ${2 * first}, so if Pavel has p, Noor has p + ${2 * first}. The second gift gives p + ${2 * first + second} = ${multiple}(p − ${second}), so p = ${lesser}. Noor has ${answer}.`,
      distractors: [
        [lesser, 'is Pavel’s number of tokens.'],
        [answer - first, 'is what each would have after the first gift.'],
        [answer + second, 'is what Noor would have after the second gift.'],
        [lesser - second, 'is what Pavel would have after the second gift.'],
        [answer + lesser, 'is their combined number of tokens.'],
        [2 * first, 'is the difference between their numbers.'],
      ],
    };
  },
  verify: ({ first, second, multiple }) =>
    findOnly(
      listCases({ noor: range(1, 70), pavel: range(1, 50) }),
      ({ noor, pavel }) =>
        noor - first === pavel + first && noor + second === multiple * (pavel - second),
    ).noor,
};
