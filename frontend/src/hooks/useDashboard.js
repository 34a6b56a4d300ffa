import { getLocalDateKey, MINUTE_MS } from '@ascentile/rules/time';
import { readDashboard } from '../offline/dashboard.js';
import { useIdentity } from './useAccount.js';
import { useNow } from './useNow.js';
import { useLocalQuery } from './useQueries.js';

/** Queries the Progress screen's figures. See readDashboard. */
export function useDashboard() {
  const { profile } = useIdentity();
  const now = useNow(MINUTE_MS);
  return useLocalQuery(['dashboard', getLocalDateKey(now), profile.currentExamOnly], (sql) =>
    readDashboard(sql, profile, now),
  );
}
