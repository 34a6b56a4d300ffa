import { countWhere, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  variants: [
    { low: 140, high: 420, step: 7 },
    { low: 180, high: 600, step: 12 },
    { low: 200, high: 520, step: 8 },
    { low: 135, high: 495, step: 9 },
    { low: 150, high: 750, step: 15 },
  ],
  build({ low, high, step }) {
    const answer = (high - low) / step + 1;
    return {
      stem: `The raffle tickets sold at a fair were numbered consecutively from ${low} through ${high}. Every ticket whose number was a multiple of ${step} won a prize. How many of the tickets won a prize?`,
      answer,
      solution: `The first and last tickets both win, since ${low} = ${step} × ${low / step} and ${high} = ${step} × ${high / step}. So count the integers from ${low / step} through ${high / step}: ${high / step} − ${low / step} + 1 = ${answer}.`,
      distractors: [
        [answer - 1, 'counts the gaps between winning tickets, which leaves out one end.'],
        [answer - 2, 'leaves out both the first and the last ticket.'],
        [high / step, 'counts the multiples starting from ticket 1.'],
        [low / step, `counts the multiples up to ${low} instead of from ${low} on.`],
        [high - low + 1, 'counts all the tickets.'],
      ],
    };
  },
  verify: ({ low, high, step }) => countWhere(range(low, high), (ticket) => ticket % step === 0),
};
