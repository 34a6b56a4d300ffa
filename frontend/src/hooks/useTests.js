import { indexBy } from '@ascentile/rules/collections';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { readCatalog } from '../offline/content.js';
import { findTestEssayDraft, readTestHistory } from '../offline/exams.js';
import { useAccount } from './useAccount.js';
import { useLocalQuery, useServerQuery } from './useQueries.js';

/** Queries the learner's tests, newest first. Works offline. */
export const useTestHistory = () => useLocalQuery(['testHistory'], readTestHistory);

/** Like useTestHistory, but also asks the server on focus, for a test begun on another device. */
export function useFreshTestHistory() {
  const { exams } = useAccount();
  useFocusEffect(
    useCallback(() => {
      // The stored history stays on screen, and the next catch-up retries.
      exams.refreshHistory().catch(() => {});
    }, [exams]),
  );
  return useTestHistory();
}

/** Queries an ended test. Offline it has its stored scores, without the essay's. */
export function useTestResult(testId) {
  const { realtime } = useAccount();
  const stored = useTestHistory().data?.find(({ id, endedAt }) => id === testId && endedAt);
  const { data, error, refetch } = useServerQuery(['test', testId], (api) =>
    api.exams.getTest(testId),
  );
  useEffect(() => realtime.subscribe('essay.returned', () => refetch()), [realtime, refetch]);
  return { data: data?.test ?? stored, error, refetch };
}

/** Queries the draft that holds a test's essay text which never reached the server. */
export const useUnsentEssay = (testId) =>
  useLocalQuery(['unsentEssay', testId], (sql) => findTestEssayDraft(sql, testId));

/** Queries `{ test, items }` for an ended test, which no longer changes. */
export const useTestReview = (testId) =>
  useServerQuery(['testReview', testId], (api) => api.exams.getReview(testId), {
    staleTime: Infinity,
  });

/** Returns the topics that name a review's questions. The map is empty until they are read. */
export function useTopicsById() {
  const { data: catalog } = useLocalQuery(['testReviewCatalog'], readCatalog);
  return indexBy(catalog?.topics ?? [], ({ id }) => id);
}
