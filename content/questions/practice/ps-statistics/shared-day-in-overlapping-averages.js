import { findOnly, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  variants: [
    { days: 7, overall: 20, early: 18, late: 23 },
    { days: 9, overall: 30, early: 27, late: 35 },
    { days: 5, overall: 40, early: 36, late: 47 },
    { days: 11, overall: 25, early: 22, late: 29 },
    { days: 7, overall: 50, early: 54, late: 48 },
  ],
  build({ days, overall, early, late }) {
    const half = (days + 1) / 2;
    const answer = half * (early + late) - days * overall;
    return {
      stem: `Over ${days} days, a bakery sold an average (arithmetic mean) of ${overall} cakes per day. It averaged ${early} per day for the first ${half} days and ${late} per day for the last ${half} days. How many cakes did it sell on day ${half}?`,
      answer,
      solution: `The two periods together cover every day once and day ${half} twice. Their totals add to ${half * early} + ${half * late} = ${half * (early + late)}, while the true total is ${days} × ${overall} = ${days * overall}. The excess, ${answer}, is the day counted twice.`,
      distractors: [
        [overall, 'assumes that the middle day equals the overall average.'],
        [(early + late) / 2, 'averages the averages of the two periods.'],
        [half * Math.abs(late - early), "subtracts one period's total from the other's."],
        [early + late - overall, 'combines the averages without turning them into totals.'],
        [Math.abs(late - early), "subtracts one period's average from the other's."],
      ],
    };
  },
  verify({ days, overall, early, late }) {
    const half = (days + 1) / 2;
    return findOnly(range(0, 200), (middle) =>
      isClose((half * early - middle + middle + (half * late - middle)) / days, overall),
    );
  },
};
