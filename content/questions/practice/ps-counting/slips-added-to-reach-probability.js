import { findOnly, formatFraction, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.1,
  variants: [
    { winning: 4, losing: 20, top: 1, bottom: 3 },
    { winning: 6, losing: 12, top: 2, bottom: 3 },
    { winning: 5, losing: 15, top: 2, bottom: 5 },
    { winning: 10, losing: 14, top: 3, bottom: 4 },
    { winning: 9, losing: 21, top: 2, bottom: 5 },
  ],
  build({ winning, losing, top, bottom }) {
    const total = winning + losing;
    const newWinning = (losing * top) / (bottom - top);
    return {
      stem: `A box holds ${winning} prize slips and ${losing} blank slips. How many prize slips must be added so that the probability of drawing a prize slip at random from the box will be ${top}/${bottom}?`,
      answer: newWinning - winning,
      solution: `The ${losing} blank slips do not change, and they must become ${formatFraction(1 - top / bottom)} of the box. So the box must hold ${newWinning + losing} slips. It holds ${total} now, so ${newWinning - winning} prize slips must be added.`,
      distractors: [
        [(total * top) / bottom - winning, 'forgets that the added slips also raise the total.'],
        [newWinning, 'is the final number of prize slips, not the number added.'],
        [newWinning + losing, 'is the final number of slips of both kinds.'],
        [(total * top) / bottom, `takes ${top}/${bottom} of the original total.`],
      ],
    };
  },
  verify: ({ winning, losing, top, bottom }) =>
    findOnly(
      range(0, 200),
      (added) => (winning + added) * bottom === (winning + losing + added) * top,
    ),
};
