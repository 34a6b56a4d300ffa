import { SECOND_MS } from '@ascentile/rules/time';
import { useInfiniteQuery } from '@tanstack/react-query';
import { readAgenda } from '../offline/agenda.js';
import { useAccount } from './useAccount.js';
import { useNow } from './useNow.js';
import { useLocalQuery, useServerQuery } from './useQueries.js';

/** Ticks often enough for Join to appear on time. */
export const useAgendaTime = () => useNow(5 * SECOND_MS);

/** Reads local data only. `data` is null before the first fetch. */
export const useStoredAgenda = () => useLocalQuery(['agenda'], readAgenda);

/** Returns a query for the stored agenda, and refreshes that whenever the screen gains focus. */
export function useAgenda() {
  const stored = useStoredAgenda();
  const fetched = useServerQuery(['agenda'], useAccount().tutoring.refreshAgenda);
  return {
    data: stored.data ?? undefined,
    error: stored.data === null ? fetched.error : stored.error,
    refetch: fetched.refetch,
  };
}

/** Returns a query for one booking: the stored copy, or the server's if it is too old to be stored. */
export function useBooking(bookingId) {
  const agenda = useAgenda();
  const stored = agenda.data?.bookings.find(({ id }) => id === bookingId);
  const isMissing = agenda.data !== undefined && !stored;
  const fetched = useServerQuery(
    ['booking', bookingId],
    async (api) => (await api.tutoring.getBooking(bookingId)).booking,
    { enabled: isMissing },
  );
  return isMissing ? fetched : { ...agenda, data: stored };
}

/** Pages through the bookings that are older than those of `agenda`, on request. */
export function useEarlierBookings({ nextCursor }) {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: ['earlierBookings', nextCursor],
    queryFn: ({ pageParam }) => api.tutoring.getHistory(pageParam),
    initialPageParam: nextCursor,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
  });
  return {
    bookings: query.data?.pages.flatMap(({ bookings }) => bookings) ?? [],
    hasMore: query.data ? query.hasNextPage : nextCursor !== null,
    loadMore: query.fetchNextPage,
    isLoading: query.isFetching,
    error: query.error,
  };
}

export const useBrief = (bookingId) =>
  useServerQuery(
    ['brief', bookingId],
    async (api) => (await api.tutoring.getBrief(bookingId)).brief,
  );
