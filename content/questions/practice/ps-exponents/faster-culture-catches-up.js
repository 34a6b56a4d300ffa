import {
  findOnly,
  formatFraction,
  formatNumber,
  formatPower,
  isClose,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  variants: [
    { doublings: 6, slow: 3, fast: 2 },
    { doublings: 4, slow: 6, fast: 4 },
    { doublings: 5, slow: 12, fast: 3 },
    { doublings: 3, slow: 10, fast: 6 },
    { doublings: 7, slow: 6, fast: 2 },
  ],
  build({ doublings, slow, fast }) {
    const gain = 1 / fast - 1 / slow;
    const answer = Math.round(doublings / gain);
    return {
      stem: `At the start of an experiment, colony P has ${2 ** doublings} times as many yeast cells as colony Q. Colony P doubles in size every ${slow} hours, and colony Q doubles in size every ${fast} hours. After how many hours will the two colonies be the same size?`,
      answer,
      solution: `Count doublings. Since ${2 ** doublings} = ${formatPower(2, doublings)}, colony P starts ${doublings} doublings ahead. Each hour, Q gains 1/${fast} − 1/${slow} = ${formatFraction(gain)} of a doubling on P. Closing the gap takes ${doublings} × ${formatNumber(1 / gain)} = ${answer} hours.`,
      distractors: [
        [
          doublings * fast,
          'is the time for Q to reach the starting size of P, which has grown meanwhile.',
        ],
        [
          2 ** doublings / gain,
          `treats the lead as ${2 ** doublings} doublings instead of ${doublings}.`,
        ],
        [doublings * slow, 'multiplies the lead by the doubling time of P.'],
        [doublings * (slow - fast), 'subtracts the doubling times instead of the doubling rates.'],
        [1 / gain, 'is the time for Q to gain just one doubling.'],
        [
          2 ** doublings * fast,
          `allows one doubling period of Q for each of the ${2 ** doublings} multiples.`,
        ],
      ],
    };
  },
  verify: ({ doublings, slow, fast }) =>
    findOnly(range(1, 100), (hours) =>
      isClose(2 ** doublings * 2 ** (hours / slow), 2 ** (hours / fast)),
    ),
};
