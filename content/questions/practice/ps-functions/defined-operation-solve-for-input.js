import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  variants: [
    { weight: 2, known: 5, answer: 9 },
    { weight: 3, known: 7, answer: 8 },
    { weight: 2, known: 4, answer: 11 },
    { weight: 4, known: 6, answer: 13 },
    { weight: 3, known: 5, answer: 12 },
  ],
  build({ weight, known, answer }) {
    const result = known * answer - weight * answer + known;
    return {
      stem: `The operation ◆ is defined by a ◆ b = ab − ${weight}a + b for all numbers a and b. If n ◆ ${known} = ${result}, what is the value of ${known} ◆ n?`,
      answer: known * answer - weight * known + answer,
      solution: `Substitute in the order given. First, n ◆ ${known} = ${known}n − ${weight}n + ${known} = ${result}, so n = ${answer}. Then exchange the roles: ${known} ◆ ${answer} = ${known * answer} − ${weight * known} + ${answer} = ${known * answer - weight * known + answer}.`,
      distractors: [
        [result, 'assumes that the order of the two numbers does not matter.'],
        [answer, 'stops at the value of n.'],
        [known * answer - weight * known, 'leaves out the final term, b.'],
        [known * answer - weight * known + known, 'adds a instead of b at the end.'],
        [
          known * answer - weight * known - answer,
          'subtracts the final term instead of adding it.',
        ],
      ],
    };
  },
  verify({ weight, known, answer }) {
    const applyOperation = (a, b) => a * b - weight * a + b;
    const n = findOnly(
      range(-50, 50),
      (value) => applyOperation(value, known) === applyOperation(answer, known),
    );
    return applyOperation(known, n);
  },
};
