import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.5,
  variants: [
    { size: 12, full: 9, left: 7, newSize: 8 },
    { size: 15, full: 7, left: 13, newSize: 9 },
    { size: 14, full: 8, left: 10, newSize: 8 },
    { size: 16, full: 6, left: 13, newSize: 7 },
    { size: 18, full: 5, left: 14, newSize: 11 },
  ],
  build({ size, full, left, newSize }) {
    const total = size * full + left;
    const answer = Math.ceil(total / newSize);
    return {
      stem: `When a collector puts her postcards into an album, ${size} to a page, she fills ${full} pages and has ${left} postcards left over. What is the least number of pages that she would need to hold all the postcards if each page held only ${newSize}?`,
      answer,
      solution: `She has ${size} × ${full} + ${left} = ${total} postcards. Dividing by ${newSize} gives ${answer - 1} with a remainder of ${total % newSize}. The remainder needs a page of its own, so ${answer} pages are required.`,
      distractors: [
        [answer - 1, 'counts only the full pages.'],
        [
          Math.floor((size * full) / newSize),
          `forgets the ${left} extra postcards and counts only full pages.`,
        ],
        [total % newSize, 'is the remainder, not the number of pages.'],
        [full + 1, `is the number of pages needed at ${size} to a page.`],
        [
          Math.ceil((size * full - left) / newSize),
          'subtracts the leftover postcards instead of adding them.',
        ],
      ],
    };
  },
  verify({ size, full, left, newSize }) {
    const total = findOnly(
      range(1, 500),
      (count) => Math.floor(count / size) === full && count % size === left,
    );
    return range(1, 100).find((pages) => pages * newSize >= total);
  },
};
