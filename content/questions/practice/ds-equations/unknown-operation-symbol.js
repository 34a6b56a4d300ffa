const OPERATIONS = {
  addition: (a, b) => a + b,
  subtraction: (a, b) => a - b,
  multiplication: (a, b) => a * b,
  division: (a, b) => a / b,
};

export default {
  difficulty: -0.6,
  stem: 'The symbol ◇ stands for one of the four operations: addition, subtraction, multiplication, or division. What is the value of 6 ◇ 3?',
  approach: 'Test all four operations on each statement and keep those that work.',
  listCases: () =>
    Object.entries(OPERATIONS).map(([name, applyOperation]) => ({ name, applyOperation })),
  getAnswer: ({ applyOperation }) => applyOperation(6, 3),
  describeCase: ({ name }) => `${name}`,
  statements: {
    self: {
      text: '5 ◇ 5 = 1',
      holds: ({ applyOperation }) => applyOperation(5, 5) === 1,
      reason: 'The four results are 10, 0, 25 and 1, so ◇ is division.',
    },
    half: {
      text: '1 ◇ 4 lies between 0 and 1.',
      holds: ({ applyOperation }) => applyOperation(1, 4) > 0 && applyOperation(1, 4) < 1,
      reason: 'The four results are 5, −3, 4 and 1/4, so ◇ is division.',
    },
    identity: {
      text: '7 ◇ 1 = 7',
      holds: ({ applyOperation }) => applyOperation(7, 1) === 7,
      reason: 'Multiplication and division both work.',
    },
    fourTwo: {
      text: '4 ◇ 2 = 2',
      holds: ({ applyOperation }) => applyOperation(4, 2) === 2,
      reason: 'Subtraction and division both work.',
    },
    zero: {
      text: '0 ◇ 9 = 0',
      holds: ({ applyOperation }) => applyOperation(0, 9) === 0,
      reason: 'Zero times 9 and zero divided by 9 are both 0.',
    },
  },
  variants: [
    { pair: ['self', 'identity'], key: 'A', difficulty: -0.9 },
    { pair: ['fourTwo', 'half'], key: 'B', difficulty: -0.5 },
    {
      pair: ['identity', 'fourTwo'],
      key: 'C',
      difficulty: -0.5,
      together: 'Only division fits both, so the value is 2.',
    },
    { pair: ['half', 'self'], key: 'D', difficulty: -0.9 },
    {
      pair: ['zero', 'identity'],
      key: 'E',
      together: 'Multiplication and division each satisfy both statements.',
    },
  ],
};
