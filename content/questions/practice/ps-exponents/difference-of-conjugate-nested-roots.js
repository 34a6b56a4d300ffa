import { formatRadical } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  variants: [
    { whole: 7, radicand: 13 },
    { whole: 8, radicand: 15 },
    { whole: 9, radicand: 56 },
    { whole: 11, radicand: 85 },
    { whole: 10, radicand: 51 },
  ],
  build({ whole, radicand }) {
    const product = Math.sqrt(whole ** 2 - radicand);
    const square = 2 * whole - 2 * product;
    const answer = Math.sqrt(square);
    return {
      stem: `If \\( p = \\sqrt{${whole}+\\sqrt{${radicand}}} \\) and \\( q = \\sqrt{${whole}-\\sqrt{${radicand}}} \\), by how much does p exceed q?`,
      answer,
      format: formatRadical,
      solution: `Square the difference. The sum p² + q² is ${2 * whole}, and pq = √(${whole ** 2} − ${radicand}) = ${product}. So (p − q)² = ${2 * whole} − 2 × ${product} = ${square}. Since p is the greater, p − q = ${formatRadical(answer)}.`,
      distractors: [
        [square, 'is the square of the difference.'],
        [Math.sqrt(2 * whole + 2 * product), 'is p + q.'],
        [Math.sqrt(2 * whole), 'drops the cross term when squaring.'],
        [Math.sqrt(2 * whole - product), 'subtracts pq once instead of twice.'],
        [2 * Math.sqrt(radicand), 'is p² − q².'],
      ],
    };
  },
  verify: ({ whole, radicand }) =>
    Math.sqrt(whole + Math.sqrt(radicand)) - Math.sqrt(whole - Math.sqrt(radicand)),
};
