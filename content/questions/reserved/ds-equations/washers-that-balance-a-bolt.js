import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  stem: 'A bin holds identical bolts, identical nuts, and identical washers. The weight of one bolt is how many times the weight of one washer?',
  approach:
    'Only a ratio is asked, so let a washer weigh 1 unit, a bolt b units and a nut n units. That leaves two unknowns, not three.',
  listCases: () => listCases({ bolt: range(1, 15, 0.5), nut: range(1, 15, 0.5) }),
  getAnswer: ({ bolt }) => bolt,
  describeCase: ({ bolt, nut }) => `b = ${bolt} with n = ${nut}`,
  statements: {
    cancels: {
      text: 'Two bolts and 1 nut together weigh the same as 1 nut and 10 washers.',
      holds: ({ bolt, nut }) => 2 * bolt + nut === nut + 10,
      reason: 'The nut cancels, leaving 2b = 10.',
    },
    bolt: {
      text: 'One bolt weighs the same as 1 nut and 2 washers.',
      holds: ({ bolt, nut }) => bolt === nut + 2,
      reason: 'b = n + 2 depends on the nut.',
    },
    nuts: {
      text: 'Two nuts weigh the same as 1 bolt and 1 washer.',
      holds: ({ bolt, nut }) => 2 * nut === bolt + 1,
      reason: '2n = b + 1 has many solutions.',
    },
    disguised: {
      text: 'Two bolts and 1 washer together weigh the same as 2 nuts and 5 washers.',
      holds: ({ bolt, nut }) => 2 * bolt + 1 === 2 * nut + 5,
      reason: '2b + 1 = 2n + 5 reduces to b = n + 2.',
    },
  },
  variants: [
    { pair: ['nuts', 'cancels'], key: 'B', difficulty: -0.5 },
    {
      pair: ['bolt', 'nuts'],
      key: 'C',
      difficulty: 0.6,
      together: '2n = n + 3 gives n = 3 and b = 5.',
    },
    {
      pair: ['bolt', 'disguised'],
      key: 'E',
      together: 'The statements are one equation in two forms.',
    },
  ],
};
