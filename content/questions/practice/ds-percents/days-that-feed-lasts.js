import { formatNumber, isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.1,
  stem: "Every horse at a stable eats the same fixed amount of hay each day. For how many days will the stable's present supply of hay feed its horses?",
  approach:
    'The supply is a fixed number of horse-days, so days vary inversely with the number of horses.',
  listCases: () => listCases({ horses: range(2, 60), days: range(2, 120) }),
  getAnswer: ({ days }) => days,
  describeCase: ({ horses, days }) =>
    `${formatNumber(horses)} horses with ${formatNumber(horses * days)} daily rations`,
  statements: {
    doubled: {
      text: 'The supply would feed twice as many horses for 15 days.',
      holds: ({ days }) => days === 2 * 15,
      reason: 'Half as many horses take twice as long: 30 days.',
    },
    fewer: {
      text: 'With 1/4 fewer horses, the supply would last 10 days longer.',
      holds: ({ days }) => isClose(days / 0.75, days + 10),
      reason: 'It would last 4/3 as long, so 1/3 of the time is 10 days and the answer is 30.',
    },
    supply: {
      text: 'The supply would feed 20 horses for 18 days.',
      holds: ({ horses, days }) => horses * days === 360,
      reason: 'The number of horses is unknown.',
    },
    horses: {
      text: 'The stable has 12 horses.',
      holds: ({ horses }) => horses === 12,
      reason: 'The supply is unknown.',
    },
    otherSupply: {
      text: 'The supply would feed 9 horses for 40 days.',
      holds: ({ horses, days }) => horses * days === 9 * 40,
      reason: 'The number of horses is unknown.',
    },
  },
  variants: [
    { pair: ['doubled', 'horses'], key: 'A', difficulty: -0.5 },
    { pair: ['supply', 'fewer'], key: 'B', difficulty: 1.3 },
    {
      pair: ['supply', 'horses'],
      key: 'C',
      difficulty: -0.8,
      together: 'The supply lasts 360/12 = 30 days.',
    },
    { pair: ['fewer', 'doubled'], key: 'D', difficulty: 1.2 },
    {
      pair: ['otherSupply', 'supply'],
      key: 'E',
      together: 'Both say that the supply is 360 horse-days.',
    },
  ],
};
