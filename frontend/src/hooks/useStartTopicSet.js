import { startTopicSet } from '../stores/extraSets.js';
import { useStartSet } from './useStartSet.js';

/** Returns the action whose `run(topicId)` opens a practice set outside the plan. */
export const useStartTopicSet = () => useStartSet(startTopicSet);
