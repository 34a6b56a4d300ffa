import { findOnly, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.8,
  variants: [
    { first: 12, second: 21, gap: 3 },
    { first: 10, second: 18, gap: 4 },
    { first: 20, second: 28, gap: 2 },
    { first: 15, second: 40, gap: 5 },
    { first: 12, second: 30, gap: 3 },
  ],
  build({ first, second, gap }) {
    const shared = (second - first) / gap;
    const other = first / shared;
    const answer = shared + other;
    return {
      stem: `x² − kx + ${first} = 0\n\nx² − (k + ${gap})x + ${second} = 0\n\nIn these equations k is a constant. If the two equations have a solution in common, what is k?`,
      answer,
      solution: `The common solution also satisfies the difference of the equations, in which both x² and kx cancel: ${gap}x − ${second - first} = 0, so x = ${shared}. Substituting in the first equation gives ${shared ** 2} − ${shared}k + ${first} = 0, so k = ${answer}.`,
      distractors: [
        [shared, 'is the common solution, not k.'],
        [-answer, `takes the common solution to be −${shared}.`],
        [answer + gap, `is k + ${gap}.`],
        [other, 'is the other solution of the first equation.'],
        [answer - gap, `subtracts ${gap} from a value that is already k.`],
        [shared - other, `substitutes with the wrong sign on ${first}.`],
      ],
    };
  },
  verify: ({ first, second, gap }) =>
    findOnly(
      listCases({ k: range(-20, 20), x: range(-20, 20) }),
      ({ k, x }) => x * x - k * x + first === 0 && x * x - (k + gap) * x + second === 0,
    ).k,
};
