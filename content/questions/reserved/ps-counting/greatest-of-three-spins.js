import { formatFraction, listSequences, mean, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  variants: [
    { sectors: 5, top: 4 },
    { sectors: 6, top: 4 },
    { sectors: 5, top: 3 },
  ],
  build({ sectors, top }) {
    const total = sectors ** 3;
    return {
      stem: `A spinner is equally likely to stop on each of the integers from 1 to ${sectors}. A player spins it 3 times, and her score is the greatest number obtained. What is the probability that her score is ${top}?`,
      answer: (top ** 3 - (top - 1) ** 3) / total,
      format: formatFraction,
      solution: `Of the ${total} outcomes, ${top}³ = ${top ** 3} have no spin above ${top}. Among those, ${top - 1}³ = ${(top - 1) ** 3} never reach ${top}. The other ${top ** 3 - (top - 1) ** 3} have a greatest number of exactly ${top}.`,
      distractors: [
        [top ** 3 / total, `is the probability that the score is at most ${top}.`],
        [(3 * (top - 1) ** 2) / total, `allows ${top} to appear only once.`],
        [(3 * top ** 2) / total, `counts an outcome again each time ${top} repeats in it.`],
        [top ** 2 / total, `requires the first spin to be ${top}.`],
        [1 / sectors, 'treats all scores as equally likely.'],
        [1 / total, `requires all three spins to be ${top}.`],
      ],
    };
  },
  verify: ({ sectors, top }) =>
    mean(listSequences(range(1, sectors), 3).map((spins) => Number(Math.max(...spins) === top))),
};
