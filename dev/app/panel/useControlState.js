import { useEffect, useState } from 'react';
import { controlClient } from '../controlClient.js';
import { devStore } from '../devStore.js';

const POLL_INTERVAL_MS = 1000;

/** Polls the mailbox, the test logins and the server's clock. Null while the server is down. */
export function useControlState(session) {
  const [state, setState] = useState(null);

  useEffect(() => {
    const poll = () => controlClient.get('/state').then(setState, () => setState(null));
    poll();
    const timer = setInterval(poll, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  // The device's clock follows the server's, so that time passes for an offline app too.
  const serverOffsetMs = state?.clockOffsetMs;
  useEffect(() => {
    if (!(Math.abs(serverOffsetMs - devStore.getState().clockOffsetMs) > POLL_INTERVAL_MS)) return;
    session.clock.setOffset(0);
    devStore.setState({ clockOffsetMs: serverOffsetMs });
    // Remounting an app that is still restoring its session would open its database twice.
    if (session.store.getState().isRestored)
      devStore.setState(({ launchCount }) => ({ launchCount: launchCount + 1 }));
  }, [session, serverOffsetMs]);

  return state;
}
