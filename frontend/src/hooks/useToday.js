import { findAccessDenial } from '@ascentile/rules/access';
import { DIAGNOSTIC_LENGTH } from '@ascentile/rules/diagnostic';
import { getLocalDateKey, MINUTE_MS } from '@ascentile/rules/time';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { countDiagnosticAttempts } from '../offline/attempts.js';
import { attachTaskReasons } from '../offline/today.js';
import { useAccount, useIdentity, useIsOnline } from './useAccount.js';
import { useNow } from './useNow.js';
import { useFocusedQuery, useLocalQuery } from './useQueries.js';

function useDayQuery(date) {
  const { profile } = useIdentity();
  const { plan } = useAccount();
  // Only a write changes the day, so the copy that the start has read is not read again.
  return useFocusedQuery({ ...plan.defineDayQuery(profile, date), staleTime: Infinity });
}

/** Returns today's tasks, or none while they load. It never builds a plan. */
export function useTodayTasks() {
  const date = getLocalDateKey(useNow(MINUTE_MS));
  return useDayQuery(date).data?.tasks ?? [];
}

/** Returns 0 until the count has loaded. */
export function useDiagnosticQuestionsLeft() {
  const { data: answeredCount = DIAGNOSTIC_LENGTH } = useLocalQuery(
    ['diagnosticCount'],
    countDiagnosticAttempts,
  );
  return Math.max(0, DIAGNOSTIC_LENGTH - answeredCount);
}

export const useTaskReasons = (tasks) =>
  useLocalQuery(['taskReasons', tasks.map(({ id }) => id)], (sql) => attachTaskReasons(sql, tasks));

/** Reads today's plan, and builds it when a study day has none yet. */
export function useToday() {
  const { plan } = useAccount();
  const { profile } = useIdentity();
  const isOnline = useIsOnline();
  const now = useNow(MINUTE_MS);
  const date = getLocalDateKey(now);
  const query = useDayQuery(date);

  const isExpired = findAccessDenial(profile, 'study', now) !== null;
  const needsPlan = query.data?.tasks.length === 0 && !query.data.isRestDay && !isExpired;
  // `isOnline` retries a build that found no topic on the phone.
  useEffect(() => {
    if (needsPlan) plan.buildToday();
  }, [plan, needsPlan, date, isOnline]);

  const { isBuilding, error: buildError } = useStore(plan.store);
  return {
    query,
    profile,
    now,
    date,
    isExpired,
    isBuilding,
    buildError,
    buildPlan: plan.buildToday,
  };
}
