import { factorial, formatNumber, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [{ count: 6 }, { count: 7 }, { count: 5 }, { count: 8 }, { count: 9 }],
  build({ count }) {
    const others = count - 3;
    return {
      stem: `A host and ${count - 1} guests will sit at a round table with ${count} seats. Two particular guests must sit next to the host, one on each side. If seatings that differ only by a rotation are considered the same, how many different seatings are possible?`,
      answer: 2 * factorial(others),
      solution: `Fix the host's seat, which removes the rotations. The two particular guests can take the neighboring seats in 2 ways, and the other ${others} guests can fill the remaining seats in ${others}! = ${factorial(others)} ways. The total is ${formatNumber(2 * factorial(others))}.`,
      distractors: [
        [
          2 * factorial(others + 1),
          'arranges the block of three and the other guests in a row instead of a circle.',
        ],
        [
          6 * factorial(others),
          'lets the block of three take any order, so that the host need not be in the middle.',
        ],
        [factorial(count - 1), 'counts every circular seating, with no restriction.'],
        [2 * count * factorial(others), 'counts rotations as different seatings.'],
        [6 * factorial(others + 1), 'uses a row and also lets the block of three take any order.'],
      ],
    };
  },
  verify({ count }) {
    const countSeatings = (remaining) => {
      if (remaining.length === 0) return 1;
      const isBesideHost = remaining.length === count - 1 || remaining.length === 1;
      const candidates = remaining.filter((guest) => guest <= 2 === isBesideHost);
      return sum(
        candidates.map((guest) => countSeatings(remaining.filter((other) => other !== guest))),
      );
    };
    return countSeatings(range(1, count - 1));
  },
};
