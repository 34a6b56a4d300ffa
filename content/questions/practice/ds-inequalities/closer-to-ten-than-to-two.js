import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  stem: "Along a straight road, a pharmacy is at kilometer 2, a clinic is at kilometer 10, and Maren's house is at kilometer h. Is her house closer to the clinic than to the pharmacy?",
  approach:
    'The midpoint is kilometer 6, so the question is whether h > 6. The house need not lie between the two.',
  listCases: () => listCases({ h: range(0, 30, 0.25) }),
  getAnswer: ({ h }) => Math.abs(h - 10) < Math.abs(h - 2),
  describeCase: ({ h }) => `h = ${formatNumber(h)}`,
  statements: {
    nearClinic: {
      text: 'Her house is less than 3 kilometers from the clinic.',
      holds: ({ h }) => Math.abs(h - 10) < 3,
      reason: 'Then 7 < h < 13, all beyond the midpoint.',
    },
    school: {
      text: 'Her house is closer to kilometer 9 than to kilometer 5.',
      holds: ({ h }) => Math.abs(h - 9) < Math.abs(h - 5),
      reason: 'The midpoint of those two is 7, so h > 7.',
    },
    fromClinic: {
      text: 'Her house is 5 kilometers from the clinic.',
      holds: ({ h }) => Math.abs(h - 10) === 5,
      reason: 'The house is at kilometer 5 or 15.',
    },
    fromPharmacy: {
      text: 'Her house is more than 3 kilometers from the pharmacy.',
      holds: ({ h }) => Math.abs(h - 2) > 3,
      reason: 'This allows a house between kilometers 5 and 6.',
    },
    farClinic: {
      text: 'Her house is more than 4 kilometers from the clinic.',
      holds: ({ h }) => Math.abs(h - 10) > 4,
      reason: 'The house is before kilometer 6 or beyond kilometer 14.',
    },
  },
  variants: [
    { pair: ['nearClinic', 'fromPharmacy'], key: 'A', difficulty: -0.3 },
    { pair: ['farClinic', 'school'], key: 'B', difficulty: 0.6 },
    {
      pair: ['fromClinic', 'fromPharmacy'],
      key: 'C',
      together: 'Kilometer 5 is exactly 3 from the pharmacy, so the house is at 15.',
    },
    { pair: ['school', 'nearClinic'], key: 'D', difficulty: 0.1 },
    {
      pair: ['farClinic', 'fromPharmacy'],
      key: 'E',
      difficulty: 1,
      together: 'The house may be just short of kilometer 6 or far beyond the clinic.',
    },
  ],
};
