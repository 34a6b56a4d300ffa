import { formatRadical, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  stem: 'Points A and B lie on a circle with center O, and chord AB is not a diameter. What is the length of chord AB?',
  approach:
    'OA and OB are radii, so triangle OAB is isosceles. An angle fixes its shape, and a length is needed to fix its size.',
  listCases: () => listCases({ radius: range(1, 12), angle: [60, 90, 120] }),
  getAnswer: ({ radius, angle }) =>
    Math.sqrt(Math.round(2 * radius ** 2 * (1 - Math.cos((angle * Math.PI) / 180)))),
  format: formatRadical,
  describeCase: ({ radius, angle }) => `radius ${radius} with angle AOB = ${angle}°`,
  statements: {
    arcAndAngle: {
      text: 'Minor arc AB has length 2π and is 1/6 of the circle.',
      holds: ({ radius, angle }) => angle === 60 && radius * angle === 360,
      reason:
        'The circumference is 12π, so the radius is 6. With 60° at O the triangle is equilateral, and AB = 6.',
    },
    area: {
      text: 'The area of the circle is 36π.',
      holds: ({ radius }) => radius === 6,
      reason: 'The radius is 6, but A and B may be near or far apart.',
    },
    angle: {
      text: 'Angle OAB measures 60°.',
      holds: ({ angle }) => (180 - angle) / 2 === 60,
      reason: 'The triangle is equilateral, but of unknown size.',
    },
    arc: {
      text: 'Major arc AB is 5 times as long as minor arc AB.',
      holds: ({ angle }) => 360 - angle === 5 * angle,
      reason: 'Angle AOB is 60°, but no length is given.',
    },
  },
  variants: [
    { pair: ['arcAndAngle', 'area'], key: 'A', difficulty: 0.4 },
    {
      pair: ['area', 'angle'],
      key: 'C',
      difficulty: -0.1,
      together: 'The triangle is equilateral with sides of 6.',
    },
    {
      pair: ['angle', 'arc'],
      key: 'E',
      together: 'Both statements give the same shape and no size.',
    },
  ],
};
