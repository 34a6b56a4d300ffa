import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { readConversation } from '../offline/conversations.js';
import { useAccount } from './useAccount.js';
import { useGrowingQuery } from './useGrowingQuery.js';
import { useServerQuery } from './useQueries.js';

/**
 * Queries `{ thread, messages }` from the phone, and marks them as read while the screen is focused.
 * `preparedThread` stands in for a thread that has no messages yet.
 */
export function useConversation(threadId, preparedThread) {
  const { messaging } = useAccount();
  const { query: local, loadMore } = useGrowingQuery(['conversation', threadId], (sql, limit) =>
    readConversation(sql, threadId, limit),
  );
  const pull = useServerQuery(['thread', threadId], () => messaging.pullThread(threadId), {
    enabled: !preparedThread,
  });
  useFocusEffect(useCallback(() => messaging.viewThread(threadId), [messaging, threadId]));

  const thread = local.data && (local.data.thread ?? preparedThread ?? pull.data);
  const query = {
    data: thread === undefined ? undefined : { thread, messages: local.data.messages },
    error: local.error ?? pull.error,
    refetch: pull.refetch,
  };
  return { query, loadMore };
}
