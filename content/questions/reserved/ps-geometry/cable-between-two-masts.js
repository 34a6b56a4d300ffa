import { drawLabel, drawPolygon } from '@ascentile/content/authoring';

export default {
  difficulty: -0.3,
  variants: [
    { short: 9, tall: 14, gap: 12 },
    { short: 12, tall: 20, gap: 15 },
    { short: 11, tall: 18, gap: 24 },
  ],
  build({ short, tall, gap }) {
    const rise = tall - short;
    const cable = Math.sqrt(rise ** 2 + gap ** 2);
    return {
      figure: {
        alt: `Two vertical masts of heights ${short} and ${tall}, standing ${gap} apart, with their tops joined`,
        shapes: [
          drawPolygon([
            [0, 0],
            [gap, 0],
            [gap, tall],
            [0, short],
          ]),
          drawLabel(short, [0, short / 2], 'w'),
          drawLabel(tall, [gap, tall / 2], 'e'),
          drawLabel(gap, [gap / 2, 0], 's'),
        ],
      },
      stem: `Two vertical masts, ${short} meters and ${tall} meters tall, stand ${gap} meters apart on level ground, as shown. What is the length, in meters, of a straight cable that joins their tops?`,
      answer: cable,
      solution: `Draw a horizontal line from the top of the shorter mast. It forms a right triangle with legs ${gap} and ${tall} − ${short} = ${rise}. The cable is the hypotenuse: √${cable ** 2} = ${cable}.`,
      distractors: [
        [gap + rise, 'adds the legs instead of their squares.'],
        [gap, 'is only the horizontal distance.'],
        [rise, 'is only the difference in height.'],
        [short + tall, 'adds the heights of the masts.'],
        [(gap * rise) / 2, 'is the area of the right triangle.'],
      ],
    };
  },
  verify: ({ short, tall, gap }) => gap / Math.cos(Math.atan2(tall - short, gap)),
};
