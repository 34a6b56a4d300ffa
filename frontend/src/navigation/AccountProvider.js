import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AccountContext } from '../hooks/useAccount.js';

// Background work shares the JavaScript thread, so the first screen is drawn before it starts.
const START_DELAY_MS = 100;

/** Runs the account's background work while it is mounted. */
export function AccountProvider({ account, children }) {
  useEffect(() => {
    const timer = setTimeout(account.lifecycle.start, START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      account.lifecycle.stop();
    };
  }, [account]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
