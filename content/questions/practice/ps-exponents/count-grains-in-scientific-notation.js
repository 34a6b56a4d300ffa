import { formatPower } from '@ascentile/content/authoring';

export default {
  difficulty: -0.3,
  variants: [
    { total: 1.2, grain: 4, totalPower: 2, grainPower: 5 },
    { total: 3.5, grain: 5, totalPower: 3, grainPower: 4 },
    { total: 1.8, grain: 9, totalPower: 2, grainPower: 6 },
    { total: 4.8, grain: 8, totalPower: 4, grainPower: 5 },
    { total: 2.4, grain: 6, totalPower: 3, grainPower: 7 },
  ],
  build({ total, grain, totalPower, grainPower }) {
    const lead = Math.round((10 * total) / grain);
    const power = totalPower + 3 + grainPower - 1;
    const createChoice = (exponent) => ({
      text: `${lead} × ${formatPower(10, exponent)}`,
      value: lead * 10 ** exponent,
    });
    return {
      stem: `Each grain of a certain polishing powder has a mass of ${grain} × ${formatPower(10, -grainPower)} gram. How many grains are in a shipment of the powder that has a mass of ${total} × ${formatPower(10, totalPower)} kilograms? (1 kilogram = 1,000 grams)`,
      answer: createChoice(power),
      solution: `The shipment is ${total} × ${formatPower(10, totalPower + 3)} grams. Divide the leading numbers and subtract the exponents: ${total}/${grain} = ${lead / 10}, and ${totalPower + 3} − (−${grainPower}) = ${power + 1}. Finally, ${lead / 10} × ${formatPower(10, power + 1)} = ${createChoice(power).text}.`,
      distractors: [
        [createChoice(power - 3), 'does not convert kilograms to grams.'],
        [createChoice(power + 1), `changes ${lead / 10} to ${lead} without lowering the exponent.`],
        [createChoice(power + 2), `raises the exponent when changing ${lead / 10} to ${lead}.`],
        [createChoice(power - 6), 'divides by 1,000 to convert kilograms to grams.'],
        [
          createChoice(power + 3),
          'converts to grams twice, although the mass of a grain is already in grams.',
        ],
      ],
    };
  },
  verify: ({ total, grain, totalPower, grainPower }) =>
    (1000 * Number(`${total}e${totalPower}`)) / Number(`${grain}e-${grainPower}`),
};
