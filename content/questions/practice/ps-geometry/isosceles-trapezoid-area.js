import { drawLabel, drawPolygon } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { top: 8, overhang: 3, height: 4, slant: 5 },
    { top: 10, overhang: 5, height: 12, slant: 13 },
    { top: 9, overhang: 6, height: 8, slant: 10 },
    { top: 12, overhang: 8, height: 6, slant: 10 },
    { top: 14, overhang: 8, height: 15, slant: 17 },
  ],
  build({ top, overhang, height, slant }) {
    const bottom = top + 2 * overhang;
    const middle = top + overhang;
    return {
      figure: {
        alt: `A trapezoid with parallel sides ${top} and ${bottom}, and two slanted sides of ${slant} each`,
        shapes: [
          drawPolygon([
            [0, 0],
            [bottom, 0],
            [middle, height],
            [overhang, height],
          ]),
          drawLabel(bottom, [bottom / 2, 0], 's'),
          drawLabel(top, [bottom / 2, height], 'n'),
          drawLabel(slant, [overhang / 2, height / 2], 'nw'),
          drawLabel(slant, [bottom - overhang / 2, height / 2], 'ne'),
        ],
      },
      stem: `The figure shows the cross section of an embankment. Its parallel sides measure ${top} feet and ${bottom} feet, and each sloping side measures ${slant} feet. What is the area of the cross section, in square feet?`,
      answer: middle * height,
      solution: `The base extends (${bottom} − ${top})/2 = ${overhang} feet beyond the top on each side. That is one leg of a right triangle with hypotenuse ${slant}, so the height is ${height}. The area is the average of the parallel sides times the height: ${middle} × ${height} = ${middle * height}.`,
      distractors: [
        [middle * slant, 'uses the sloping side as the height.'],
        [bottom * height, 'uses the longer base in place of the average of the bases.'],
        [2 * middle * height, 'adds the bases without halving.'],
        [bottom * slant, 'multiplies the base by the sloping side.'],
      ],
    };
  },
  verify({ top, overhang, slant }) {
    const rise = Math.sqrt(slant ** 2 - overhang ** 2);
    return top * rise + 2 * ((overhang * rise) / 2);
  },
};
