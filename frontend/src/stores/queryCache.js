// The results that screens show, and the events that make them stale.
import { QueryClient } from '@tanstack/react-query';

export const LOCAL_QUERY_KEY = 'local';

/** Returns the options of a query that runs `read(sql)` on `database`. */
export const defineLocalQuery = (database, key, read) => ({
  queryKey: [LOCAL_QUERY_KEY, ...key],
  queryFn: () => database.read(read),
});

export function createQueryClient({ adapters, connection, database, lifecycle }) {
  // The API client, not react-query, decides what "offline" means.
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    },
  });

  // Reads and writes share one queue, so a read that is pending at a commit already sees it.
  database.subscribe(() =>
    client.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] }, { cancelRefetch: false }),
  );
  connection.subscribe(
    ({ isOnline }, previous) => isOnline && !previous.isOnline && client.invalidateQueries(),
  );
  lifecycle.onStart(() => [
    adapters.appState.subscribe((state) => state === 'active' && client.invalidateQueries()),
  ]);

  return client;
}
