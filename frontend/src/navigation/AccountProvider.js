import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AccountContext } from '../hooks/useAccount.js';
import { LOCAL_QUERY_KEY } from '../hooks/useQueries.js';

const RENDER_DELAY_MS = 100;

// The API client, not react-query, decides what "offline" means.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    },
  });

function keepQueriesFresh(queryClient, { database, connection, adapters }) {
  // Reads and writes share one queue, so a read that is pending at a commit already sees it.
  const refreshLocalQueries = () =>
    queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] }, { cancelRefetch: false });
  return [
    database.subscribe(refreshLocalQueries),
    connection.subscribe(
      ({ isOnline }, previous) => isOnline && !previous.isOnline && queryClient.invalidateQueries(),
    ),
    adapters.appState.subscribe((state) => state === 'active' && queryClient.invalidateQueries()),
  ];
}

/** Waits behind the first screen's reads and its render. Returns the function that stops the work. */
function startAfterFirstScreen({ database, lifecycle }) {
  let isCancelled = false;
  database.read(() => setTimeout(() => !isCancelled && lifecycle.start(), RENDER_DELAY_MS));
  return () => {
    isCancelled = true;
    lifecycle.stop();
  };
}

/** Runs the account's background work while it is mounted. Each account has its own query cache. */
export function AccountProvider({ account, children }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const cleanups = [...keepQueriesFresh(queryClient, account), startAfterFirstScreen(account)];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [account, queryClient]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
