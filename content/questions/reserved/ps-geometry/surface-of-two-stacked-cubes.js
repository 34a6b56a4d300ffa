import { sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { large: 5, small: 2 },
    { large: 6, small: 3 },
    { large: 7, small: 4 },
  ],
  build({ large, small }) {
    const base = 6 * large ** 2;
    const face = small ** 2;
    return {
      stem: `One entire face of a cube with edges of ${small} inches is glued to a face of a cube with edges of ${large} inches. What is the total surface area, in square inches, of the resulting solid?`,
      answer: base + 4 * face,
      solution: `Apart, the cubes have surface areas of ${base} and ${6 * face}. Gluing hides one face of the small cube and an equal patch of the large one, so subtract 2 × ${face} to get ${base + 4 * face}.`,
      distractors: [
        [base + 5 * face, "removes the small cube's hidden face but not the patch that it covers."],
        [base + 6 * face, 'removes nothing for the glued faces.'],
        [5 * large ** 2 + 5 * face, 'removes an entire face of the large cube.'],
        [large ** 3 + small ** 3, 'is the volume of the solid.'],
        [base, 'counts only the large cube.'],
      ],
    };
  },
  verify({ large, small }) {
    const topView = large * large;
    const sideView = sum([...Array(large).fill(large), ...Array(small).fill(small)]);
    return 2 * topView + 4 * sideView;
  },
};
