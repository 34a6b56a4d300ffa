import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  variants: [
    { committees: 6, size: 9, double: 8, triple: 5 },
    { committees: 5, size: 12, double: 11, triple: 4 },
    { committees: 7, size: 8, double: 10, triple: 3 },
  ],
  build({ committees, size, double, triple }) {
    const seats = committees * size;
    const single = seats - 2 * double - 3 * triple;
    return {
      stem: `A council has ${committees} committees of ${size} members each. Exactly ${double} councilors serve on two committees each, exactly ${triple} serve on three committees each, and every other councilor serves on exactly one. How many councilors are there?`,
      answer: seats - double - 2 * triple,
      solution: `There are ${seats} seats. A councilor on two committees is counted one extra time, and a councilor on three is counted two extra times. So there are ${seats} − ${double} − 2 × ${triple} = ${seats - double - 2 * triple} people.`,
      distractors: [
        [
          seats - double - triple,
          'removes only one extra count for each councilor on three committees.',
        ],
        [single, 'counts only the councilors on exactly one committee.'],
        [seats - double - 3 * triple, 'removes the councilors on three committees entirely.'],
        [seats, 'counts seats rather than people.'],
        [single + triple, 'removes the councilors on two committees entirely.'],
      ],
    };
  },
  verify: ({ committees, size, double, triple }) =>
    findOnly(
      range(1, 100),
      (people) => people - double - triple + 2 * double + 3 * triple === committees * size,
    ),
};
