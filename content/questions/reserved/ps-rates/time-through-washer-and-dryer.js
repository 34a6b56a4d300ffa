import { range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  variants: [
    { loads: 5, wash: 30, dry: 45 },
    { loads: 6, wash: 25, dry: 40 },
    { loads: 4, wash: 35, dry: 50 },
  ],
  build: ({ loads, wash, dry }) => ({
    stem: `An inn has one washer and one dryer, each of which holds one load and can run while the other does. A load takes ${wash} minutes to wash and then ${dry} minutes to dry. Ignoring the time spent moving loads, what is the least number of minutes needed to wash and dry ${loads} loads?`,
    answer: wash + loads * dry,
    solution: `The slower machine sets the pace. The dryer waits ${wash} minutes for the first load and is never idle again, so the total is ${wash} + ${loads} × ${dry} = ${wash + loads * dry} minutes.`,
    distractors: [
      [loads * (wash + dry), 'never runs the two machines at once.'],
      [loads * dry, 'forgets that the dryer must wait for the first wash.'],
      [loads * wash + dry, 'lets the faster machine set the pace.'],
      [wash + (loads - 1) * dry, 'stops when the last load enters the dryer.'],
      [loads * wash, 'counts only the washing.'],
    ],
  }),
  verify: ({ loads, wash, dry }) =>
    range(1, loads).reduce((dryerFreeAt, load) => Math.max(dryerFreeAt, load * wash) + dry, 0),
};
