import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  stem: 'Each of the 80 guests at a lodge could book a cave tour, a river tour, both, or neither. If 45 guests booked the cave tour, how many booked both tours?',
  approach:
    'Use total = cave + river − both + neither, or split the 45 cave guests into cave only and both.',
  listCases: () => listCases({ both: range(0, 45), riverOnly: range(0, 35) }),
  getAnswer: ({ both }) => both,
  describeCase: ({ both, riverOnly }) =>
    `${formatNumber(both)} on both tours with ${formatNumber(riverOnly)} on the river tour only`,
  statements: {
    caveOnly: {
      text: 'Exactly 30 guests booked the cave tour but not the river tour.',
      holds: ({ both }) => 45 - both === 30,
      reason: 'The other 45 − 30 = 15 cave guests booked both.',
    },
    third: {
      text: 'Of the guests who booked the cave tour, 1/3 also booked the river tour.',
      holds: ({ both }) => 3 * both === 45,
      reason: 'One third of 45 is 15.',
    },
    river: {
      text: 'Exactly 40 guests booked the river tour.',
      holds: ({ both, riverOnly }) => both + riverOnly === 40,
      reason: 'Without the number who booked neither, the overlap can be anything from 5 to 40.',
    },
    neither: {
      text: 'Exactly 10 guests booked neither tour.',
      holds: ({ riverOnly }) => 35 - riverOnly === 10,
      reason: 'This shows that 25 booked the river tour only, but does not split the 45.',
    },
    atLeastOne: {
      text: 'Exactly 70 guests booked at least one of the tours.',
      holds: ({ riverOnly }) => 45 + riverOnly === 70,
      reason: 'So 25 booked the river tour only, and the overlap is open.',
    },
  },
  variants: [
    { pair: ['caveOnly', 'river'], key: 'A' },
    { pair: ['neither', 'third'], key: 'B', difficulty: -0.7 },
    {
      pair: ['river', 'neither'],
      key: 'C',
      difficulty: -0.5,
      together: 'From 80 = 45 + 40 − both + 10, both = 15.',
    },
    { pair: ['third', 'caveOnly'], key: 'D', difficulty: -0.8 },
    {
      pair: ['atLeastOne', 'neither'],
      key: 'E',
      difficulty: -0.5,
      together: 'With 80 guests, each statement follows from the other.',
    },
  ],
};
