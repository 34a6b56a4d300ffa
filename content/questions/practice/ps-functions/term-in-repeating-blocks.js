import { range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  variants: [
    { position: 150, copies: 2 },
    { position: 200, copies: 3 },
    { position: 300, copies: 2 },
    { position: 120, copies: 3 },
    { position: 250, copies: 4 },
  ],
  build({ position, copies }) {
    const countThrough = (n) => (copies * n * (n + 1)) / 2;
    const answer = range(1, 40).find((n) => countThrough(n) >= position);
    return {
      stem: `A sequence lists the positive integers in increasing order, with each integer n appearing exactly ${copies}n times in a row. It therefore begins with ${copies} ones, followed by ${2 * copies} twos. What is the ${position}th term of the sequence?`,
      answer,
      solution: `The blocks through n fill ${copies}(1 + 2 + … + n) positions. Through ${answer - 1} that is ${countThrough(answer - 1)} terms, and through ${answer} it is ${countThrough(answer)}. Position ${position} falls between those totals, so it lies in the block of ${answer}s.`,
      distractors: [
        [answer - 1, `is the last block completed before position ${position}.`],
        [
          range(1, 40).find((n) => countThrough(n) / copies >= position),
          'has each integer n appear only n times.',
        ],
        [Math.ceil(position / copies), `has each integer appear just ${copies} times.`],
        [copies * answer, 'is the length of the block, not the number that fills it.'],
        [position - countThrough(answer - 1), "is the term's position within its block."],
      ],
    };
  },
  verify: ({ position, copies }) =>
    range(1, 30).flatMap((n) => Array(copies * n).fill(n))[position - 1],
};
