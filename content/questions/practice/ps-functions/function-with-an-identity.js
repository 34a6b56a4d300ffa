import { findOnly, formatNumber, isClose, listSequences } from '@ascentile/content/authoring';

const RULES = {
  '3x': (x) => 3 * x,
  'x + 3': (x) => x + 3,
  'x²': (x) => x * x,
  '6 − x': (x) => 6 - x,
  '3ˣ': (x) => 3 ** x,
};

export default {
  difficulty: 0.9,
  variants: [
    {
      identity: 'f(a + b) = f(a) + f(b)',
      getSides: (f, a, b) => [f(a + b), f(a) + f(b)],
      rule: '3x',
      proof: '3(a + b) = 3a + 3b',
    },
    {
      identity: 'f(ab) = f(a)f(b)',
      getSides: (f, a, b) => [f(a * b), f(a) * f(b)],
      rule: 'x²',
      proof: '(ab)² = a²b²',
    },
    {
      identity: 'f(a + b) = f(a)f(b)',
      getSides: (f, a, b) => [f(a + b), f(a) * f(b)],
      rule: '3ˣ',
      proof: '3ᵃ⁺ᵇ = 3ᵃ × 3ᵇ',
    },
    {
      identity: 'f(a) − f(b) = b − a',
      getSides: (f, a, b) => [f(a) - f(b), b - a],
      rule: '6 − x',
      proof: '(6 − a) − (6 − b) = b − a',
    },
    {
      identity: 'f(a + b) = f(a) + b',
      getSides: (f, a, b) => [f(a + b), f(a) + b],
      rule: 'x + 3',
      proof: '(a + b) + 3 = (a + 3) + b',
    },
  ],
  build({ identity, getSides, rule, proof }) {
    const others = Object.keys(RULES).filter((name) => name !== rule);
    const describeFailure = (name) => {
      const [left, right] = getSides(RULES[name], 2, 3);
      return `gives ${formatNumber(left)} on the left but ${formatNumber(right)} on the right.`;
    };
    return {
      stem: `For which of the following functions f is it true that ${identity} for all positive numbers a and b?`,
      answer: `f(x) = ${rule}`,
      solution: `One counterexample rules a function out, so test a = 2 and b = 3 in each. Avoid 1 and equal values, which can work by accident. Only one function survives, and algebra confirms it: ${proof}.`,
      distractors: [...others.map((name) => [`f(x) = ${name}`, describeFailure(name)])],
    };
  },
  verify({ getSides }) {
    const pairs = listSequences([0.5, 1, 4, 7], 2);
    return `f(x) = ${findOnly(Object.keys(RULES), (name) => pairs.every(([a, b]) => isClose(...getSides(RULES[name], a, b))))}`;
  },
};
