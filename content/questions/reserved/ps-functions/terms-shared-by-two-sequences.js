import { countWhere, lcm, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  variants: [
    { start: 5, small: 4, large: 6, terms: 50 },
    { start: 3, small: 6, large: 8, terms: 70 },
    { start: 2, small: 6, large: 10, terms: 64 },
  ],
  build({ start, small, large, terms }) {
    const span = small * (terms - 1);
    const period = lcm(small, large);
    const steps = Math.floor(span / period);
    return {
      stem: `Two sequences each have ${terms} terms, and each begins with ${start}. In one, each later term is ${small} more than the term before it; in the other, each later term is ${large} more than the term before it. How many numbers appear in both sequences?`,
      answer: steps + 1,
      solution: `Shared numbers start at ${start} and recur every ${period}, the least common multiple of ${small} and ${large}. The slower sequence ends ${span} above its start, which leaves room for ${steps} such steps. With the first term, that makes ${steps + 1}.`,
      distractors: [
        [steps, 'leaves out the shared first term.'],
        [
          Math.floor(span / (small * large)) + 1,
          'spaces the shared numbers by the product of the two differences.',
        ],
        [1, 'counts a number only if it has the same position in both sequences.'],
        [
          Math.floor(terms / period),
          'divides the number of terms, not their span, by the common spacing.',
        ],
      ],
    };
  },
  verify({ start, small, large, terms }) {
    const listTerms = (step) => range(0, terms - 1).map((index) => start + step * index);
    return countWhere(listTerms(small), (term) => listTerms(large).includes(term));
  },
};
