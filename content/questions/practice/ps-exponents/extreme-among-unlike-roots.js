import { formatNumber, formatPower } from '@ascentile/content/authoring';

const formatRoot = ([radicand, index]) =>
  `\\( \\sqrt${index === 2 ? '' : `[${index}]`}{${radicand}} \\)`;

export default {
  difficulty: 1,
  variants: [
    {
      roots: [
        [3, 3],
        [2, 2],
        [7, 6],
        [60, 12],
        [3, 4],
      ],
      isGreatest: true,
    },
    {
      roots: [
        [5, 4],
        [3, 3],
        [2, 2],
        [11, 6],
        [110, 12],
      ],
      isGreatest: true,
    },
    {
      roots: [
        [3, 2],
        [5, 3],
        [8, 4],
        [26, 6],
        [700, 12],
      ],
      isGreatest: true,
    },
    {
      roots: [
        [6, 4],
        [4, 3],
        [3, 2],
        [15, 6],
        [240, 12],
      ],
      isGreatest: false,
    },
    {
      roots: [
        [5, 3],
        [3, 2],
        [10, 4],
        [26, 6],
        [650, 12],
      ],
      isGreatest: false,
    },
  ],
  build({ roots: [key, ...others], isGreatest }) {
    const describePower = ([radicand, index]) =>
      index === 12
        ? String(radicand)
        : `${formatPower(radicand, 12 / index)} = ${formatNumber(radicand ** (12 / index))}`;
    return {
      stem: `Each of the five roots below lies between 1 and 2 on the number line. Which of them is closest to ${isGreatest ? 2 : 1}?`,
      answer: formatRoot(key),
      solution: `Raising positive numbers to the same power keeps their order. The 12th power clears all five roots, since 12 is the least common multiple of the indexes. For ${formatRoot(key)} it gives ${describePower(key)}, the ${isGreatest ? 'greatest' : 'least'} of the five results.`,
      distractors: others.map((root) => [
        formatRoot(root),
        `has the 12th power ${describePower(root)}, which is ${isGreatest ? 'less' : 'greater'}.`,
      ]),
    };
  },
  verify: ({ roots, isGreatest }) =>
    formatRoot(
      roots.toSorted(([a, m], [b, n]) => a ** (1 / m) - b ** (1 / n)).at(isGreatest ? -1 : 0),
    ),
};
