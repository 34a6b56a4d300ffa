import { drawLabel, drawRightAngle, drawSegment } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  variants: [
    { ladder: 25, foot: 15, top: 20, newFoot: 24, newTop: 7 },
    { ladder: 25, foot: 7, top: 24, newFoot: 20, newTop: 15 },
    { ladder: 50, foot: 14, top: 48, newFoot: 30, newTop: 40 },
    { ladder: 65, foot: 25, top: 60, newFoot: 39, newTop: 52 },
    { ladder: 65, foot: 16, top: 63, newFoot: 25, newTop: 60 },
  ],
  build({ ladder, foot, top, newFoot, newTop }) {
    const drop = top - newTop;
    return {
      figure: {
        alt: `A beam of length ${ladder} leans against a vertical wall with its foot ${foot} from the wall.`,
        shapes: [
          drawSegment([0, 0], [0, ladder * 1.05]),
          drawSegment([0, 0], [ladder * 0.8, 0]),
          drawSegment([0, top], [foot, 0]),
          drawRightAngle([0, 0], [foot, 0], [0, top]),
          drawLabel(ladder, [foot / 2, top / 2], 'ne'),
          drawLabel(foot, [foot / 2, 0], 's'),
        ],
      },
      stem: `A beam ${ladder} feet long leans against a vertical wall, with its foot on level ground ${foot} feet from the wall, as shown. If the top of the beam slides ${drop} feet down the wall, how many feet farther from the wall does the foot move?`,
      answer: newFoot - foot,
      solution: `The beam is the hypotenuse both times. At first its top is √(${ladder}² − ${foot}²) = ${top} feet high. After the slide it is ${newTop} feet high, so the foot is √(${ladder}² − ${newTop}²) = ${newFoot} feet out. It has moved ${newFoot - foot} feet.`,
      distractors: [
        [drop, 'assumes that the foot moves as far as the top does.'],
        [newFoot, "is the foot's new distance from the wall, not the change."],
        [newTop, 'is the new height of the top.'],
        [foot + drop, "adds the slide to the foot's original distance."],
      ],
    };
  },
  verify: ({ ladder, foot, top, newTop }) =>
    ladder * Math.cos(Math.asin((Math.sqrt(ladder ** 2 - foot ** 2) - (top - newTop)) / ladder)) -
    foot,
};
