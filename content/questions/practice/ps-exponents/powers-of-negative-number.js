export default {
  difficulty: -1.4,
  variants: [
    { size: 2, weight: 3, constant: 5 },
    { size: 3, weight: 2, constant: 4 },
    { size: 2, weight: 5, constant: 7 },
    { size: 4, weight: 2, constant: 6 },
    { size: 3, weight: 4, constant: 8 },
  ],
  build({ size, weight, constant }) {
    const square = weight * size ** 2;
    const cube = size ** 3;
    const answer = square + cube + constant;
    return {
      stem: `What is the value of the expression ${weight}t² − t³ + ${constant}t⁰ when t = −${size}?`,
      answer,
      solution: `An even power of a negative number is positive, an odd power is negative, and any nonzero number to the power 0 is 1. So the expression is ${weight}(${size ** 2}) − (−${cube}) + ${constant}(1) = ${square} + ${cube} + ${constant} = ${answer}.`,
      distractors: [
        [square - cube + constant, 'takes t³ to be positive.'],
        [answer - constant, 'takes t⁰ to be 0.'],
        [cube - square + constant, 'takes t² to be negative.'],
        [answer - 2 * constant, 'takes t⁰ to be −1 because t is negative.'],
        [answer - constant + 1, `applies the exponent 0 to the ${constant} as well as to t.`],
      ],
    };
  },
  verify({ size, weight, constant }) {
    const t = -size;
    return weight * t * t - t * t * t + constant * t ** 0;
  },
};
