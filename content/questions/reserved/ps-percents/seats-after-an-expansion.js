import { findOnly, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.4,
  variants: [
    { added: 60, percent: 20 },
    { added: 80, percent: 10 },
    { added: 120, percent: 30 },
  ],
  build({ added, percent }) {
    const original = (added * 100) / percent;
    return {
      stem: `A theater added ${added} seats during a renovation, which increased its number of seats by ${percent} percent. How many seats did the theater have after the renovation?`,
      answer: original + added,
      solution: `The ${added} new seats are ${percent}% of the original number, so 1% is ${added / percent} seats and the original number was ${original}. Adding the new seats gives ${original + added}.`,
      distractors: [
        [original, 'is the number of seats before the renovation.'],
        [original - added, 'subtracts the new seats from the original number.'],
        [(added * (100 + percent)) / 100, 'applies the percent increase to the new seats alone.'],
        [added + percent, 'adds the percent as though it were a number of seats.'],
      ],
    };
  },
  verify: ({ added, percent }) =>
    findOnly(range(added + 1, 2000), (seats) =>
      isClose(seats / (seats - added), 1 + percent / 100),
    ),
};
