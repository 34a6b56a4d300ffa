import { formatFraction, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  variants: [
    { block: [1, 4, 8], count: 50 },
    { block: [2, 5, 9], count: 41 },
    { block: [1, 3, 5], count: 62 },
    { block: [4, 8, 6], count: 32 },
    { block: [7, 2, 9], count: 80 },
  ],
  build({ block, count }) {
    const digits = block.join('');
    const fraction = formatFraction(Number(digits) / 999);
    const cycles = Math.floor(count / 3);
    const fullSum = cycles * sum(block);
    const answer = fullSum + block[0] + block[1];
    return {
      stem: `When the fraction ${fraction} is written as a decimal, its digits repeat without end. What is the sum of the first ${count} digits to the right of the decimal point?`,
      answer,
      solution: `Since 27 × 37 = 999, the fraction equals ${digits}/999 = 0.${digits}${digits}…. The first ${count} digits are ${cycles} full blocks, each with sum ${sum(block)}, followed by ${block[0]} and ${block[1]}. The total is ${fullSum} + ${block[0] + block[1]} = ${answer}.`,
      distractors: [
        [fullSum, 'omits the two digits after the last full block.'],
        [fullSum + sum(block), 'counts the unfinished block in full.'],
        [fullSum + block[0], 'takes only one digit of the unfinished block.'],
        [
          fullSum + block[1] + block[2],
          'finishes with the last two digits of a block instead of the first two.',
        ],
        [count * sum(block), `counts ${count} blocks instead of ${count} digits.`],
      ],
    };
  },
  verify({ block, count }) {
    let remainder = Number(block.join(''));
    let total = 0;
    for (let index = 0; index < count; index++) {
      total += Math.floor((remainder * 10) / 999);
      remainder = (remainder * 10) % 999;
    }
    return total;
  },
};
