import { findRoot, formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: 0.1,
  variants: [
    { owner: 1 / 3, crew: 5, multiple: 3 },
    { owner: 2 / 5, crew: 7, multiple: 2 },
    { owner: 1 / 4, crew: 6, multiple: 4 },
    { owner: 3 / 8, crew: 8, multiple: 2 },
    { owner: 1 / 6, crew: 7, multiple: 3 },
  ],
  build({ owner, crew, multiple }) {
    const rest = 1 - owner;
    const shareCount = crew + multiple;
    const answer = (rest * multiple) / shareCount;
    return {
      stem: `The owner of a fishing boat takes ${formatFraction(owner)} of the proceeds of each trip. The rest is divided among the captain and ${crew} deckhands so that the deckhands receive equal amounts and the captain receives ${multiple} times as much as each deckhand. What fraction of the proceeds does the captain receive?`,
      answer,
      format: formatFraction,
      solution: `Give each deckhand one share and the captain ${multiple}, for ${shareCount} shares in all. These shares divide the ${formatFraction(rest)} that the owner leaves, so the captain receives ${multiple}/${shareCount} × ${formatFraction(rest)} = ${formatFraction(answer)}.`,
      distractors: [
        [multiple / shareCount, 'ignores the owner’s portion.'],
        [
          (rest * multiple) / (crew + 1),
          `divides by the ${crew + 1} people instead of the ${shareCount} shares.`,
        ],
        [rest / shareCount, 'is one deckhand’s portion.'],
        [(rest * multiple) / crew, 'leaves the captain’s shares out of the total.'],
        [
          (rest * multiple) / (multiple + 1),
          `gives the captain ${multiple} times as much as all the deckhands together.`,
        ],
      ],
    };
  },
  verify: ({ owner, crew, multiple }) =>
    findRoot((captain) => owner + captain + (crew * captain) / multiple - 1, 0, 1),
};
