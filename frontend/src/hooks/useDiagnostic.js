import { rankWeakTopics } from '@ascentile/rules/plan';
import { listDiagnosticAttempts } from '../offline/attempts.js';
import { listPlanTopics } from '../offline/plan.js';
import { useAccount, useIdentity } from './useAccount.js';
import { useLocalQuery } from './useQueries.js';

/** Queries the diagnostic's `answers` so far, and the `weakTopics` in the order the plan takes them. */
export function useDiagnostic() {
  const { clock } = useAccount();
  const { profile } = useIdentity();
  return useLocalQuery(['diagnostic'], async (sql) => ({
    answers: await listDiagnosticAttempts(sql),
    weakTopics: rankWeakTopics(await listPlanTopics(sql, profile, clock.now())),
  }));
}
