import { findRoot, formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: -0.2,
  variants: [
    { low: 1 / 4, high: 2 / 3, parts: 5, step: 2 },
    { low: 1 / 3, high: 5 / 6, parts: 4, step: 3 },
    { low: 1 / 5, high: 1 / 2, parts: 6, step: 4 },
    { low: 1 / 6, high: 3 / 4, parts: 7, step: 3 },
    { low: 3 / 8, high: 3 / 4, parts: 6, step: 5 },
  ],
  build({ low, high, parts, step }) {
    const gap = high - low;
    const width = gap / parts;
    const answer = low + step * width;
    return {
      stem: `On the number line, the segment from ${formatFraction(low)} to ${formatFraction(high)} is divided into ${parts} parts of equal length. Point P lies exactly ${step} of these parts to the right of ${formatFraction(low)}. What number does P represent?`,
      answer,
      format: formatFraction,
      solution: `The segment has length ${formatFraction(high)} − ${formatFraction(low)} = ${formatFraction(gap)}, so each part has length ${formatFraction(width)}. Start from the left end, not from zero: P = ${formatFraction(low)} + ${step} × ${formatFraction(width)} = ${formatFraction(answer)}.`,
      distractors: [
        [step * width, `is the distance from ${formatFraction(low)} to P.`],
        [answer - width, 'counts the left endpoint as the first step.'],
        [(high * step) / parts, `divides up the segment from 0 to ${formatFraction(high)}.`],
        [width, 'is the length of one part.'],
        [low + (high * step) / parts, `uses ${formatFraction(high)} as the length of the segment.`],
        [high - step * width, 'counts from the right end.'],
      ],
    };
  },
  verify: ({ low, high, parts, step }) =>
    findRoot((point) => (point - low) * (parts - step) - (high - point) * step, 0, 1),
};
