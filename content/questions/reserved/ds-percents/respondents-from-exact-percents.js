import { isWhole, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  stem: 'Fewer than 60 tenants responded to a survey about their apartment building. How many tenants responded to the survey?',
  approach:
    'People come in whole numbers. Reduce each percent to lowest terms: the total must be a multiple of the denominator.',
  listCases: () => listCases({ tenants: range(1, 59) }),
  getAnswer: ({ tenants }) => tenants,
  describeCase: ({ tenants }) => `${tenants} tenants`,
  statements: {
    parking: {
      text: 'Exactly 47.5 percent of those who responded wanted more parking.',
      holds: ({ tenants }) => isWhole(tenants * 0.475),
      reason: '47.5% is 19/40, and the only multiple of 40 below 60 is 40.',
    },
    pets: {
      text: 'Of those who responded, exactly 12.5 percent had a dog and exactly 20 percent had a cat.',
      holds: ({ tenants }) => isWhole(tenants * 0.125) && isWhole(tenants * 0.2),
      reason: 'The total is a multiple of both 8 and 5, so it is 40.',
    },
    noise: {
      text: 'Exactly 25 percent of those who responded complained of noise.',
      holds: ({ tenants }) => isWhole(tenants * 0.25),
      reason: 'Any multiple of 4 works.',
    },
    laundry: {
      text: 'Exactly 30 percent of those who responded used the laundry room.',
      holds: ({ tenants }) => isWhole(tenants * 0.3),
      reason: 'Any multiple of 10 works.',
    },
  },
  variants: [
    { pair: ['parking', 'noise'], key: 'A', difficulty: 1.5 },
    { pair: ['pets', 'parking'], key: 'D', difficulty: 1.7 },
    {
      pair: ['noise', 'laundry'],
      key: 'E',
      difficulty: 0.3,
      together: 'The total is a multiple of 20, and two of those are below 60.',
    },
  ],
};
