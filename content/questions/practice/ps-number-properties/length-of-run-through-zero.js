import { findOnly, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { depth: 14, extra: 3 },
    { depth: 20, extra: 2 },
    { depth: 17, extra: 4 },
    { depth: 25, extra: 3 },
    { depth: 11, extra: 5 },
  ],
  build({ depth, extra }) {
    const tail = range(depth + 1, depth + extra);
    const answer = 2 * depth + 1 + extra;
    return {
      stem: `The least number in a list of consecutive integers is −${depth}, and the sum of all the integers in the list is ${sum(tail)}. How many integers are in the list?`,
      answer,
      solution: `The integers from −${depth} through ${depth} cancel, and there are ${2 * depth + 1} of them, counting zero. The sum must come from those that follow: ${tail.join(' + ')} = ${sum(tail)}. That is ${extra} more, for ${answer} in all.`,
      distractors: [
        [answer - 1, 'forgets to count zero.'],
        [depth + extra, 'is the greatest integer in the list.'],
        [2 * depth + 1, 'counts only the integers that cancel.'],
        [extra, 'counts only the integers that do not cancel.'],
        [depth + extra + 1, 'leaves out the negative integers.'],
      ],
    };
  },
  verify({ depth, extra }) {
    const total = (extra * (2 * depth + extra + 1)) / 2;
    return findOnly(range(1, 100), (count) => sum(range(-depth, count - depth - 1)) === total);
  },
};
