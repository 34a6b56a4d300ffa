import { findOnly, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 2,
  variants: [
    { first: 5, index: 8, value: 384 },
    { first: 3, index: 9, value: 640 },
    { first: 7, index: 7, value: 320 },
  ],
  build({ first, index, value }) {
    const third = value / 2 ** (index - 3);
    return {
      stem: `In a certain sequence, each term after the second is the sum of all the terms that precede it. If the first term is ${first} and the ${index}th term is ${value}, what is the second term?`,
      answer: third - first,
      solution: `From the fourth term on, a term is the previous term plus everything before that, which is the previous term doubled. Halve ${value} a total of ${index - 3} times to reach the third term, ${third}. The third term is the sum of the first two, so the second is ${third} − ${first} = ${third - first}.`,
      distractors: [
        [third / 2, 'keeps halving, though the third term need not be double the second.'],
        [third, 'is the third term.'],
        [2 * third - first, 'halves one time too few.'],
        [third / 2 - first, 'halves one time too many before subtracting the first term.'],
        [third + first, 'adds the first term to the third instead of subtracting it.'],
        [2 * third, 'is the fourth term.'],
      ],
    };
  },
  verify: ({ first, index, value }) =>
    findOnly(range(1, 50), (second) => {
      const terms = [first, second];
      while (terms.length < index) terms.push(sum(terms));
      return terms.at(-1) === value;
    }),
};
