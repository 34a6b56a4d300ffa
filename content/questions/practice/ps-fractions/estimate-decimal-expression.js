import { formatFraction, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { factor: 0.748, fraction: 3 / 4, amount: 1610, rounded: 1600, divisor: 0.0302, hundredths: 3 },
    { factor: 0.334, fraction: 1 / 3, amount: 2390, rounded: 2400, divisor: 0.0398, hundredths: 4 },
    { factor: 0.126, fraction: 1 / 8, amount: 4790, rounded: 4800, divisor: 0.0201, hundredths: 2 },
    { factor: 0.665, fraction: 2 / 3, amount: 903, rounded: 900, divisor: 0.0497, hundredths: 5 },
    { factor: 0.249, fraction: 1 / 4, amount: 7210, rounded: 7200, divisor: 0.0903, hundredths: 9 },
  ],
  build({ factor, fraction, amount, rounded, divisor, hundredths }) {
    const top = Math.round(fraction * rounded);
    const answer = (100 * top) / hundredths;
    return {
      stem: `Of the following, which is the best approximation of the result when the product of ${factor} and ${formatNumber(amount)} is divided by ${divisor}?`,
      answer,
      solution: `Replace the decimals with friendly fractions. The product is about ${formatFraction(fraction)} of ${formatNumber(rounded)}, or ${formatNumber(top)}. Dividing by about ${hundredths}/100 means multiplying by 100 and dividing by ${hundredths}, which gives ${formatNumber(answer)}.`,
      distractors: [
        [answer / 10, `divides by ${hundredths / 10} instead of ${hundredths / 100}.`],
        [answer / 100, `divides by ${hundredths} but never multiplies by 100.`],
        [(top * hundredths) / 100, `multiplies by ${hundredths / 100} instead of dividing.`],
        [top, 'is the product before the division.'],
      ],
    };
  },
  verify: ({ factor, amount, divisor }) => Number(((factor * amount) / divisor).toPrecision(2)),
};
