import { sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [
    { total: 120, singles: [25, 20, 15], pairs: [10, 8, 6], triple: 4 },
    { total: 150, singles: [30, 28, 17], pairs: [12, 9, 7], triple: 6 },
    { total: 200, singles: [45, 35, 30], pairs: [15, 10, 12], triple: 8 },
    { total: 100, singles: [20, 16, 12], pairs: [9, 5, 7], triple: 3 },
    { total: 180, singles: [40, 32, 24], pairs: [14, 11, 8], triple: 5 },
  ],
  build({ total, singles, pairs, triple }) {
    const sizes = [
      singles[0] + pairs[0] + pairs[1],
      singles[1] + pairs[0] + pairs[2],
      singles[2] + pairs[1] + pairs[2],
    ].map((size) => size + triple);
    const overlaps = pairs.map((pair) => pair + triple);
    const union = sum(sizes) - sum(overlaps) + triple;
    const counts = [...sizes, ...overlaps, triple];
    const rows = [
      'Bus',
      'Rail',
      'Ferry',
      'Bus and rail',
      'Bus and ferry',
      'Rail and ferry',
      'All three',
    ]
      .map((name, index) => `| ${name} | ${counts[index]} |`)
      .join('\n');
    return {
      stem: `| Service used | People |\n| --- | --- |\n${rows}\n\nThe table shows the results of a survey of ${total} people. Each row counts everyone who used the services named, whether or not they also used another. How many of the people used none of the three services?`,
      answer: total - union,
      solution: `Add the three services, ${sum(sizes)}, and subtract the pairs, ${sum(overlaps)}. Those who used all three have now been added three times and removed three times, so add the ${triple} back. That makes ${union} users, leaving ${total - union}.`,
      distractors: [
        [total - union + triple, 'never adds back those who used all three.'],
        [
          total - union + 3 * triple,
          'reads the pair rows as "exactly two" and subtracts the last row twice.',
        ],
        [
          total - union + 2 * triple,
          'subtracts those who used all three instead of adding them back.',
        ],
        [union, 'is the number who used at least one service.'],
      ],
    };
  },
  verify: ({ total, singles, pairs, triple }) => total - sum([...singles, ...pairs, triple]),
};
