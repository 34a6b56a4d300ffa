import { findOnly, formatTerms, isClose, listSequences, range } from '@ascentile/content/authoring';

const formatQuotient = ([a, b, c, d]) =>
  `\\( \\dfrac{${formatTerms([a, 'y'], [b])}}{${formatTerms([c, 'y'], [d])}} \\)`.replaceAll(
    '−',
    '-',
  );

export default {
  difficulty: 0.6,
  variants: [
    { a: 3, b: 2, c: 4 },
    { a: 2, b: 7, c: 5 },
    { a: 5, b: 1, c: 2 },
    { a: 4, b: 9, c: 3 },
    { a: 6, b: 5, c: 7 },
  ],
  build({ a, b, c }) {
    return {
      stem: `If \\( y = \\frac{${a}x+${b}}{x-${c}} \\), where x ≠ ${c} and y ≠ ${a}, which of the following expresses x in terms of y?`,
      answer: formatQuotient([c, b, 1, -a]),
      solution: `Clear the fraction: xy − ${c}y = ${a}x + ${b}. Since x appears twice, gather its terms on one side and factor: x(y − ${a}) = ${c}y + ${b}. Dividing by y − ${a} isolates x.`,
      distractors: [
        [
          formatQuotient([c, -b, 1, -a]),
          `changes the sign of ${b}, which never crosses the equation.`,
        ],
        [formatQuotient([c, b, 1, a]), `moves ${a}x across without changing its sign.`],
        [formatQuotient([a, b, 1, -c]), 'merely exchanges the letters x and y.'],
        [formatQuotient([c, -b, 1, a]), `gives both ${a} and ${b} the wrong sign.`],
      ],
    };
  },
  verify({ a, b, c }) {
    const points = [10, 11, 13].map((x) => [x, (a * x + b) / (x - c)]);
    const [slope, constant, shift] = findOnly(listSequences(range(-9, 9), 3), ([p, q, r]) =>
      points.every(([x, y]) => isClose(p * y + q, x * (y + r))),
    );
    return formatQuotient([slope, constant, 1, shift]);
  },
};
