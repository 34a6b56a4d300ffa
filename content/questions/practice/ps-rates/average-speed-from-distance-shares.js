import { formatCount, formatFraction, lcm, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  variants: [
    { numerator: 1, denominator: 3, first: 20, second: 40 },
    { numerator: 1, denominator: 4, first: 20, second: 60 },
    { numerator: 2, denominator: 5, first: 20, second: 60 },
    { numerator: 2, denominator: 3, first: 60, second: 15 },
    { numerator: 3, denominator: 4, first: 60, second: 20 },
  ],
  build({ numerator, denominator, first, second }) {
    const share = numerator / denominator;
    const miles = denominator * lcm(first, second);
    const firstHours = (miles * numerator) / denominator / first;
    const secondHours = (miles * (denominator - numerator)) / denominator / second;
    return {
      stem: `A driver covered ${numerator}/${denominator} of the distance of a trip at an average speed of ${first} miles per hour and the rest at an average speed of ${second} miles per hour. What was the average speed, in miles per hour, for the whole trip?`,
      answer: miles / (firstHours + secondHours),
      format: formatFraction,
      solution: `The length of the trip does not matter, so choose ${miles} miles. The first part then takes ${formatCount(firstHours, 'hour')} and the rest takes ${formatCount(secondHours, 'hour')}. The average speed is ${miles}/${firstHours + secondHours} = ${formatFraction(miles / (firstHours + secondHours))}.`,
      distractors: [
        [
          share * first + (1 - share) * second,
          'weights the speeds by distance, but they must be weighted by time.',
        ],
        [(first + second) / 2, 'takes the simple average of the speeds.'],
        [(2 * first * second) / (first + second), 'treats the two parts as equal in distance.'],
        [
          (1 - share) * first + share * second,
          "weights each speed by the other part's share of the distance.",
        ],
        [
          1 / ((1 - share) / first + share / second),
          'attaches each speed to the wrong part of the trip.',
        ],
        [
          miles / Math.max(firstHours, secondHours),
          'divides the whole distance by the time for one part.',
        ],
      ],
    };
  },
  verify: ({ numerator, denominator, first, second }) =>
    denominator /
    sum(range(1, denominator).map((mile) => 1 / (mile <= numerator ? first : second))),
};
