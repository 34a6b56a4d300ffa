import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: -1.8,
  variants: [
    { blue: 2, yellow: 3, white: 7, total: 60 },
    { blue: 3, yellow: 4, white: 8, total: 120 },
    { blue: 2, yellow: 5, white: 8, total: 90 },
  ],
  build({ blue, yellow, white, total }) {
    const parts = blue + yellow + white;
    const unit = total / parts;
    return {
      stem: `A shade of green is made by mixing blue, yellow, and white paint in the ratio ${blue} : ${yellow} : ${white} by volume. How many liters of blue paint are needed to make ${total} liters of this shade?`,
      answer: blue * unit,
      solution: `The mixture has ${blue} + ${yellow} + ${white} = ${parts} equal parts, so each part is ${total} ÷ ${parts} = ${unit} liters. Blue takes ${blue} parts, or ${blue * unit} liters.`,
      distractors: [
        [yellow * unit, 'is the amount of yellow paint.'],
        [total / 3, 'splits the batch equally among the three colors.'],
        [white * unit, 'is the amount of white paint.'],
        [total - blue * unit, 'is the amount of paint that is not blue.'],
        [(blue + yellow) * unit, 'counts the yellow paint along with the blue.'],
      ],
    };
  },
  verify: ({ blue, yellow, white, total }) =>
    findRoot(
      (liters) => liters + (liters * yellow) / blue + (liters * white) / blue - total,
      0,
      total,
    ),
};
