import {
  drawLabel,
  drawPolygon,
  drawSegment,
  formatNumber,
  formatTerms,
  range,
  sum,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  variants: [
    { left: -2, right: 8, height: 6 },
    { left: -4, right: 5, height: 6 },
    { left: -1, right: 7, height: 6 },
    { left: -3, right: 9, height: 8 },
    { left: -4, right: 6, height: 8 },
  ],
  build({ left, right, height }) {
    const apexX = left + height;
    const slope = height / (right - apexX);
    const firstLine = `y = x + ${-left}`;
    const secondLine = `y = ${formatTerms([-slope, 'x'], [slope * right])}`;
    const base = right - left;
    return {
      figure: {
        alt: 'Lines k and m meet above the x-axis, to the right of the y-axis. The triangle that they form with the x-axis is shaded.',
        shapes: [
          drawPolygon(
            [
              [left, 0],
              [right, 0],
              [apexX, height],
            ],
            { shaded: true },
          ),
          drawSegment([left - 2, 0], [right + 2, 0]),
          drawSegment([0, -1], [0, height + 2]),
          drawLabel('x', [right + 2, 0], 'e'),
          drawLabel('y', [0, height + 2], 'n'),
          drawSegment([left - 1, -1], [apexX + 1, height + 1]),
          drawSegment([apexX - 1 / slope, height + 1], [right + 1 / slope, -1]),
          drawLabel('k', [apexX + 1, height + 1], 'ne'),
          drawLabel('m', [right + 1 / slope, -1], 's'),
        ],
      },
      stem: `In the xy-plane shown, line k has equation ${firstLine} and line m has equation ${secondLine}. What is the area of the shaded region bounded by the two lines and the x-axis?`,
      answer: (base * height) / 2,
      solution: `Set y = 0 in each equation: the lines meet the x-axis at ${formatNumber(left)} and ${right}, so the base is ${base}. Set the right sides equal: the lines cross at (${apexX}, ${height}), so the height is ${height}. The area is ${base} × ${height}/2 = ${(base * height) / 2}.`,
      distractors: [
        [base * height, 'forgets to halve the product of base and height.'],
        [
          ((right + left) * height) / 2,
          `finds the base as ${right} − ${-left}, losing the sign of the left intercept.`,
        ],
        [(base * apexX) / 2, 'uses the x-coordinate of the crossing point as the height.'],
        [(right * height) / 2, 'measures the base from the origin.'],
        [(base * slope * right) / 2, 'uses the y-intercept of m as the height.'],
      ],
    };
  },
  verify({ left, right, height }) {
    const slope = height / (right - left - height);
    return sum(
      range(left + 0.25, right, 0.5).map((x) => 0.5 * Math.min(x - left, slope * (right - x))),
    );
  },
};
