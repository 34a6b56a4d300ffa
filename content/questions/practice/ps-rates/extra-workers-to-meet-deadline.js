import { findOnly, formatFraction, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { crew: 12, totalDays: 30, elapsed: 18, numerator: 1, denominator: 3 },
    { crew: 10, totalDays: 40, elapsed: 24, numerator: 2, denominator: 6 },
    { crew: 16, totalDays: 25, elapsed: 15, numerator: 2, denominator: 5 },
    { crew: 18, totalDays: 20, elapsed: 12, numerator: 3, denominator: 7 },
    { crew: 8, totalDays: 36, elapsed: 20, numerator: 1, denominator: 4 },
  ],
  build({ crew, totalDays, elapsed, numerator, denominator }) {
    const done = numerator / denominator;
    const spent = crew * elapsed;
    const needed = (spent * (denominator - numerator)) / numerator;
    const daysLeft = totalDays - elapsed;
    const newCrew = needed / daysLeft;
    return {
      stem: `A contractor has ${totalDays} days to lay a pipeline. A crew of ${crew} workers completed ${formatFraction(done)} of the job in the first ${elapsed} days. If all workers work at the same constant rate, how many workers must be added to the crew to finish exactly on time?`,
      answer: newCrew - crew,
      solution: `Measure the job in worker-days. The first ${formatFraction(done)} took ${crew} × ${elapsed} = ${spent}, so the remaining ${formatFraction(1 - done)} takes ${needed}. Fitting that into ${daysLeft} days calls for ${newCrew} workers, which is ${newCrew - crew} more than the present crew.`,
      distractors: [
        [newCrew, 'is the size of the whole new crew, not the number added.'],
        [
          (spent + needed) / daysLeft - crew,
          `fits the entire job, rather than the unfinished part, into the last ${daysLeft} days.`,
        ],
        [needed / elapsed - crew, `allows another ${elapsed} days when only ${daysLeft} remain.`],
        [
          (spent + needed) / daysLeft,
          `is the crew that could do the entire job in ${daysLeft} days.`,
        ],
        [spent / daysLeft - crew, 'assumes that half of the job is already done.'],
      ],
    };
  },
  verify({ crew, totalDays, elapsed, numerator, denominator }) {
    const dailyShare = numerator / denominator / elapsed / crew;
    return findOnly(range(0, 200), (added) =>
      isClose(dailyShare * (crew * totalDays + added * (totalDays - elapsed)), 1),
    );
  },
};
