import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from './useAccount.js';
import { useGatedAction } from './useGatedAction.js';

/**
 * Loads a lesson on mount, or opens the paywall. `status` is 'loading', 'ready' (with `details`),
 * 'retired', 'failed' (with `error`) or 'locked'.
 */
export function useLesson(lessonId) {
  const { lessons } = useAccount();
  const [details, setDetails] = useState(undefined);
  const [hasStarted, setHasStarted] = useState(false);
  const load = useGatedAction('study', async () => setDetails(await lessons.load(lessonId)));

  const startLoading = useEffectEvent(() => {
    setHasStarted(true);
    load.run();
  });
  useEffect(() => startLoading(), []);

  function getStatus() {
    if (details) return 'ready';
    if (details === null) return 'retired';
    if (!hasStarted || load.isBusy) return 'loading';
    return load.error ? 'failed' : 'locked';
  }

  return { status: getStatus(), details, error: load.error, reload: load.run };
}
