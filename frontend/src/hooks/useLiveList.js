import { MINUTE_MS } from '@ascentile/rules/time';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { coalesceRuns } from '../stores/background.js';
import { useAccount } from './useAccount.js';

const GAP_EVENTS = ['connect', 'events.missed'];

const INBOX = {
  name: 'inbox',
  itemsField: 'threads',
  events: ['message.new', 'message.sent', 'thread.updated', 'thread.taken'],
  fetchPage: (api, view, position) => api.messaging.listInbox(view, position),
};

const GRADING_QUEUE = {
  name: 'grading',
  itemsField: 'essays',
  events: ['grading.updated'],
  fetchPage: (api, view, position) => api.essays.listQueue(view, position),
};

/** Queries `{ items, waitingCount }` a page at a time, and again after each of the list's `events`. */
function useLiveList({ name, itemsField, events, fetchPage }, view) {
  const { api, realtime } = useAccount();
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      // A fetch that is under way could have read before the event.
      const refresh = coalesceRuns(async () => {
        await queryClient.cancelQueries({ queryKey: [name, view] });
        await queryClient.invalidateQueries({ queryKey: [name, view] });
      });
      const cleanups = [...events, ...GAP_EVENTS].map((event) =>
        realtime.subscribe(event, refresh),
      );
      return () => cleanups.forEach((cleanup) => cleanup());
    }, [queryClient, realtime, name, events, view]),
  );

  const query = useInfiniteQuery({
    queryKey: [name, view],
    queryFn: ({ pageParam }) => fetchPage(api, view, pageParam),
    initialPageParam: {},
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => ({
      items: pages.flatMap((page) => page[itemsField]),
      waitingCount: pages[0].waitingCount,
    }),
    refetchInterval: MINUTE_MS,
    subscribed: useIsFocused(),
  });

  function loadMore() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return { query, loadMore };
}

/** `view` is unanswered or mine. */
export const useInbox = (view) => useLiveList(INBOX, view);

/** `view` is queue, claimed or returned. */
export const useGradingQueue = (view) => useLiveList(GRADING_QUEUE, view);
