import { createStore } from 'zustand/vanilla';

// A measured offset includes the reply's latency, so smaller changes are noise.
const MIN_OFFSET_CHANGE_MS = 2000;

/** Returns the device's clock corrected by its last measured offset from the server. */
export function createClock(deviceClock) {
  const store = createStore(() => ({ offsetMs: 0 }));
  const getOffset = () => store.getState().offsetMs;
  const setOffset = (offsetMs) => store.setState({ offsetMs });
  return {
    now: () => deviceClock.now() + getOffset(),
    getTimeZone: deviceClock.getTimeZone,
    getOffset,
    setOffset,
    subscribeToOffset: store.subscribe,
    observeServerTime(serverTime) {
      const measuredMs = serverTime - deviceClock.now();
      if (Math.abs(measuredMs - getOffset()) >= MIN_OFFSET_CHANGE_MS) setOffset(measuredMs);
    },
  };
}
