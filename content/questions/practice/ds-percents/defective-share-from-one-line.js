import { formatFraction, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  stem: "A factory makes lenses on an old line and a new line, and each line made some defective lenses last week. What fraction of last week's defective lenses came from the old line?",
  approach:
    "Each line's defects are its output times its defect rate. You need the ratio of those products, not the rates themselves.",
  listCases: () =>
    listCases({
      oldOutput: range(1000, 8000, 1000),
      newOutput: range(1000, 8000, 1000),
      oldRate: range(1, 9),
      newRate: range(1, 9),
    }).map((week) => ({
      ...week,
      oldDefects: (week.oldOutput * week.oldRate) / 100,
      newDefects: (week.newOutput * week.newRate) / 100,
    })),
  getAnswer: ({ oldDefects, newDefects }) => oldDefects / (oldDefects + newDefects),
  describeCase: ({ oldOutput, newOutput, oldRate, newRate }) =>
    `${formatNumber(oldRate)}% of ${formatNumber(oldOutput)} on the old line with ${formatNumber(newRate)}% of ${formatNumber(newOutput)} on the new`,
  format: formatFraction,
  statements: {
    more: {
      text: 'The old line made 50 percent more defective lenses than the new line.',
      holds: ({ oldDefects, newDefects }) => oldDefects === 1.5 * newDefects,
      reason: 'The defects split 3 to 2, so the fraction is 3/5.',
    },
    halved: {
      text: 'If the old line had made half as many defective lenses, the total number of defective lenses would have been 30 percent lower.',
      holds: ({ oldDefects, newDefects }) => 5 * oldDefects === 3 * (oldDefects + newDefects),
      reason: "Half of the old line's defects are 30% of the total, so the fraction is 3/5.",
    },
    rateRatio: {
      text: 'The percent of lenses that were defective was 3 times as great on the old line as on the new line.',
      holds: ({ oldRate, newRate }) => oldRate === 3 * newRate,
      reason: 'The outputs are unknown.',
    },
    output: {
      text: 'The new line made twice as many lenses as the old line.',
      holds: ({ oldOutput, newOutput }) => newOutput === 2 * oldOutput,
      reason: 'The defect rates are unknown.',
    },
    newRate: {
      text: "Two percent of the new line's lenses were defective.",
      holds: ({ newRate }) => newRate === 2,
      reason: 'Nothing is known about the old line.',
    },
  },
  variants: [
    { pair: ['more', 'output'], key: 'A', difficulty: -0.1 },
    { pair: ['rateRatio', 'halved'], key: 'B', difficulty: 1.2 },
    {
      pair: ['rateRatio', 'output'],
      key: 'C',
      together: 'The defects are in the ratio 3 × 1 to 1 × 2, so the fraction is 3/5.',
    },
    { pair: ['halved', 'more'], key: 'D' },
    {
      pair: ['newRate', 'rateRatio'],
      key: 'E',
      difficulty: 0.7,
      together: 'Both rates are known, but the outputs are not.',
    },
  ],
};
