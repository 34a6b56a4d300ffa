import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  stem: 'A clerk wants to stand a set of identical binders side by side on an empty shelf that is 90 centimeters long. Is the shelf long enough for all of the binders?',
  approach: 'The question is whether the number of binders times their thickness is at most 90.',
  listCases: () => listCases({ count: range(10, 60), thickness: range(1, 8, 0.25) }),
  getAnswer: ({ count, thickness }) => count * thickness <= 90,
  describeCase: ({ count, thickness }) => `${count} binders of ${thickness} cm`,
  statements: {
    half: {
      text: 'Half of the binders would take up less than 42 centimeters of the shelf.',
      holds: ({ count, thickness }) => (count * thickness) / 2 < 42,
      reason: 'All of them take up less than 84 centimeters.',
    },
    few: {
      text: 'There are fewer than 30 binders.',
      holds: ({ count }) => count < 30,
      reason: 'The thickness is unknown.',
    },
    thin: {
      text: 'Each binder is less than 3 centimeters thick.',
      holds: ({ thickness }) => thickness < 3,
      reason: 'The number of binders is unknown.',
    },
    thick: {
      text: 'Each binder is more than 3 centimeters thick.',
      holds: ({ thickness }) => thickness > 3,
      reason: 'There could be few binders or many.',
    },
  },
  variants: [
    { pair: ['few', 'half'], key: 'B', difficulty: -1 },
    {
      pair: ['thin', 'few'],
      key: 'C',
      difficulty: -0.8,
      together: 'The binders take up less than 30 × 3 = 90 centimeters.',
    },
    {
      pair: ['few', 'thick'],
      key: 'E',
      difficulty: -0.4,
      together:
        'An upper limit on one factor and a lower limit on the other do not settle the product.',
    },
  ],
};
