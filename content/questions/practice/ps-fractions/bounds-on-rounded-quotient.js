import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [
    { mass: 340, volume: 18, isUpper: true },
    { mass: 520, volume: 24, isUpper: false },
    { mass: 270, volume: 32, isUpper: true },
    { mass: 610, volume: 45, isUpper: false },
    { mass: 480, volume: 26, isUpper: true },
  ],
  build({ mass, volume, isUpper }) {
    const sign = isUpper ? 1 : -1;
    const createChoice = (massShift, volumeShift) =>
      `${mass + sign * massShift}/${volume + sign * volumeShift}`;
    return {
      stem: `The mass of a metal sample is ${mass} grams, to the nearest 10 grams, and its volume is ${volume} cubic centimeters, to the nearest cubic centimeter. Which of the following is closest to the ${isUpper ? 'greatest' : 'least'} possible density of the sample, in grams per cubic centimeter?`,
      answer: createChoice(5, -0.5),
      solution: `A rounded figure can be off by half of its rounding unit. So the mass is between ${mass - 5} and ${mass + 5}, and the volume is between ${volume - 0.5} and ${volume + 0.5}. A quotient is ${isUpper ? 'greatest with the largest numerator and the smallest' : 'least with the smallest numerator and the largest'} denominator, which gives ${createChoice(5, -0.5)}.`,
      distractors: [
        [
          createChoice(5, 0.5),
          'moves both measurements the same way, so the errors partly cancel.',
        ],
        [createChoice(-5, 0.5), 'is the opposite extreme.'],
        [createChoice(10, -1), 'allows a full rounding unit of error instead of half of one.'],
        [createChoice(0.5, -0.5), 'treats the mass as rounded to the nearest gram.'],
      ],
    };
  },
  verify: ({ mass, volume, isUpper }) =>
    Object.values(
      listCases({ grams: range(mass - 5, mass + 5), size: range(volume - 0.5, volume + 0.5, 0.25) })
        .sort((a, b) => a.grams / a.size - b.grams / b.size)
        .at(isUpper ? -1 : 0),
    ).join('/'),
};
