import { findOnly, formatFraction, range } from '@ascentile/content/authoring';

export default {
  difficulty: 2.2,
  variants: [
    { backlog: 120, arrivals: 2, firstGates: 5, secondGates: 8, target: 10 },
    { backlog: 180, arrivals: 3, firstGates: 6, secondGates: 9, target: 12 },
    { backlog: 240, arrivals: 4, firstGates: 8, secondGates: 10, target: 15 },
    { backlog: 90, arrivals: 2, firstGates: 4, secondGates: 7, target: 9 },
    { backlog: 200, arrivals: 5, firstGates: 9, secondGates: 13, target: 10 },
  ],
  build({ backlog, arrivals, firstGates, secondGates, target }) {
    const firstTime = backlog / (firstGates - arrivals);
    const secondTime = backlog / (secondGates - arrivals);
    return {
      stem: `A line has formed before a stadium opens, and people keep joining it at a constant rate. With ${firstGates} identical gates open, the line would vanish in ${firstTime} minutes; with ${secondGates}, it would vanish in ${secondTime} minutes. How many gates must be open for it to vanish in ${target} minutes?`,
      answer: backlog / target + arrivals,
      format: formatFraction,
      solution: `Measure people in gate-minutes. The two cases admit ${firstGates * firstTime} and ${secondGates * secondTime}; the extra ${arrivals * (firstTime - secondTime)} arrived in the extra ${firstTime - secondTime} minutes, so newcomers keep ${arrivals} gates busy. The starting line is then (${firstGates} − ${arrivals}) × ${firstTime} = ${backlog}. Clearing it in ${target} minutes takes ${backlog / target} gates, plus ${arrivals} for newcomers.`,
      distractors: [
        [backlog / target, 'clears the starting line but leaves no gates for newcomers.'],
        [
          (secondGates * secondTime) / target,
          `scales the ${secondGates}-gate case as though the number of people were fixed.`,
        ],
        [
          (firstGates * firstTime) / target,
          `scales the ${firstGates}-gate case as though the number of people were fixed.`,
        ],
        [
          (firstGates * firstTime) / target + arrivals,
          'treats everyone admitted in the first case as the starting line.',
        ],
      ],
    };
  },
  verify({ backlog, arrivals, firstGates, secondGates, target }) {
    const [firstTime, secondTime] = [firstGates, secondGates].map(
      (gates) => backlog / (gates - arrivals),
    );
    const inflow = findOnly(
      range(0, 20),
      (rate) => (firstGates - rate) * firstTime === (secondGates - rate) * secondTime,
    );
    const waiting = (firstGates - inflow) * firstTime;
    return range(1, 100).find(
      (gates) => range(1, target).reduce((line) => line + inflow - gates, waiting) <= 0,
    );
  },
};
