import { findRoot, formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  variants: [
    { share: 60, firstLate: 5, secondLate: 15 },
    { share: 70, firstLate: 10, secondLate: 20 },
    { share: 80, firstLate: 5, secondLate: 30 },
    { share: 75, firstLate: 8, secondLate: 16 },
    { share: 40, firstLate: 10, secondLate: 25 },
  ],
  build({ share, firstLate, secondLate }) {
    const first = (share * firstLate) / 10;
    const second = ((100 - share) * secondLate) / 10;
    return {
      stem: `A shop sends ${share} percent of its parcels by rail and the rest by road. Of the parcels sent by rail, ${firstLate} percent arrive late; of those sent by road, ${secondLate} percent arrive late. If a late parcel is selected at random, what is the probability that it was sent by rail?`,
      answer: first / (first + second),
      format: formatFraction,
      solution: `Imagine 1,000 parcels. Of the ${10 * share} sent by rail, ${first} are late; of the ${1000 - 10 * share} sent by road, ${second} are late. The selection is made from the ${first + second} late parcels only, and ${first} of those went by rail: ${formatFraction(first / (first + second))}.`,
      distractors: [
        [
          firstLate / (firstLate + secondLate),
          'compares the two late rates without weighting them by the numbers of parcels.',
        ],
        [share / 100, "is rail's share of all parcels, not of the late ones."],
        [first / 1000, 'is the share of all parcels that go by rail and are late.'],
        [second / (first + second), 'is the probability that the late parcel went by road.'],
        [firstLate / 100, 'reverses the condition: it is the chance that a rail parcel is late.'],
      ],
    };
  },
  verify: ({ share, firstLate, secondLate }) =>
    findRoot(
      (probability) =>
        probability * (100 - share) * secondLate - (1 - probability) * share * firstLate,
      0,
      1,
    ),
};
