import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  stem: 'A teacher shares things equally among a group of more than one child, giving each child as many as possible and keeping what is left over. How many children are in the group?',
  approach:
    'The number of children divides the number of things handed out, and it must be greater than the number left over.',
  listCases: () => listCases({ children: range(2, 120) }),
  getAnswer: ({ children }) => children,
  describeCase: ({ children }) => `${formatNumber(children)} children`,
  statements: {
    walnuts: {
      text: 'When the teacher shares 33 walnuts, 8 are left over.',
      holds: ({ children }) => 33 % children === 8,
      reason: 'The number divides 25 and exceeds 8, so it is 25.',
    },
    stickers: {
      text: 'When the teacher shares 23 stickers, 9 are left over.',
      holds: ({ children }) => 23 % children === 9,
      reason: 'The number divides 14 and exceeds 9, so it is 14.',
    },
    crayons: {
      text: 'When the teacher shares 45 crayons, each child gets 3, and 3 are left over.',
      holds: ({ children }) => Math.floor(45 / children) === 3 && 45 % children === 3,
      reason: 'The 42 crayons handed out make 14 shares of 3.',
    },
    shells: {
      text: 'When the teacher shares 30 shells, 2 are left over.',
      holds: ({ children }) => 30 % children === 2,
      reason: 'The number divides 28 and exceeds 2: it is 4, 7, 14 or 28.',
    },
    beads: {
      text: 'When the teacher shares 50 beads, 8 are left over.',
      holds: ({ children }) => 50 % children === 8,
      reason: 'The number divides 42 and exceeds 8: it is 14, 21 or 42.',
    },
    buttons: {
      text: 'When the teacher shares 43 buttons, 1 is left over.',
      holds: ({ children }) => 43 % children === 1,
      reason: 'The number is any divisor of 42 other than 1.',
    },
    marbles: {
      text: 'When the teacher shares 52 marbles, 2 are left over.',
      holds: ({ children }) => 52 % children === 2,
      reason: 'The number divides 50 and exceeds 2: it is 5, 10, 25 or 50.',
    },
  },
  variants: [
    { pair: ['walnuts', 'marbles'], key: 'A' },
    { pair: ['shells', 'stickers'], key: 'B' },
    {
      pair: ['shells', 'beads'],
      key: 'C',
      difficulty: 1.4,
      together: 'Only 14 is on both lists. Seven divides both 28 and 42 but cannot leave 8 over.',
    },
    { pair: ['stickers', 'crayons'], key: 'D', difficulty: 1 },
    {
      pair: ['buttons', 'shells'],
      key: 'E',
      difficulty: 0.8,
      together: 'Both 7 and 14 divide 28 and 42.',
    },
  ],
};
