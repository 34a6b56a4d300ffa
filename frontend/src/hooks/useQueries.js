// A query is live only while its screen is focused, so covered screens cost nothing.
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from './useAccount.js';

export const LOCAL_QUERY_KEY = 'local';

/** Runs `read(sql)` on the phone's database, and again after every write to it. */
export function useLocalQuery(key, read, options) {
  const { database } = useAccount();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: () => database.read(read),
    subscribed: useIsFocused(),
    ...options,
  });
}

/** Runs `fetch(api)`, and again on focus and when the connection returns. */
export function useServerQuery(key, fetch, options) {
  const { api } = useAccount();
  return useQuery({
    queryKey: key,
    queryFn: () => fetch(api),
    subscribed: useIsFocused(),
    ...options,
  });
}
