import { formatRadical } from '@ascentile/content/authoring';

export default {
  difficulty: -0.9,
  variants: [
    { lead: 3, a: 14, b: 21, c: 6 },
    { lead: 2, a: 15, b: 35, c: 21 },
    { lead: 5, a: 6, b: 30, c: 5 },
    { lead: 4, a: 10, b: 15, c: 6 },
    { lead: 2, a: 22, b: 33, c: 6 },
  ],
  build({ lead, a, b, c }) {
    const radicand = (a * b) / c;
    const root = Math.sqrt(radicand);
    const answer = lead * root;
    return {
      stem: `\\( \\dfrac{${lead}\\sqrt{${a}} \\times \\sqrt{${b}}}{\\sqrt{${c}}} \\)\n\nThe expression shown simplifies to which of the following?`,
      answer,
      format: formatRadical,
      solution: `Square roots multiply and divide under a single radical, so cancel there before doing any arithmetic: ${a} × ${b} ÷ ${c} = ${radicand}. The root of ${radicand} is ${root}, and the ${lead} outside makes the result ${answer}.`,
      distractors: [
        [Math.sqrt(lead * radicand), `moves the ${lead} under the radical without squaring it.`],
        [lead * radicand, `never takes the root of ${radicand}.`],
        [root, `drops the coefficient ${lead}.`],
        [lead * Math.sqrt(root), `takes the root of ${radicand} but leaves the radical in place.`],
        [lead + root, 'adds the coefficient to the root instead of multiplying.'],
        [lead * lead * root, `squares the ${lead} but leaves it outside the radical.`],
      ],
    };
  },
  verify: ({ lead, a, b, c }) => (lead * Math.sqrt(a) * Math.sqrt(b)) / Math.sqrt(c),
};
