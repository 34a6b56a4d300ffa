import {
  findOnly,
  formatFraction,
  formatNumber,
  isClose,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: -1.2,
  variants: [
    { given: 2 / 3, asked: 3 / 4, seats: 240 },
    { given: 3 / 5, asked: 5 / 6, seats: 270 },
    { given: 3 / 4, asked: 7 / 8, seats: 288 },
    { given: 2 / 5, asked: 7 / 10, seats: 200 },
    { given: 4 / 7, asked: 3 / 4, seats: 336 },
  ],
  build({ given, asked, seats }) {
    const capacity = seats / given;
    const answer = capacity * asked;
    return {
      stem: `At a matinee, ${seats} seats in a theater were occupied, which was exactly ${formatFraction(given)} of all its seats. At the evening show, ${formatFraction(asked)} of all the seats were occupied. How many seats were occupied at the evening show?`,
      answer,
      solution: `Find the whole first by dividing by the fraction: ${seats} ÷ ${formatFraction(given)} = ${formatNumber(capacity)} seats. The evening audience was ${formatFraction(asked)} × ${formatNumber(capacity)} = ${formatNumber(answer)}.`,
      distractors: [
        [
          seats * asked,
          `takes ${formatFraction(asked)} of the matinee audience instead of all the seats.`,
        ],
        [
          seats * (1 + asked - given),
          'applies the difference between the fractions to the matinee audience.',
        ],
        [capacity - answer, 'is the number of empty seats in the evening.'],
        [answer - seats, 'is the increase from the matinee to the evening.'],
        [capacity, 'is the number of seats in the theater.'],
      ],
    };
  },
  verify: ({ given, asked, seats }) =>
    findOnly(range(1, 1000), (count) => isClose(count * given, seats * asked)),
};
