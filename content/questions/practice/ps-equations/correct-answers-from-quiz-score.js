import { findOnly, formatCount, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  variants: [
    { total: 50, blank: 5, gain: 4, loss: 1, score: 120 },
    { total: 40, blank: 5, gain: 3, loss: 2, score: 45 },
    { total: 60, blank: 8, gain: 3, loss: 1, score: 108 },
    { total: 45, blank: 7, gain: 5, loss: 2, score: 120 },
    { total: 36, blank: 6, gain: 4, loss: 2, score: 72 },
  ],
  build({ total, blank, gain, loss, score }) {
    const answered = total - blank;
    const deficit = answered * gain - score;
    const wrong = deficit / (gain + loss);
    const answer = answered - wrong;
    return {
      stem: `On a licensing test with ${total} questions, a candidate gains ${gain} points for each correct answer, loses ${formatCount(loss, 'point')} for each incorrect answer, and receives no points for a question left blank. Devika left ${blank} questions blank and scored ${score} points. How many questions did she answer correctly?`,
      answer,
      solution: `Had all ${answered} of her answers been correct, she would have scored ${answered * gain}. Each incorrect answer lowers that by ${gain} + ${loss} = ${gain + loss} points. She is ${deficit} points short, so ${wrong} answers were incorrect and ${answer} were correct.`,
      distractors: [
        [score / gain, 'ignores the penalty for incorrect answers.'],
        [
          (score + loss * total) / (gain + loss),
          'penalizes the blank questions as if they were incorrect.',
        ],
        [wrong, 'is the number of incorrect answers.'],
        [total - wrong, 'counts the blank questions as correct.'],
        [answered, 'is the number of questions that she answered.'],
        [answer - blank, 'subtracts the blank questions twice.'],
      ],
    };
  },
  verify: ({ total, blank, gain, loss, score }) =>
    findOnly(
      range(0, total),
      (correct) => gain * correct - loss * (total - blank - correct) === score,
    ),
};
