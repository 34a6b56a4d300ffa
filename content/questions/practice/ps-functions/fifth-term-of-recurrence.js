import { sum } from '@ascentile/content/authoring';

export default {
  difficulty: -1.2,
  variants: [
    { first: 4, factor: 2, shift: 3 },
    { first: 2, factor: 3, shift: 1 },
    { first: 5, factor: 2, shift: 2 },
    { first: 3, factor: 3, shift: 4 },
    { first: 7, factor: 2, shift: 5 },
  ],
  build({ first, factor, shift }) {
    const terms = [first];
    while (terms.length < 6) terms.push(factor * terms.at(-1) - shift);
    return {
      stem: `The first term of a sequence is ${first}. Each term after the first is ${shift} less than ${factor} times the preceding term. What is the fifth term of the sequence?`,
      answer: terms[4],
      solution: `With so few terms, it is quickest to apply the rule four times: multiply by ${factor}, then subtract ${shift}. The terms are ${terms.slice(0, 5).join(', ')}, so the fifth is ${terms[4]}.`,
      distractors: [
        [terms[5], 'applies the rule five times, which gives the sixth term.'],
        [first * factor ** 4 - shift, `subtracts ${shift} only once, at the end.`],
        [
          first * factor ** 4 - 4 * shift,
          'does all the multiplying first and all the subtracting afterward.',
        ],
        [sum(terms.slice(0, 5)), 'is the sum of the first five terms.'],
        [first * factor ** 4, `never subtracts ${shift}.`],
      ],
    };
  },
  verify({ first, factor, shift }) {
    const fixedPoint = shift / (factor - 1);
    return fixedPoint + (first - fixedPoint) * factor ** 4;
  },
};
