import { findRoot, formatRatio, lcm } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { a: 2, b: 9, c: 6, d: 5 },
    { a: 3, b: 8, c: 6, d: 5 },
    { a: 2, b: 15, c: 10, d: 3 },
    { a: 5, b: 12, c: 8, d: 7 },
    { a: 3, b: 10, c: 4, d: 3 },
  ],
  build({ a, b, c, d }) {
    const nurses = lcm(b, c);
    const doctors = (a * nurses) / b;
    const aides = (d * nurses) / c;
    return {
      stem: `At a certain hospital, the ratio of doctors to nurses is ${a} to ${b}, and the ratio of nurses to aides is ${c} to ${d}. What is the ratio of doctors to aides?`,
      answer: doctors / aides,
      format: formatRatio,
      solution: `Nurses appear in both ratios, so give them the same number in each. With ${nurses} nurses there are ${doctors} doctors and ${aides} aides. The ratio of doctors to aides is ${formatRatio(doctors, aides)}.`,
      distractors: [
        [a / d, 'pairs the outer terms without first matching the nurses.'],
        [aides / doctors, 'is the ratio of aides to doctors.'],
        [(a * d) / (b * c), 'reverses the second ratio before combining.'],
        [(a + c) / (b + d), 'adds the two ratios term by term.'],
        [doctors / (doctors + aides), 'compares the doctors with doctors and aides together.'],
        [
          doctors / (doctors + nurses + aides),
          'compares the doctors with all three groups together.',
        ],
      ],
    };
  },
  verify({ a, b, c, d }) {
    const nurses = findRoot((count) => 100 / count - a / b, 1, 1e4);
    return 100 / findRoot((count) => nurses / count - c / d, 1, 1e4);
  },
};
