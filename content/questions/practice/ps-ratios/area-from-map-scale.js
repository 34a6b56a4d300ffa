import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  variants: [
    { centimeters: 2, kilometers: 5, area: 12 },
    { centimeters: 3, kilometers: 6, area: 18 },
    { centimeters: 4, kilometers: 10, area: 32 },
    { centimeters: 2, kilometers: 3, area: 20 },
    { centimeters: 5, kilometers: 15, area: 25 },
  ],
  build({ centimeters, kilometers, area }) {
    const scale = kilometers / centimeters;
    const answer = area * scale ** 2;
    return {
      stem: `On a forestry map, a length of ${centimeters} centimeters represents ${kilometers} kilometers. A reserve covers ${area} square centimeters on the map. What is the actual area of the reserve, in square kilometers?`,
      answer,
      solution: `One centimeter represents ${scale} kilometers. Area scales in two directions, so one square centimeter represents ${scale} × ${scale} = ${scale ** 2} square kilometers. The reserve covers ${area} × ${scale ** 2} = ${answer} square kilometers.`,
      distractors: [
        [area * scale, 'applies the length scale only once.'],
        [area * kilometers ** 2, `reads the scale as 1 centimeter to ${kilometers} kilometers.`],
        [(area * kilometers ** 2) / centimeters, 'squares the kilometers but not the centimeters.'],
        [
          area * kilometers,
          `lets each square centimeter represent ${kilometers} square kilometers.`,
        ],
        [area * scale ** 3, 'cubes the scale, as for a volume.'],
      ],
    };
  },
  verify({ centimeters, kilometers, area }) {
    const side = findRoot(
      (length) => Math.sqrt(area) / length - centimeters / kilometers,
      0.1,
      1000,
    );
    return side * side;
  },
};
