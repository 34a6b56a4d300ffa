import { listCases, listSequences, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  variants: [
    { rod: 500, rodError: 6, piece: 90, pieceError: 2, count: 4 },
    { rod: 800, rodError: 10, piece: 120, pieceError: 3, count: 5 },
    { rod: 600, rodError: 5, piece: 150, pieceError: 4, count: 3 },
    { rod: 900, rodError: 8, piece: 110, pieceError: 2, count: 6 },
    { rod: 750, rodError: 12, piece: 160, pieceError: 5, count: 4 },
  ],
  build({ rod, rodError, piece, pieceError, count }) {
    const nominal = rod - count * piece;
    const answer = nominal - rodError - count * pieceError;
    return {
      stem: `The length r of a steel rod, in millimeters, satisfies |r − ${rod}| ≤ ${rodError}. From it a machinist cuts ${count} pins, and the length p of each pin satisfies |p − ${piece}| ≤ ${pieceError}. If no steel is lost in cutting, what is the least possible length, in millimeters, of the rod that remains?`,
      answer,
      solution: `The remainder is least when the rod is as short as possible and every pin is as long as possible. The rod is at least ${rod - rodError} and each pin is at most ${piece + pieceError}, so at least ${rod - rodError} − ${count} × ${piece + pieceError} = ${answer} millimeters remain.`,
      distractors: [
        [
          nominal - rodError + count * pieceError,
          'takes the shortest pins, which leave more of the rod.',
        ],
        [nominal - rodError - pieceError, 'allows the extra length for only one pin.'],
        [nominal, 'ignores both tolerances.'],
        [nominal - count * pieceError, 'allows for long pins but not for a short rod.'],
        [nominal - rodError, 'allows for a short rod but not for long pins.'],
      ],
    };
  },
  verify({ rod, rodError, piece, pieceError, count }) {
    const cases = listCases({
      length: range(rod - rodError, rod + rodError),
      pins: listSequences([piece - pieceError, piece + pieceError], count),
    });
    return Math.min(...cases.map(({ length, pins }) => length - sum(pins)));
  },
};
