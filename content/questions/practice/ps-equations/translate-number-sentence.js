import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.3,
  variants: [
    { less: 8, first: 5, second: 3, more: 4 },
    { less: 6, first: 4, second: 2, more: 9 },
    { less: 9, first: 7, second: 4, more: 6 },
    { less: 10, first: 6, second: 4, more: 3 },
    { less: 12, first: 8, second: 5, more: 9 },
  ],
  build({ less, first, second, more }) {
    const gap = first - second;
    const answer = (second * more + less) / gap;
    return {
      stem: `If ${less} less than ${first} times a certain number is equal to ${second} times the sum of that number and ${more}, what is the number?`,
      answer,
      solution: `Translate phrase by phrase, remembering that "${less} less than" subtracts ${less} afterward: ${first}x − ${less} = ${second}(x + ${more}). Expanding and collecting terms gives ${gap}x = ${second * more + less}, so x = ${answer}.`,
      distractors: [
        [(more + less) / gap, `multiplies only the number by ${second}, not the whole sum.`],
        [(second * more - less) / gap, `moves the ${less} across without changing its sign.`],
        [second * more + less, `forgets to divide by ${gap}.`],
        [(second * more + first * less) / gap, `subtracts ${less} before multiplying by ${first}.`],
        [answer + more, `is the sum of the number and ${more}.`],
        [first * answer - less, 'is the value of each side of the equation.'],
      ],
    };
  },
  verify: ({ less, first, second, more }) =>
    findOnly(range(-100, 100), (x) => first * x - less === second * (x + more)),
};
