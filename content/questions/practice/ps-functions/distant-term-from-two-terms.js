import { range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.2,
  variants: [
    { firstIndex: 4, firstValue: 17, secondIndex: 9, step: 4, target: 25 },
    { firstIndex: 5, firstValue: 23, secondIndex: 11, step: 3, target: 30 },
    { firstIndex: 6, firstValue: 40, secondIndex: 10, step: 7, target: 20 },
    { firstIndex: 7, firstValue: 31, secondIndex: 12, step: 5, target: 40 },
    { firstIndex: 4, firstValue: 26, secondIndex: 10, step: 6, target: 28 },
  ],
  build({ firstIndex, firstValue, secondIndex, step, target }) {
    const secondValue = firstValue + (secondIndex - firstIndex) * step;
    const answer = firstValue + (target - firstIndex) * step;
    return {
      stem: `In a certain sequence, each term after the first is a fixed amount greater than the term before it. If the ${firstIndex}th term is ${firstValue} and the ${secondIndex}th term is ${secondValue}, what is the ${target}th term?`,
      answer,
      solution: `The two known terms are ${secondIndex - firstIndex} steps apart and differ by ${secondValue - firstValue}, so each step adds ${step}. There is no need to find the first term: go ${target - secondIndex} more steps from ${secondValue} to reach ${secondValue} + ${target - secondIndex} × ${step} = ${answer}.`,
      distractors: [
        [
          answer + step,
          `counts the terms from the ${secondIndex}th to the ${target}th instead of the steps between them.`,
        ],
        [firstValue + (target - 1) * step, `treats ${firstValue} as the first term.`],
        [
          secondValue + (target - firstIndex) * step,
          `counts steps from the ${firstIndex}th term but adds them to the ${secondIndex}th.`,
        ],
        [firstValue + target * step, `adds ${target} full steps to the ${firstIndex}th term.`],
        [secondValue + target * step, `adds ${target} full steps to the ${secondIndex}th term.`],
      ],
    };
  },
  verify: ({ firstIndex, firstValue, step, target }) =>
    range(firstIndex + 1, target).reduce((term) => term + step, firstValue),
};
