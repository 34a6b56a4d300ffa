import { formatNumber, isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  stem: 'A paving stone has the shape of a regular polygon, with all sides equal and all angles equal. How many sides does the stone have?',
  approach:
    'With n sides, the interior angles add to 180(n − 2) degrees and each exterior angle is 360/n degrees.',
  listCases: () => listCases({ sides: range(3, 40), length: range(1, 40) }),
  getAnswer: ({ sides }) => sides,
  describeCase: ({ sides, length }) => `${formatNumber(sides)} sides of ${formatNumber(length)} cm`,
  statements: {
    angle: {
      text: 'Each interior angle is 3 times as large as each exterior angle.',
      holds: ({ sides }) => isClose(180 - 360 / sides, (3 * 360) / sides),
      reason: 'The two add to 180°, so the exterior angle is 45° and n = 8.',
    },
    angleSum: {
      text: 'The sum of the interior angles is between 1,000° and 1,200°.',
      holds: ({ sides }) => 180 * (sides - 2) > 1000 && 180 * (sides - 2) < 1200,
      reason: 'The only multiple of 180 in that range is 1,080, so n = 8.',
    },
    perimeter: {
      text: 'The perimeter of the stone is 96 centimeters.',
      holds: ({ sides, length }) => sides * length === 96,
      reason: 'The length of a side is unknown.',
    },
    side: {
      text: 'Each side is 12 centimeters long.',
      holds: ({ length }) => length === 12,
      reason: "A side's length says nothing about the shape.",
    },
    obtuse: {
      text: 'Each interior angle is greater than 120°.',
      holds: ({ sides }) => sides > 6,
      reason: "A hexagon's angles are 120°, so n > 6.",
    },
  },
  variants: [
    { pair: ['angle', 'perimeter'], key: 'A' },
    { pair: ['obtuse', 'angleSum'], key: 'B', difficulty: 0.5 },
    {
      pair: ['side', 'perimeter'],
      key: 'C',
      difficulty: -1.6,
      together: 'There are 96/12 = 8 sides.',
    },
    { pair: ['angleSum', 'angle'], key: 'D', difficulty: 0.6 },
    {
      pair: ['perimeter', 'obtuse'],
      key: 'E',
      difficulty: -0.2,
      together: 'Any polygon with more than 6 sides can have this perimeter.',
    },
  ],
};
