import { formatFraction, mean } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  variants: [
    { dayFull: 30, dayPart: 10, nightFull: 12, nightPart: 8 },
    { dayFull: 24, dayPart: 16, nightFull: 10, nightPart: 30 },
    { dayFull: 45, dayPart: 15, nightFull: 25, nightPart: 15 },
    { dayFull: 22, dayPart: 10, nightFull: 12, nightPart: 6 },
    { dayFull: 36, dayPart: 24, nightFull: 25, nightPart: 15 },
  ],
  build({ dayFull, dayPart, nightFull, nightPart }) {
    const night = nightFull + nightPart;
    const total = night + dayFull + dayPart;
    return {
      stem: `| Shift | Full-time | Part-time |\n| --- | --- | --- |\n| Day | ${dayFull} | ${dayPart} |\n| Night | ${nightFull} | ${nightPart} |\n\nThe table classifies all the workers at a depot. If a night-shift worker is selected at random, what is the probability that the worker is part-time?`,
      answer: nightPart / night,
      format: formatFraction,
      solution: `The selection is made from the night shift only, so use just that row. It has ${nightFull} + ${nightPart} = ${night} workers, of whom ${nightPart} are part-time. The probability is ${formatFraction(nightPart / night)}.`,
      distractors: [
        [nightPart / total, 'divides by all the workers instead of the night shift.'],
        [
          nightPart / (dayPart + nightPart),
          'is the chance that a part-time worker is on the night shift.',
        ],
        [(dayPart + nightPart) / total, 'is the part-time share of both shifts together.'],
        [nightFull / night, 'is the chance that the night-shift worker is full-time.'],
        [night / total, 'is the chance that a worker is on the night shift.'],
      ],
    };
  },
  verify: ({ nightFull, nightPart }) =>
    mean([...Array(nightFull).fill(0), ...Array(nightPart).fill(1)]),
};
