import { useQuery } from '@tanstack/react-query';
import { LOCAL_QUERY_KEY } from '../stores/queryCache.js';
import { useAccount } from './useAccount.js';

/** Queries `{ question, topic }` for a question that the learner has seen, on any phone. */
export function useQuestion(questionId) {
  const { course } = useAccount();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'question', questionId],
    queryFn: () => course.loadSeenQuestion(questionId),
  });
}
