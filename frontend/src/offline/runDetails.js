import { readCatalog, readQuestions } from './content.js';
import { attachMastery } from './mastery.js';
import { readRun } from './runs.js';

/** Returns the `run`, its `questions` so far and their `topics` with mastery, both keyed by id. */
export async function readRunDetails(sql, runId) {
  const run = await readRun(sql, runId);
  const questionIds = [...run.answers, run.current].flatMap((item) => item?.questionId ?? []);
  const topics = await attachMastery(sql, (await readCatalog(sql)).topics);
  return {
    run,
    questions: Object.fromEntries(await readQuestions(sql, questionIds)),
    topics: Object.fromEntries(topics.map((topic) => [topic.id, topic])),
  };
}
