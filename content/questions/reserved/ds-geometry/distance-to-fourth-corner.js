import { formatRadical, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 2,
  stem: 'A sprinkler stands at point P inside a rectangular lawn whose corners, in order, are A, B, C, and D. How many meters is the sprinkler from corner D?',
  approach:
    'Drop perpendiculars from P to the four sides. By the Pythagorean theorem, PA² + PC² and PB² + PD² both equal the sum of the squares of those four perpendiculars, so they are equal.',
  listCases: () =>
    listCases({ toA: range(1, 12), toB: range(1, 12), toC: range(1, 12) }).filter(
      ({ toA, toB, toC }) => toA ** 2 + toC ** 2 > toB ** 2,
    ),
  getAnswer: ({ toA, toB, toC }) => Math.sqrt(toA ** 2 + toC ** 2 - toB ** 2),
  format: formatRadical,
  describeCase: ({ toA, toB, toC }) => `PA = ${toA}, PB = ${toB}, PC = ${toC}`,
  statements: {
    symmetric: {
      text: 'P is equally far from A and B, and is 5 meters from C.',
      holds: ({ toA, toB, toC }) => toA === toB && toC === 5,
      reason: 'Since PA = PB, it follows that PD = PC = 5.',
    },
    two: {
      text: 'P is 9 meters from A and 7 meters from B.',
      holds: ({ toA, toB }) => toA === 9 && toB === 7,
      reason: 'This gives PD² = PC² + 32, with PC unknown.',
    },
    third: {
      text: 'P is 2 meters from C.',
      holds: ({ toC }) => toC === 2,
      reason: 'One distance leaves the shape of the lawn free.',
    },
    nearer: {
      text: 'P is closer to C than to B.',
      holds: ({ toB, toC }) => toC < toB,
      reason: 'This gives no lengths.',
    },
  },
  variants: [
    { pair: ['nearer', 'symmetric'], key: 'B', difficulty: 1 },
    {
      pair: ['two', 'third'],
      key: 'C',
      difficulty: 2.4,
      together: 'PD² = 81 + 4 − 49 = 36, even though the sides of the lawn remain unknown.',
    },
    {
      pair: ['two', 'nearer'],
      key: 'E',
      difficulty: 0.9,
      together: 'PC can be any length less than 7.',
    },
  ],
};
