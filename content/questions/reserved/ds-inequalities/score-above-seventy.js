import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.7,
  stem: "Pia and Quentin each took the same driving theory test once. Was Pia's score on the test greater than 70?",
  approach:
    "A definite yes needs a lower limit of at least 70 on Pia's score. Inequalities chain only when they point the same way.",
  listCases: () => listCases({ pia: range(50, 99), quentin: range(50, 99) }),
  getAnswer: ({ pia }) => pia > 70,
  describeCase: ({ pia, quentin }) => `Pia ${pia} with Quentin ${quentin}`,
  statements: {
    doubled: {
      text: "Twice Pia's score was greater than 150.",
      holds: ({ pia }) => 2 * pia > 150,
      reason: 'Halving shows that Pia scored more than 75.',
    },
    higher: {
      text: "Pia's score was greater than Quentin's.",
      holds: ({ pia, quentin }) => pia > quentin,
      reason: "Quentin's score is unknown.",
    },
    floor: {
      text: "Quentin's score was greater than 74.",
      holds: ({ quentin }) => quentin > 74,
      reason: 'This says nothing about Pia.',
    },
    ceiling: {
      text: "Quentin's score was less than 80.",
      holds: ({ quentin }) => quentin < 80,
      reason: "This does not involve Pia's score.",
    },
  },
  variants: [
    { pair: ['doubled', 'higher'], key: 'A', difficulty: -2 },
    {
      pair: ['higher', 'floor'],
      key: 'C',
      together: 'Pia scored more than Quentin, who scored more than 74.',
    },
    {
      pair: ['ceiling', 'higher'],
      key: 'E',
      difficulty: -1.4,
      together: 'An upper limit for Quentin gives no lower limit for Pia.',
    },
  ],
};
