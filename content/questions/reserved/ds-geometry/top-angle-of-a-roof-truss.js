import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.1,
  stem: 'Three straight beams of a roof truss form triangle PQR. What is the measure, in degrees, of the angle at P?',
  approach: 'The three angles total 180°, so the sum of the angles at Q and R is enough.',
  listCases: () =>
    listCases({ q: range(10, 150, 5), r: range(10, 150, 5) })
      .map(({ q, r }) => ({ p: 180 - q - r, q, r }))
      .filter(({ p }) => p >= 10),
  getAnswer: ({ p }) => p,
  describeCase: ({ q, r }) => `Q = ${q}° with R = ${r}°`,
  statements: {
    others: {
      text: 'The angles at Q and R total 110°.',
      holds: ({ q, r }) => q + r === 110,
      reason: 'The angle at P is 180° − 110° = 70°.',
    },
    relative: {
      text: 'The angle at P is 40° less than the sum of the other two angles.',
      holds: ({ p, q, r }) => p === q + r - 40,
      reason: 'P = (180 − P) − 40 gives P = 70°.',
    },
    one: {
      text: 'The angle at Q measures 55°.',
      holds: ({ q }) => q === 55,
      reason: 'The other two angles share 125° in an unknown way.',
    },
    isosceles: {
      text: 'Beams PQ and PR have the same length.',
      holds: ({ q, r }) => q === r,
      reason: 'The angles at Q and R are equal, but of unknown size.',
    },
  },
  variants: [
    { pair: ['isosceles', 'others'], key: 'B', difficulty: -1.5 },
    {
      pair: ['one', 'isosceles'],
      key: 'C',
      difficulty: -0.9,
      together: 'Q and R are both 55°, so P is 70°.',
    },
    { pair: ['others', 'relative'], key: 'D', difficulty: -0.3 },
  ],
};
