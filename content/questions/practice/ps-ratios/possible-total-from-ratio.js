import { findOnly, isWhole, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -1.1,
  variants: [
    { parts: [2, 4, 5], choices: [132, 100, 108, 120, 126] },
    { parts: [3, 4, 6], choices: [91, 96, 108, 120, 144] },
    { parts: [2, 5, 7], choices: [126, 75, 90, 100, 120] },
    { parts: [3, 5, 9], choices: [119, 90, 108, 135, 150] },
    { parts: [4, 5, 10], choices: [114, 100, 120, 140, 200] },
  ],
  build({ parts, choices: [answer, ...others] }) {
    const size = sum(parts);
    return {
      stem: `Every tulip in a flower bed is white, yellow, or red, and the numbers of tulips of these colors are in the ratio ${parts.join(' : ')}. Which of the following could be the total number of tulips in the bed?`,
      answer,
      solution: `The ratio is in lowest terms and tulips come in whole numbers, so the bed consists of complete groups of ${parts.join(' + ')} = ${size}. The total must be a multiple of ${size}, and ${answer} = ${size} × ${answer / size}.`,
      distractors: others.map((total) => [
        total,
        `is divisible by the term ${parts.findLast((part) => total % part === 0)} but leaves a remainder of ${total % size} when divided by ${size}.`,
      ]),
    };
  },
  verify: ({ parts, choices }) =>
    findOnly(choices, (total) => parts.every((part) => isWhole((total * part) / sum(parts)))),
};
