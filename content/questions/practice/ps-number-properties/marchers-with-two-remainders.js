import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  variants: [
    { first: 5, firstLeft: 3, second: 7, secondLeft: 4, low: 100, high: 140, row: 12 },
    { first: 4, firstLeft: 1, second: 9, secondLeft: 5, low: 90, high: 130, row: 11 },
    { first: 6, firstLeft: 5, second: 7, secondLeft: 2, low: 120, high: 170, row: 13 },
    { first: 5, firstLeft: 2, second: 8, secondLeft: 3, low: 110, high: 160, row: 13 },
    { first: 7, firstLeft: 3, second: 8, secondLeft: 6, low: 110, high: 190, row: 11 },
  ],
  build({ first, firstLeft, second, secondLeft, low, high, row }) {
    const period = first * second;
    const least = range(secondLeft, period, second).find((n) => n % first === firstLeft);
    const total = least + period * Math.ceil((low - least) / period);
    const answer = total % row;
    return {
      stem: `A marching band has between ${low} and ${high} members. When they line up in rows of ${first}, the number left over is ${firstLeft}, and in rows of ${second} the number left over is ${secondLeft}. How many are left over when they form as many rows of ${row} as possible?`,
      answer,
      solution: `Start at ${secondLeft} and step by ${second} to find the least number that also leaves ${firstLeft} on division by ${first}: it is ${least}. Further solutions come every ${first} × ${second} = ${period}, and the only one in range is ${total}. Dividing ${total} by ${row} leaves ${answer}.`,
      distractors: [
        [least % row, `uses ${least} members, which is outside the stated range.`],
        [firstLeft + secondLeft, 'adds the two given remainders.'],
        [row - answer, 'is the number needed to complete one more row.'],
        [(firstLeft * secondLeft) % row, 'works from the product of the two remainders.'],
        [(total - period) % row, `uses ${total - period} members, which is below the range.`],
        [(total + period) % row, `uses ${total + period} members, which is above the range.`],
        [period % row, `takes the band to have ${period} members.`],
      ],
    };
  },
  verify: ({ first, firstLeft, second, secondLeft, low, high, row }) =>
    findOnly(range(low, high), (n) => n % first === firstLeft && n % second === secondLeft) % row,
};
