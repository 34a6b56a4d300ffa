import { TOPIC_SET_LENGTH } from '@ascentile/rules/curriculum';
import { useAccount } from './useAccount.js';
import { useStartSet } from './useStartSet.js';

/** Returns the action whose `run(topicId)` opens a practice set outside the plan. */
export function useStartTopicSet() {
  const { practice } = useAccount();
  return useStartSet((topicId) =>
    practice.startRun(`topic:${topicId}`, () =>
      practice.loadTopicSet({ topicId }, TOPIC_SET_LENGTH),
    ),
  );
}
