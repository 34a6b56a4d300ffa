import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { createStopwatch } from '../utils/stopwatch.js';
import { useSession } from './useSession.js';

/**
 * Returns a stopwatch that runs only while this screen is focused and the app is in the foreground.
 * `onPause` is called each time it stops, which may be the last chance to save.
 */
export function useStopwatch(initialMs, onPause) {
  const { appState, clock } = useSession().adapters;
  const [stopwatch] = useState(() => createStopwatch(clock, initialMs));
  const onPauseRef = useRef(onPause);
  useEffect(() => {
    onPauseRef.current = onPause;
  });

  useFocusEffect(
    useCallback(() => {
      function pause() {
        stopwatch.pause();
        onPauseRef.current?.();
      }
      stopwatch.start();
      const unsubscribe = appState.subscribe((state) =>
        state === 'active' ? stopwatch.start() : pause(),
      );
      return () => {
        unsubscribe();
        pause();
      };
    }, [appState, stopwatch]),
  );

  return stopwatch;
}
