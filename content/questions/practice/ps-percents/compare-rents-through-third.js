import { findRoot, formatPercent } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  variants: [
    { more: 20, less: 25 },
    { more: 40, less: 20 },
    { more: 5, less: 30 },
    { more: 35, less: 10 },
    { more: 8, less: 40 },
  ],
  build({ more, less }) {
    const ratio = (100 + more) / (100 - less);
    const answer = Math.round(100 * ratio - 100);
    return {
      stem: `The rent for a corner office is ${more} percent greater than the rent for a standard office, and the rent for an interior office is ${less} percent less than the rent for a standard office. The rent for a corner office is what percent greater than the rent for an interior office?`,
      answer,
      format: formatPercent,
      solution: `Let the standard rent be 100, so that the corner rent is ${100 + more} and the interior rent is ${100 - less}. The base of a comparison is the quantity after "than," here the interior rent. The difference is ${more + less}, and ${more + less}/${100 - less} = ${answer}%.`,
      distractors: [
        [more + less, 'measures the difference against the standard rent.'],
        [
          100 + answer,
          'is the corner rent as a percent of the interior rent, not the percent by which it is greater.',
        ],
        [
          more + less + (more * less) / 100,
          `assumes that the standard rent is ${less}% greater than the interior rent.`,
        ],
        [
          Math.abs(more - less),
          'subtracts the two percents, as if both rents were above the standard.',
        ],
        [more, 'compares the corner office with the standard office.'],
      ],
    };
  },
  verify: ({ more, less }) =>
    findRoot(
      (percent) => 800 * (1 - less / 100) * (1 + percent / 100) - 800 * (1 + more / 100),
      0,
      500,
    ),
};
