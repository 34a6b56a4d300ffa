import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.3,
  variants: [
    { fee: 90, included: 10, rate: 3, flat: 6 },
    { fee: 120, included: 8, rate: 6, flat: 10 },
    { fee: 140, included: 12, rate: 5, flat: 7 },
    { fee: 200, included: 20, rate: 4, flat: 8 },
    { fee: 180, included: 15, rate: 6, flat: 9 },
  ],
  build({ fee, included, rate, flat }) {
    const answer = (fee - rate * included) / (flat - rate);
    return {
      stem: `A shared workshop offers two monthly plans. One costs $${fee} for the first ${included} hours of use plus $${rate} for each additional hour. The other costs $${flat} for each hour of use. For how many hours of use in a month do the two plans cost the same?`,
      answer,
      solution: `For h hours, the first plan charges its hourly rate on only h − ${included} of them. Set ${fee} + ${rate}(h − ${included}) = ${flat}h. Then ${fee - rate * included} = ${flat - rate}h, so h = ${answer}.`,
      distractors: [
        [fee / (flat - rate), `charges $${rate} for the included hours too.`],
        [answer - included, 'counts only the additional hours.'],
        [fee / flat, 'ignores the charge for additional hours.'],
        [
          (fee + rate * included) / (flat - rate),
          `writes h + ${included} for the additional hours.`,
        ],
        [answer + included, 'adds the included hours to a total that already contains them.'],
      ],
    };
  },
  verify: ({ fee, included, rate, flat }) =>
    findOnly(range(1, 200), (hours) => fee + rate * Math.max(0, hours - included) === flat * hours),
};
