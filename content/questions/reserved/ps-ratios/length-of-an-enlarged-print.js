import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.4,
  variants: [
    { width: 4, length: 6, enlarged: 18 },
    { width: 6, length: 9, enlarged: 24 },
    { width: 8, length: 10, enlarged: 20 },
  ],
  build({ width, length, enlarged }) {
    const scale = enlarged / width;
    return {
      stem: `A drawing that is ${width} inches wide and ${length} inches long is enlarged to make a poster with the same ratio of width to length. If the poster is ${enlarged} inches wide, how many inches long is it?`,
      answer: length * scale,
      solution: `An enlargement multiplies both dimensions by the same number. The width is multiplied by ${enlarged} ÷ ${width} = ${scale}, so the length becomes ${length} × ${scale} = ${length * scale} inches.`,
      distractors: [
        [length + enlarged - width, 'adds the same number of inches to both dimensions.'],
        [(enlarged * width) / length, 'inverts the ratio of length to width.'],
        [length * scale - length, 'is the increase in length, not the new length.'],
        [scale, 'is the scale factor.'],
        [enlarged - width, 'is the increase in width.'],
      ],
    };
  },
  verify: ({ width, length, enlarged }) =>
    findOnly(range(1, 100), (inches) => inches * width === enlarged * length),
};
