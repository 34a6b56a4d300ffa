import { createNumeralChoice, listCases, range } from '@ascentile/content/authoring';

const STATEMENTS = {
  product: { text: 'ab', evaluate: ({ a, b }) => a * b },
  total: { text: 'a + b', evaluate: ({ a, b }) => a + b },
  all: { text: 'a + b + c', evaluate: ({ a, b, c }) => a + b + c },
  last: { text: 'bc', evaluate: ({ b, c }) => b * c },
  outer: { text: 'a + c', evaluate: ({ a, c }) => a + c },
  triple: { text: 'abc', evaluate: ({ a, b, c }) => a * b * c },
};
const NUMERALS = ['I', 'II', 'III'];

export default {
  difficulty: 0.9,
  variants: [
    {
      given: 'a(b + c)',
      evaluate: ({ a, b, c }) => a * (b + c),
      names: ['product', 'last', 'all'],
      flags: [false, true, true],
      deduction: 'Both factors are odd, so a is odd and exactly one of b and c is odd',
    },
    {
      given: '(a + b)(b + c)',
      evaluate: ({ a, b, c }) => (a + b) * (b + c),
      names: ['outer', 'all', 'product'],
      flags: [true, false, true],
      deduction: 'Both factors are odd, so either b alone is odd or b alone is even',
    },
    {
      given: 'ab + 2c',
      evaluate: ({ a, b, c }) => a * b + 2 * c,
      names: ['total', 'last', 'all'],
      flags: [true, false, false],
      deduction: 'Since 2c is even, ab is odd, so a and b are both odd while c may be anything',
    },
    {
      given: 'ab + c',
      evaluate: ({ a, b, c }) => a * b + c,
      names: ['product', 'all', 'triple'],
      flags: [false, false, true],
      deduction:
        'Either a and b are odd and c is even, or c is odd and at least one of a and b is even',
    },
    {
      given: '(a + 1)(b + 2c)',
      evaluate: ({ a, b, c }) => (a + 1) * (b + 2 * c),
      names: ['outer', 'product', 'last'],
      flags: [false, true, false],
      deduction: 'Both factors are odd, so a is even and b is odd while c may be anything',
    },
  ],
  build({ given, evaluate, names, flags, deduction }) {
    const statements = names.map((name) => STATEMENTS[name]);
    const cases = listCases({ a: [1, 2], b: [1, 2], c: [1, 2] }).filter(
      (values) => evaluate(values) % 2 === 1,
    );
    const describeError = (index) => {
      const { text, evaluate: evaluateStatement } = statements[index];
      if (flags[index]) return `omits ${text}, which is even in every case`;
      const { a, b, c } = cases.find((values) => evaluateStatement(values) % 2 === 1);
      return `includes ${text}, which is odd when a = ${a}, b = ${b} and c = ${c}`;
    };
    return {
      stem: `If a, b, and c are integers and ${given} is odd, which of the following must be even?\n\n${statements.map(({ text }, index) => `${NUMERALS[index]}. ${text}`).join('\n\n')}`,
      answer: createNumeralChoice(...flags),
      solution: `${deduction}. Test each expression in every case that this allows. Only ${statements
        .filter((_, index) => flags[index])
        .map(({ text }) => text)
        .join(' and ')} must be even.`,
      distractors: [[0], [1], [2], [0, 1], [1, 2], [0, 2]].map((flipped) => [
        createNumeralChoice(...flags.map((flag, index) => flag !== flipped.includes(index))),
        `${flipped.map(describeError).join('; it also ')}.`,
      ]),
    };
  },
  verify({ evaluate, names }) {
    const cases = listCases({ a: range(0, 5), b: range(0, 5), c: range(0, 5) }).filter(
      (values) => evaluate(values) % 2 === 1,
    );
    return createNumeralChoice(
      ...names.map((name) => cases.every((values) => STATEMENTS[name].evaluate(values) % 2 === 0)),
    );
  },
};
