import { sum } from '@ascentile/content/authoring';

export default {
  difficulty: -1.3,
  variants: [
    { odd: 7, even: 10 },
    { odd: 5, even: 16 },
    { odd: 9, even: 12 },
  ],
  build({ odd, even }) {
    const oddValue = 3 * odd - 1;
    return {
      stem: `For each positive integer n, f(n) = 3n − 1 if n is odd, and f(n) = n/2 if n is even. What is the value of f(${odd}) + f(${even})?`,
      answer: oddValue + even / 2,
      solution: `Choose the rule separately for each input. Since ${odd} is odd, f(${odd}) = ${3 * odd} − 1 = ${oddValue}. Since ${even} is even, f(${even}) = ${even / 2}. The sum is ${oddValue + even / 2}.`,
      distractors: [
        [3 * (odd + even) - 1, 'adds the inputs first and then applies the function.'],
        [oddValue + 3 * even - 1, 'uses the rule for odd numbers on both inputs.'],
        [odd / 2 + 3 * even - 1, 'applies each rule to the wrong input.'],
        [oddValue + even, 'forgets to halve the even input.'],
      ],
    };
  },
  verify: ({ odd, even }) => sum([odd, even].map((n) => (n % 2 ? n + n + n - 1 : n / 2))),
};
