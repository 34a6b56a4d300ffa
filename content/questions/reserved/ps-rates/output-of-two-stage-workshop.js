import { range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  variants: [
    { workers: 20, cut: 12, sew: 8 },
    { workers: 16, cut: 10, sew: 6 },
    { workers: 18, cut: 14, sew: 4 },
  ],
  build({ workers, cut, sew }) {
    const cutters = (workers * sew) / (cut + sew);
    return {
      stem: `Every apron made in a workshop must be both cut and sewn. In an hour, any one worker can either cut ${cut} aprons or sew ${sew}. If ${workers} workers are divided between the two tasks, what is the greatest number of aprons per hour that the workshop can steadily make?`,
      answer: cutters * cut,
      solution: `Output is greatest when the two tasks keep pace. With c cutters, ${cut}c = ${sew}(${workers} − c), so c = ${cutters}. They cut ${cutters * cut} aprons an hour, which the other ${workers - cutters} workers can just sew.`,
      distractors: [
        [(workers * sew) / 2, 'divides the workers equally, so that sewing holds up the output.'],
        [(workers * (cut + sew)) / 4, 'averages the outputs of two equal teams.'],
        [workers * sew, 'has everyone sew, leaving no one to cut.'],
        [2 * cutters * cut, 'counts each apron once when cut and again when sewn.'],
        [(workers - cutters) * cut, 'puts the larger team on cutting and counts what it cuts.'],
      ],
    };
  },
  verify: ({ workers, cut, sew }) =>
    Math.max(
      ...range(0, workers).map((cutters) => Math.min(cutters * cut, (workers - cutters) * sew)),
    ),
};
