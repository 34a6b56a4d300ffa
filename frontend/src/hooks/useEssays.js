import { sortBy } from '@ascentile/rules/collections';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { listDrafts } from '../offline/drafts.js';
import { listAnsweredPromptIds, listEssays } from '../offline/essays.js';
import { LOCAL_QUERY_KEY } from '../stores/queryCache.js';
import { useAccount } from './useAccount.js';
import { useGatedAction } from './useGatedAction.js';
import { useGrowingQuery } from './useGrowingQuery.js';
import { useFocusedQuery } from './useQueries.js';

/** Queries the learner's `drafts` and `essays`, newest first. */
export function useEssayList() {
  const { query, loadMore } = useGrowingQuery(['essays'], async (sql, limit) => ({
    drafts: await listDrafts(sql, 'essay'),
    essays: await listEssays(sql, limit),
  }));
  const isEmpty = !query.data?.drafts.length && !query.data?.essays.length;
  return { query, loadMore, isEmpty };
}

/** Queries one of the learner's essays, and marks its grade as read. */
export function useEssay(essayId) {
  const { essays } = useAccount();
  const query = useFocusedQuery({
    queryKey: [LOCAL_QUERY_KEY, 'essay', essayId],
    queryFn: () => essays.getEssay(essayId),
  });
  const isNew = query.data?.isNew;
  useEffect(() => {
    if (isNew) essays.markSeen(essayId);
  }, [essays, essayId, isNew]);
  return query;
}

/** Queries the prompts, each with `isAnswered` and `hasDraft`. The unanswered come first. */
export function useEssayPrompts() {
  const { essays, database } = useAccount();
  return useQuery({
    queryKey: ['essayPrompts'],
    async queryFn() {
      const answeredIds = await database.read(listAnsweredPromptIds);
      const drafts = await database.read((sql) => listDrafts(sql, 'essay'));
      const prompts = (await essays.getPrompts()).map((prompt) => ({
        ...prompt,
        isAnswered: answeredIds.includes(prompt.id),
        hasDraft: drafts.some((draft) => draft.prompt.id === prompt.id),
      }));
      return sortBy(prompts, ({ isAnswered }) => isAnswered);
    },
    gcTime: 0,
  });
}

/** Returns the gated action that leads to the choice of a prompt. */
export function useStartEssay() {
  const navigation = useNavigation();
  return useGatedAction('study', () => navigation.navigate('EssayPrompts'));
}
