import { findRoot, formatFraction, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { power: 3, from: 4, to: 6, signal: 36 },
    { power: 2, from: 6, to: 8, signal: 48 },
    { power: 5, from: 4, to: 10, signal: 100 },
    { power: 4, from: 9, to: 15, signal: 225 },
    { power: 6, from: 5, to: 10, signal: 20 },
  ],
  build({ power, from, to, signal }) {
    const stretch = to / from;
    const answer = (signal * power) / stretch ** 2;
    return {
      stem: `The strength of a radio signal is directly proportional to the transmitter's power and inversely proportional to the square of the distance from the transmitter. The strength is ${signal} units at a distance of ${from} miles. If the power is multiplied by ${power}, what will the strength be, in units, at a distance of ${to} miles?`,
      answer,
      solution: `Work with multipliers instead of finding the constant. The distance is multiplied by ${formatFraction(stretch)}, which multiplies the strength by ${formatFraction(1 / stretch ** 2)}. The power multiplies it by ${power}. The new strength is ${signal} × ${power} × ${formatFraction(1 / stretch ** 2)} = ${formatNumber(answer)}.`,
      distractors: [
        [(signal * power) / stretch, 'does not square the change in distance.'],
        [signal / stretch ** 2, 'ignores the change in power.'],
        [(signal * power ** 2) / stretch ** 2, 'squares the change in power as well.'],
        [signal * power, 'ignores the change in distance.'],
        [signal / stretch, 'ignores the power and does not square the distance.'],
        [signal * power * stretch, 'makes the strength directly proportional to the distance.'],
      ],
    };
  },
  verify({ power, from, to, signal }) {
    const constant = findRoot((k) => (k * 7) / from ** 2 - signal, 0, 1e6);
    return (constant * 7 * power) / to ** 2;
  },
};
