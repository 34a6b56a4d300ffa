export default {
  difficulty: 2.3,
  variants: [
    { length: 8, width: 4 },
    { length: 18, width: 12 },
    { length: 18, width: 6 },
  ],
  build({ length, width }) {
    const base = (length ** 2 + width ** 2) / (2 * length);
    return {
      stem: `A rectangular sheet of paper, ${length} inches by ${width} inches, is folded flat along one of its diagonals. What is the area, in square inches, of the triangular region in which the paper is two layers thick?`,
      answer: (base * width) / 2,
      solution: `By symmetry the overlap is isosceles, with two equal sides x along the long edges of the sheet. Each single-layer flap is a right triangle with legs ${width} and ${length} − x and hypotenuse x. So x² = ${width ** 2} + (${length} − x)², and x = ${base}. On that base the overlap has height ${width}, so its area is ${(base * width) / 2}.`,
      distractors: [
        [
          (length * width) / 2,
          'assumes that the two halves coincide, as they do only for a square.',
        ],
        [(length * width) / 4, 'has the long edges cross at their midpoints.'],
        [((length - base) * width) / 2, 'is the area of one single-layer flap.'],
        [(length - base) * width, 'is the area of both single-layer flaps.'],
        [base * width, 'omits the 1/2 in the area of a triangle.'],
        [length * width - (base * width) / 2, 'is the area of the whole folded shape.'],
      ],
    };
  },
  verify({ length, width }) {
    const diagonal = Math.hypot(length, width);
    const altitude = (diagonal / 2) * Math.tan(Math.atan2(width, length));
    return (diagonal * altitude) / 2;
  },
};
