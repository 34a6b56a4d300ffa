import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createCall } from '../stores/call.js';
import { useAccount } from './useAccount.js';

/** Joins the call of a booking on mount, and leaves it on unmount. */
export function useCall(bookingId) {
  const account = useAccount();
  const [call] = useState(() => createCall(account, bookingId));

  useEffect(() => {
    call.join();
    const unsubscribe = account.adapters.appState.subscribe(
      (state) => state === 'active' && call.refreshPermissions(),
    );
    return () => {
      unsubscribe();
      call.leave();
    };
  }, [account, call]);

  return { ...call, ...useStore(call.store) };
}
