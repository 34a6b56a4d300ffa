import { sortBy } from './collections.js';

const TOPIC_COUNTS = { PS: 7, DS: 3, SC: 3, CR: 5, RC: 2 };

// The diagnostic is not adaptive, so it spans the levels at which most learners start.
const DIFFICULTY_CYCLE = [-0.5, 0, 0.5, 0, 1];

export const DIAGNOSTIC_LENGTH = 20;

function sampleEvenly(items, count) {
  if (items.length <= count) return items;
  return Array.from(
    { length: count },
    (_, index) => items[Math.floor((index * items.length) / count)],
  );
}

/** Returns 10 Quant and then 10 Verbal questions, from 20 topics and all five types. */
export function selectDiagnostic(topics, questions) {
  return Object.entries(TOPIC_COUNTS)
    .flatMap(([type, count]) =>
      sampleEvenly(
        topics.filter((topic) => topic.type === type),
        count,
      ),
    )
    .flatMap((topic, index) => {
      const target = DIFFICULTY_CYCLE[index % DIFFICULTY_CYCLE.length];
      const pool = questions.filter(({ topicId }) => topicId === topic.id);
      return sortBy(
        pool,
        ({ difficulty }) => Math.abs(difficulty - target),
        ({ id }) => id,
      ).slice(0, 1);
    });
}
