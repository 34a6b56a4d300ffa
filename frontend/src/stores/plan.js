// Builds each day's plan, and keeps the topics of the coming days on the phone.
import { findAccessDenial } from '@ascentile/rules/access';
import { buildPlan } from '@ascentile/rules/plan';
import { getLocalDateKey } from '@ascentile/rules/time';
import { createStore } from 'zustand/vanilla';
import { readCatalog, readTopicVersions } from '../offline/content.js';
import { checkpointEstimate } from '../offline/estimate.js';
import {
  createTodayPlan,
  findTaskTopic,
  MAX_REVIEW_QUESTIONS,
  readPlanInput,
} from '../offline/plan.js';
import { listReviewQuestions } from '../offline/review.js';
import { listTasks } from '../offline/tasks.js';
import { readToday } from '../offline/today.js';
import { waitAtMost } from '../utils/promises.js';
import { defineLocalQuery } from './queryCache.js';

const FORECAST_DAYS = 4;
const MIN_FORECAST_MINUTES = 180;
const DOWNLOAD_WAIT_MS = 3000;

export function createPlan(account) {
  const { database, clock, identity, course, createId, lifecycle, onboarding, queryClient } =
    account;
  const store = createStore(() => ({ isBuilding: false, error: null }));

  /** Returns the ids of the topics in today's tasks and in a plan of `minutes`. */
  function forecastTopicIds(minutes) {
    return database.read(async (sql) => {
      const input = await readPlanInput(sql, identity.getProfile(), clock.now());
      const tasks = [
        ...(await listTasks(sql, input.date)),
        ...buildPlan({ ...input, minutesPerDay: minutes }),
      ];
      const catalog = await readCatalog(sql);
      return [...new Set(tasks.flatMap((task) => findTaskTopic(catalog, task)?.id ?? []))];
    });
  }

  async function prefetch() {
    const profile = identity.getProfile();
    const catalog = await database.read(readCatalog);
    if (!catalog || !profile.minutesPerDay) return;
    await database.write((sql) => checkpointEstimate(sql, catalog.topics));
    if (findAccessDenial(profile, 'study', clock.now())) return;

    const minutes = Math.max(MIN_FORECAST_MINUTES, FORECAST_DAYS * profile.minutesPerDay);
    const topicIds = [
      ...(await forecastTopicIds(profile.minutesPerDay)),
      ...(await forecastTopicIds(minutes)),
    ];
    for (const topicId of new Set(topicIds)) await course.storeTopic(topicId);
    const review = await database.read((sql) => listReviewQuestions(sql, MAX_REVIEW_QUESTIONS));
    await course.ensureSeenQuestions(
      review.filter(({ isStored }) => !isStored).map(({ questionId }) => questionId),
    );
  }

  /** Prefetching has usually stored today's topics. If not, they get a moment to arrive. */
  async function awaitTodayTopics({ minutesPerDay }) {
    const downloads = Promise.all((await forecastTopicIds(minutesPerDay)).map(course.ensureTopic));
    await waitAtMost(downloads, DOWNLOAD_WAIT_MS);
    const hasNothingStored = (await database.read(readTopicVersions)).size === 0;
    if (hasNothingStored) await downloads;
  }

  /** Builds today's plan unless there is one. Never rejects: see `error` in the store. */
  async function buildToday() {
    if (store.getState().isBuilding) return;
    store.setState({ isBuilding: true, error: null });
    try {
      const profile = identity.getProfile();
      await awaitTodayTopics(profile);
      await database.write((sql) =>
        createTodayPlan(sql, { profile, now: clock.now(), planId: createId() }),
      );
      store.setState({ isBuilding: false });
    } catch (error) {
      store.setState({ isBuilding: false, error });
    }
  }

  function defineDayQuery(profile, date) {
    return defineLocalQuery(database, ['today', date, profile.daysPerWeek], (sql) =>
      readToday(sql, profile, date),
    );
  }

  /** Reads Today behind the splash screen, so that its first frame has the tasks. Never rejects. */
  async function preloadToday() {
    if (onboarding.store.getState().stage !== 'done') return;
    const date = getLocalDateKey(clock.now());
    await queryClient.prefetchQuery(defineDayQuery(identity.getProfile(), date));
  }

  lifecycle.onCatchUp(prefetch);

  return { store, buildToday, defineDayQuery, preloadToday };
}
