import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { countMistakes, readMistakeLog } from '../offline/mistakes.js';
import { useAccount } from './useAccount.js';
import { useLocalQuery } from './useQueries.js';

const PAGE_SIZE = 30;

export const useMistakeCounts = () => useLocalQuery(['mistakeCounts'], countMistakes);

/** Queries the mistake log a page at a time, and fetches questions answered on another phone. */
export function useMistakes() {
  const { course } = useAccount();
  const [filter, setFilter] = useState({ topicId: null, limit: PAGE_SIZE });
  const query = useLocalQuery(['mistakes', filter], (sql) => readMistakeLog(sql, filter), {
    placeholderData: keepPreviousData,
  });

  const mistakes = query.data?.mistakes ?? [];
  const missingIds = mistakes
    .filter(({ question }) => !question)
    .map(({ questionId }) => questionId);
  useQuery({
    queryKey: ['seenQuestions', missingIds],
    queryFn: () => course.ensureSeenQuestions(missingIds).then(() => null),
    enabled: missingIds.length > 0,
  });

  return {
    query,
    selectTopic: (topicId) => setFilter({ topicId, limit: PAGE_SIZE }),
    loadMore() {
      if (mistakes.length === filter.limit)
        setFilter({ ...filter, limit: filter.limit + PAGE_SIZE });
    },
  };
}
