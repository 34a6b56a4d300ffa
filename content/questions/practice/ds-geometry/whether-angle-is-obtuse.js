import { formatNumber, listCombinations, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  stem: 'A triangular sign has sides of lengths a, b, and c, where a ≤ b ≤ c. Does the sign have an angle greater than 90°?',
  approach: 'The largest angle faces c, and it is obtuse exactly when c² > a² + b².',
  listCases: () =>
    listCombinations(range(1, 24), 3, { allowRepeats: true })
      .map(([a, b, c]) => ({ a, b, c }))
      .filter(({ a, b, c }) => a + b > c),
  getAnswer: ({ a, b, c }) => c ** 2 > a ** 2 + b ** 2,
  describeCase: ({ a, b, c }) =>
    `(a, b, c) = (${formatNumber(a)}, ${formatNumber(b)}, ${formatNumber(c)})`,
  statements: {
    long: {
      text: 'c = 1.5b',
      holds: ({ b, c }) => c === 1.5 * b,
      reason: 'Then c² = 2.25b², while a² + b² is at most 2b². The answer is yes.',
    },
    tie: {
      text: 'b = c',
      holds: ({ b, c }) => b === c,
      reason:
        'The two largest angles are equal, and a triangle cannot have two obtuse angles: a definite no.',
    },
    ratio: {
      text: 'a : b : c = 3 : 4 : 6',
      holds: ({ a, b, c }) => 4 * a === 3 * b && c === 2 * a,
      reason: 'Since 36 > 9 + 16, the answer is yes.',
    },
    legs: {
      text: 'a = 6 and b = 8',
      holds: ({ a, b }) => a === 6 && b === 8,
      reason: 'The longest side may be below or above 10.',
    },
    floor: {
      text: 'c > 10',
      holds: ({ c }) => c > 10,
      reason: 'The other sides are unknown.',
    },
    double: {
      text: 'c = 2a',
      holds: ({ a, c }) => c === 2 * a,
      reason: 'The middle side may be close to a or close to c.',
    },
  },
  variants: [
    { pair: ['long', 'floor'], key: 'A', difficulty: 1.9 },
    { pair: ['double', 'tie'], key: 'B' },
    { pair: ['legs', 'floor'], key: 'C', difficulty: 0.7, together: 'Then c² > 100 = a² + b².' },
    { pair: ['ratio', 'long'], key: 'D', difficulty: 1.7 },
    {
      pair: ['floor', 'double'],
      key: 'E',
      difficulty: 1.1,
      together: 'The size of the triangle does not affect its angles, and b is still free.',
    },
  ],
};
