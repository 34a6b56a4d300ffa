import { listCases, range } from '@ascentile/content/authoring';

const RECORDS = [10, 20, 40].flatMap((calls) => range(0, calls, 10).map((sales) => [sales, calls]));
const addRecords = (first, second) => [first[0] + second[0], first[1] + second[1]];
const getRate = ([sales, calls]) => sales / calls;
const countFailures = ([sales, calls]) => calls - sales;
const countCalls = ([, calls]) => calls;

export default {
  difficulty: 2.2,
  stem: 'Two agents, Ada and Boris, each made sales calls on Monday and on Tuesday. For the two days combined, was the percent of calls that were successful greater for Ada than for Boris?',
  approach:
    "Each combined percent is an average of two daily percents, weighted by that agent's own numbers of calls. The two agents' weights may differ.",
  listCases: () =>
    listCases({
      adaMonday: RECORDS,
      adaTuesday: RECORDS,
      borisMonday: RECORDS,
      borisTuesday: RECORDS,
    }).map((days) => ({
      ...days,
      ada: addRecords(days.adaMonday, days.adaTuesday),
      boris: addRecords(days.borisMonday, days.borisTuesday),
    })),
  getAnswer: ({ ada, boris }) => getRate(ada) > getRate(boris),
  describeCase: ({ adaMonday, adaTuesday, borisMonday, borisTuesday }) =>
    `Ada ${adaMonday.join(' of ')} then ${adaTuesday.join(' of ')} with Boris ${borisMonday.join(' of ')} then ${borisTuesday.join(' of ')}`,
  statements: {
    counts: {
      text: 'Over the two days, Ada made more successful calls and fewer unsuccessful calls than Boris.',
      holds: ({ ada, boris }) => ada[0] > boris[0] && countFailures(ada) < countFailures(boris),
      reason: 'More successes and fewer failures give Ada the greater share of successes.',
    },
    daily: {
      text: 'On each day, the percent of calls that were successful was greater for Ada than for Boris.',
      holds: ({ adaMonday, adaTuesday, borisMonday, borisTuesday }) =>
        getRate(adaMonday) > getRate(borisMonday) && getRate(adaTuesday) > getRate(borisTuesday),
      reason:
        'Ada may have made most of her calls on a bad day, and Boris most of his on a good day.',
    },
    evenDays: {
      text: 'Each agent made as many calls on Tuesday as he or she made on Monday.',
      holds: ({ adaMonday, adaTuesday, borisMonday, borisTuesday }) =>
        countCalls(adaMonday) === countCalls(adaTuesday) &&
        countCalls(borisMonday) === countCalls(borisTuesday),
      reason: 'This gives the weights but no results.',
    },
    sameTotal: {
      text: 'Over the two days, Ada and Boris made the same number of calls.',
      holds: ({ ada, boris }) => countCalls(ada) === countCalls(boris),
      reason: 'This says nothing about successes.',
    },
  },
  variants: [
    { pair: ['counts', 'daily'], key: 'A' },
    {
      pair: ['daily', 'evenDays'],
      key: 'C',
      together:
        "Each combined percent is now a plain average of the daily percents, and both of Ada's are greater.",
    },
    {
      pair: ['daily', 'sameTotal'],
      key: 'E',
      difficulty: 2.4,
      together: 'Equal totals can still be split differently between the days.',
    },
  ],
};
