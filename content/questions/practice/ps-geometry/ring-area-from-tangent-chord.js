import {
  drawCircle,
  drawDot,
  drawLabel,
  drawSegment,
  drawShadedRegion,
  findRoot,
  formatPi,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.7,
  variants: [{ chord: 12 }, { chord: 20 }, { chord: 16 }, { chord: 28 }, { chord: 24 }],
  build({ chord }) {
    const half = chord / 2;
    const inner = 0.75 * half;
    return {
      figure: {
        alt: 'Two circles with the same center. Chord PQ of the larger circle touches the smaller circle, and the ring between the circles is shaded.',
        shapes: [
          drawShadedRegion(drawCircle([0, 0], 1.25 * half), drawCircle([0, 0], inner)),
          drawSegment([-half, inner], [half, inner]),
          drawDot([0, 0]),
          drawLabel('P', [-half, inner], 'nw'),
          drawLabel('Q', [half, inner], 'ne'),
        ],
      },
      stem: `The two circles shown have the same center. Chord PQ of the larger circle is tangent to the smaller circle and has length ${chord}. What is the area of the shaded region between the circles?`,
      answer: half ** 2 * Math.PI,
      format: formatPi,
      solution: `The ring's area is π(R² − r²), so neither radius is needed separately. The radius r to the point of tangency is perpendicular to the chord and bisects it, making a right triangle with hypotenuse R. So R² − r² = ${half}², and the area is ${half ** 2}π.`,
      distractors: [
        [chord ** 2 * Math.PI, 'uses the whole chord as a leg of the right triangle.'],
        [chord * Math.PI, 'doubles the half chord instead of squaring it.'],
        [(half ** 2 * Math.PI) / 2, "carries the 1/2 from a triangle's area into the ring's area."],
        [
          2 * half ** 2 * Math.PI,
          'halves the square of the chord instead of squaring half the chord.',
        ],
        [half * Math.PI, 'forgets to square the half chord.'],
      ],
    };
  },
  verify({ chord }) {
    const inner = 7;
    const outer = findRoot(
      (radius) => 2 * radius * Math.sin(Math.acos(inner / radius)) - chord,
      inner,
      100,
    );
    return Math.PI * outer ** 2 - Math.PI * inner ** 2;
  },
};
