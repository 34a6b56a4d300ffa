import { formatMoney, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.8,
  stem: 'A cycle shop sells all of its helmets at one price and all of its locks at another price. What is the price of one helmet?',
  approach:
    'Let the prices be h and k dollars. One equation in h alone is enough, and so are two different linear equations in h and k.',
  listCases: () => listCases({ helmet: range(10, 60), lock: range(5, 40) }),
  getAnswer: ({ helmet }) => helmet,
  format: formatMoney,
  describeCase: ({ helmet, lock }) => `helmets at $${helmet} with locks at $${lock}`,
  statements: {
    three: {
      text: 'Three helmets cost a total of $108.',
      holds: ({ helmet }) => 3 * helmet === 108,
      reason: '3h = 108 gives h = 36.',
    },
    total: {
      text: 'One helmet and one lock cost a total of $48.',
      holds: ({ helmet, lock }) => helmet + lock === 48,
      reason: 'The $48 can be split in many ways.',
    },
    ratio: {
      text: 'A helmet costs 3 times as much as a lock.',
      holds: ({ helmet, lock }) => helmet === 3 * lock,
      reason: 'h = 3k gives no dollar amount.',
    },
    doubled: {
      text: 'Two helmets and two locks cost a total of $96.',
      holds: ({ helmet, lock }) => 2 * helmet + 2 * lock === 96,
      reason: 'This reduces to h + k = 48.',
    },
  },
  variants: [
    { pair: ['three', 'total'], key: 'A', difficulty: -2 },
    {
      pair: ['total', 'ratio'],
      key: 'C',
      difficulty: -1.5,
      together: '3k + k = 48 gives k = 12 and h = 36.',
    },
    {
      pair: ['total', 'doubled'],
      key: 'E',
      difficulty: -1.1,
      together: 'The two statements are the same equation.',
    },
  ],
};
