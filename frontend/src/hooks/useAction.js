import { useRef, useState } from 'react';

/**
 * Wraps an async `task` for a button. `run` never rejects, and ignores calls while one is running;
 * show `error` with ErrorNotice.
 */
export function useAction(task) {
  const [state, setState] = useState({ isBusy: false, error: null });
  // State would update too late to stop a double tap.
  const isRunning = useRef(false);

  async function run(...args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, error: null });
    try {
      await task(...args);
      setState({ isBusy: false, error: null });
    } catch (error) {
      setState({ isBusy: false, error });
    } finally {
      isRunning.current = false;
    }
  }

  return { ...state, run };
}
