import { findOnly, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  variants: [
    { total: 100, sizes: [48, 42, 36], exactlyTwo: 22, none: 8 },
    { total: 120, sizes: [60, 52, 45], exactlyTwo: 27, none: 10 },
    { total: 80, sizes: [40, 35, 31], exactlyTwo: 18, none: 6 },
    { total: 150, sizes: [75, 64, 58], exactlyTwo: 35, none: 12 },
    { total: 200, sizes: [96, 90, 72], exactlyTwo: 44, none: 14 },
  ],
  build({ total, sizes, exactlyTwo, none }) {
    const members = total - none;
    const excess = sum(sizes) - members;
    const answer = (excess - exactlyTwo) / 2;
    return {
      stem: `Of ${total} people at a conference, ${sizes[0]} attended the tax workshop, ${sizes[1]} attended the audit workshop, and ${sizes[2]} attended the ethics workshop. If ${exactlyTwo} attended exactly two of these workshops and ${none} attended none, how many attended all three?`,
      answer,
      solution: `The three lists hold ${sum(sizes)} names but only ${members} different people, so ${excess} entries are repeats. Someone at exactly two workshops makes one repeat, and someone at all three makes two. So ${exactlyTwo} + 2t = ${excess}, and t = ${answer}.`,
      distractors: [
        [2 * answer, 'counts one repeat rather than two for a person at all three.'],
        [answer - none / 2, `forgets the ${none} people who attended no workshop.`],
        [excess, 'is the total number of repeated entries.'],
        [answer + exactlyTwo, 'counts everyone who attended at least two.'],
        [members - exactlyTwo - answer, 'counts those who attended exactly one.'],
      ],
    };
  },
  verify: ({ total, sizes, exactlyTwo, none }) =>
    findOnly(
      range(0, total),
      (triple) => total - none - exactlyTwo - triple + 2 * exactlyTwo + 3 * triple === sum(sizes),
    ),
};
