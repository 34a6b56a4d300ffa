import { useEffect, useState } from 'react';
import { useSession } from './useSession.js';

/** Returns the server-corrected time, and re-renders every `intervalMs` and on foreground. */
export function useNow(intervalMs) {
  const { clock, adapters } = useSession();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const update = () => setNow(clock.now());
    const timer = setInterval(update, intervalMs);
    const cleanups = [
      () => clearInterval(timer),
      adapters.appState.subscribe(update),
      clock.subscribeToOffset(update),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [clock, adapters, intervalMs]);
  return now;
}
