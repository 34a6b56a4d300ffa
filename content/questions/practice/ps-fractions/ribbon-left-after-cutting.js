import { formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  variants: [
    { length: 10, piece: 3 / 4 },
    { length: 8, piece: 3 / 5 },
    { length: 9, piece: 5 / 6 },
    { length: 12, piece: 7 / 8 },
    { length: 7, piece: 5 / 8 },
  ],
  build({ length, piece }) {
    const count = Math.floor(length / piece);
    const pieceShare = length / piece - count;
    const answer = pieceShare * piece;
    return {
      stem: `A florist cuts a ribbon that is ${length} yards long into as many pieces as possible, each exactly ${formatFraction(piece)} yard long. What is the length, in yards, of the ribbon that is left over?`,
      answer,
      format: formatFraction,
      solution: `Dividing, ${length} ÷ ${formatFraction(piece)} = ${formatFraction(length / piece)}, which is ${count} whole pieces and ${formatFraction(pieceShare)} of another. That leftover fraction is measured in pieces, not yards. In yards it is ${formatFraction(pieceShare)} × ${formatFraction(piece)} = ${formatFraction(answer)}.`,
      distractors: [
        [pieceShare, 'is the leftover as a fraction of one piece, not of a yard.'],
        [piece - answer, 'is the extra length needed to make one more piece.'],
        [1 - pieceShare, 'is the fraction of one more piece that is missing.'],
        [pieceShare / piece, 'converts pieces to yards by dividing instead of multiplying.'],
        [1 - piece, 'is what remains when one piece is cut from a single yard.'],
      ],
    };
  },
  verify({ length, piece }) {
    let left = length;
    while (left >= piece) left -= piece;
    return left;
  },
};
