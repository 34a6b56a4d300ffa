import { findRoot, formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  variants: [
    { leaver: 12, stayer: 18, together: 4 },
    { leaver: 10, stayer: 15, together: 2 },
    { leaver: 8, stayer: 24, together: 3 },
    { leaver: 20, stayer: 30, together: 6 },
    { leaver: 6, stayer: 12, together: 3 },
  ],
  build({ leaver, stayer, together }) {
    const done = together / leaver + together / stayer;
    const answer = (1 - done) * stayer;
    return {
      stem: `Working alone at their constant rates, Odile can tile a floor in ${leaver} hours and Pavel can tile it in ${stayer} hours. They work together for ${together} hours, and then Odile leaves. How many more hours does Pavel need to finish the floor?`,
      answer,
      format: formatFraction,
      solution: `In ${together} hours Odile tiles ${formatFraction(together / leaver)} of the floor and Pavel tiles ${formatFraction(together / stayer)}, which leaves ${formatFraction(1 - done)}. Pavel needs that fraction of his usual ${stayer} hours, or ${formatFraction(answer)} hours.`,
      distractors: [
        [answer + together, 'is the total time, including the hours worked together.'],
        [stayer - together, "gives no credit for Odile's work."],
        [(1 - done) * leaver, 'has Odile finish instead of Pavel.'],
        [done * stayer, "is Pavel's time for the part already done."],
        [together / done - together, 'has both keep working to the end.'],
        [together / done, 'is the time for the whole floor with both working.'],
      ],
    };
  },
  verify: ({ leaver, stayer, together }) =>
    findRoot((extra) => together / leaver + (together + extra) / stayer - 1, 0, 100),
};
