import { formatCount, formatTerms, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { questions: 40, gain: 4, loss: 1, target: 102 },
    { questions: 30, gain: 5, loss: 2, target: 90 },
    { questions: 50, gain: 3, loss: 1, target: 96 },
    { questions: 25, gain: 6, loss: 2, target: 84 },
    { questions: 60, gain: 3, loss: 2, target: 111 },
  ],
  build({ questions, gain, loss, target }) {
    const swing = gain + loss;
    const threshold = target + loss * questions;
    const answer = Math.ceil(threshold / swing);
    return {
      stem: `On a licensing test of ${questions} questions, each right answer earns ${gain} points and each wrong answer loses ${formatCount(loss, 'point')}. A candidate who answers every question needs at least ${target} points to pass. What is the least number of right answers with which the candidate can pass?`,
      answer,
      solution: `With r right answers, the score is ${gain}r − ${formatTerms([loss, '(' + questions + ' − r)'])} = ${swing}r − ${loss * questions}. Passing needs ${swing}r ≥ ${threshold}. Since ${swing} × ${answer - 1} = ${swing * (answer - 1)} falls short, the least whole number is ${answer}.`,
      distractors: [
        [
          answer - 1,
          `rounds down, which gives only ${swing * (answer - 1) - loss * questions} points.`,
        ],
        [Math.ceil(target / gain), 'ignores the points lost for wrong answers.'],
        [questions - answer, 'is the greatest number of wrong answers allowed.'],
        [
          Math.ceil(target / swing),
          `divides by ${swing} without allowing for the starting deficit of ${loss * questions}.`,
        ],
      ],
    };
  },
  verify: ({ questions, gain, loss, target }) =>
    range(0, questions).find((right) => gain * right - loss * (questions - right) >= target),
};
