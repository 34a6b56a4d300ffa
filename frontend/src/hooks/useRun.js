import { useState } from 'react';
import { readRunDetails } from '../offline/runDetails.js';
import { useLocalQuery } from './useQueries.js';

let mountCount = 0;

/** Queries a run with its questions and topics. See readRunDetails. */
export function useRun(runId) {
  // A cached copy from an earlier visit would hold an old timer and selection.
  const [mountId] = useState(() => mountCount++);
  return useLocalQuery(['run', runId, mountId], (sql) => readRunDetails(sql, runId));
}
