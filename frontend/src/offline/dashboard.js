// Everything that the Progress screen shows. It reads derived tables and recent rows only, so its
// cost does not grow with the learner's history.
import { DIAGNOSTIC_LENGTH } from '@ascentile/rules/diagnostic';
import { estimateScore } from '@ascentile/rules/estimate';
import {
  listPaces,
  projectScoreBefore,
  suggestNextSteps,
  summarizeAttempts,
  TEST_INTERVAL_DAYS,
} from '@ascentile/rules/progress';
import { projectScore, rankMasteries } from '@ascentile/rules/projection';
import { DAY_MS, getLocalDateKey, getWeekStart, toIsoString } from '@ascentile/rules/time';
import { countDiagnosticAttempts } from './attempts.js';
import { readCatalog } from './content.js';
import { readEstimate } from './estimate.js';
import { listPlanTopics } from './plan.js';
import { getDayStart, readStudyWeek } from './studyWeek.js';

const RECENT_QUESTION_COUNT = 30;

const COUNT_RECENT_WRONG = `
  SELECT count(*) AS recentWrongCount
  FROM (SELECT correct FROM latest_attempts ORDER BY answeredAt DESC LIMIT ${RECENT_QUESTION_COUNT})
  WHERE correct = 0`;

/** Returns null on too little data. `weekChange` is 0 if the week began without a projection. */
async function readProjection(sql, topics, weekStart) {
  const score = projectScore(topics);
  if (score === null) return null;

  const estimate = await readEstimate(sql, (await readCatalog(sql)).topics);
  const weekAttempts = await sql.all(
    'SELECT id, answeredAt, topicId, difficulty, correct FROM attempts WHERE answeredAt >= ?',
    [getDayStart(weekStart)],
  );
  const topicIds = topics.map(({ id }) => id);
  return {
    score,
    weekChange: score - (projectScoreBefore(topics, weekAttempts) ?? score),
    range: estimateScore(estimate, topicIds),
  };
}

async function readNextSteps(sql, topics, now) {
  const { recentWrongCount } = await sql.get(COUNT_RECENT_WRONG);
  const recentTestAttempt = await sql.get(
    `SELECT id FROM attempts WHERE answeredAt > ? AND context = 'test' LIMIT 1`,
    [toIsoString(now - TEST_INTERVAL_DAYS * DAY_MS)],
  );
  return suggestNextSteps({
    topics,
    recentWrongCount,
    hasRecentTest: recentTestAttempt !== null,
    diagnosticQuestionsLeft: DIAGNOSTIC_LENGTH - (await countDiagnosticAttempts(sql)),
  });
}

export async function readDashboard(sql, profile, now) {
  const topics = await listPlanTopics(sql, profile, now);
  const weekStart = getWeekStart(getLocalDateKey(now));
  return {
    topics,
    totals: summarizeAttempts(topics),
    projection: await readProjection(sql, topics, weekStart),
    ranking: rankMasteries(topics),
    paces: listPaces(topics),
    weekStart,
    weekMinutes: (await readStudyWeek(sql, weekStart)).minutes,
    nextSteps: await readNextSteps(sql, topics, now),
  };
}
