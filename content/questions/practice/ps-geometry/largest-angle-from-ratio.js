import { findOnly, isClose, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -1.4,
  variants: [
    { parts: [2, 3, 5] },
    { parts: [3, 5, 7] },
    { parts: [4, 5, 6] },
    { parts: [4, 5, 9] },
    { parts: [3, 4, 11] },
  ],
  build({ parts }) {
    const unit = 180 / sum(parts);
    return {
      stem: `The measures of the three interior angles of a triangular sail are in the ratio ${parts.join(' : ')}. The largest angle measures how many degrees more than the smallest angle?`,
      answer: (parts[2] - parts[0]) * unit,
      solution: `The angles total 180° and make up ${sum(parts)} equal parts, so each part is ${unit}°. The largest angle exceeds the smallest by ${parts[2] - parts[0]} parts, which is ${(parts[2] - parts[0]) * unit}°.`,
      distractors: [
        [parts[2] * unit, 'is the largest angle itself.'],
        [2 * (parts[2] - parts[0]) * unit, 'has the angles total 360° instead of 180°.'],
        [(parts[2] + parts[0]) * unit, 'adds the largest and smallest angles.'],
        [
          180 - parts[0] * unit,
          'subtracts the smallest angle from 180° instead of from the largest.',
        ],
      ],
    };
  },
  verify({ parts }) {
    const smallest = findOnly(range(1, 60), (angle) =>
      isClose(sum(parts.map((part) => (angle * part) / parts[0])), 180),
    );
    return (smallest * parts[2]) / parts[0] - smallest;
  },
};
