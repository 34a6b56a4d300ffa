import { useGradingQueue } from './useLiveList.js';

/**
 * Returns the essay that a tutor should grade next, other than the one with `excludedId`. Their own
 * claims come before the queue, because no other tutor can grade those.
 */
export function useNextEssay(excludedId) {
  const claimedEssays = useGradingQueue('claimed').query.data?.items ?? [];
  const queuedEssays = useGradingQueue('queue').query.data?.items ?? [];
  return [...claimedEssays, ...queuedEssays].find(({ id }) => id !== excludedId);
}
