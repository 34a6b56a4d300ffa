// A query is live only while its screen is focused, so covered screens cost nothing.
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { defineLocalQuery } from '../stores/queryCache.js';
import { useAccount } from './useAccount.js';

export const useFocusedQuery = (options) => useQuery({ subscribed: useIsFocused(), ...options });

/** Runs `read(sql)` on the phone's database, and again after every write to it. */
export function useLocalQuery(key, read, options) {
  const { database } = useAccount();
  return useFocusedQuery({ ...defineLocalQuery(database, key, read), ...options });
}

/** Runs `fetch(api)`, and again on focus and when the connection returns. */
export function useServerQuery(key, fetch, options) {
  const { api } = useAccount();
  return useFocusedQuery({ queryKey: key, queryFn: () => fetch(api), ...options });
}
