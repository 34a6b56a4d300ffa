import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.4,
  stem: 'Each bus hired for a field trip can carry at most 40 passengers. What is the least number of buses needed to carry everyone going on the trip at once?',
  approach:
    'Divide by 40 and round up. A range of head counts is enough if it stays between two neighboring multiples of 40.',
  listCases: () => listCases({ people: range(10, 300) }),
  getAnswer: ({ people }) => Math.ceil(people / 40),
  describeCase: ({ people }) => `${formatNumber(people)} people`,
  statements: {
    between: {
      text: 'Between 125 and 155 people are going.',
      holds: ({ people }) => people > 125 && people < 155,
      reason: 'Three buses hold 120 and four hold 160, so 4 are needed.',
    },
    vans: {
      text: 'Seven 20-passenger vans would be enough to carry everyone, but six would not.',
      holds: ({ people }) => people > 120 && people <= 140,
      reason: 'There are 121 to 140 people, who need 4 buses.',
    },
    floor: {
      text: 'More than 130 people are going.',
      holds: ({ people }) => people > 130,
      reason: 'At least 4 buses are needed.',
    },
    coaches: {
      text: 'Three 50-passenger coaches would be enough to carry everyone.',
      holds: ({ people }) => people <= 150,
      reason: 'At most 4 buses are needed.',
    },
    twoCoaches: {
      text: 'Two 50-passenger coaches would not be enough to carry everyone.',
      holds: ({ people }) => people > 100,
      reason: 'At least 3 buses are needed.',
    },
  },
  variants: [
    { pair: ['between', 'floor'], key: 'A', difficulty: -0.8 },
    { pair: ['coaches', 'vans'], key: 'B', difficulty: -0.2 },
    {
      pair: ['floor', 'coaches'],
      key: 'C',
      difficulty: -0.6,
      together: 'From 131 to 150 people need 4 buses.',
    },
    { pair: ['vans', 'between'], key: 'D' },
    {
      pair: ['twoCoaches', 'coaches'],
      key: 'E',
      difficulty: -0.3,
      together: 'The range from 101 to 150 lies on both sides of 120.',
    },
  ],
};
