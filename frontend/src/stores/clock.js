import { createStore } from 'zustand/vanilla';

// Smaller corrections are not worth updating every screen that shows the time.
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
    /**
     * The server read `serverTime` between `sentAt` and now, which are hours apart if the app was
     * suspended. The offset therefore moves only as far as it must to fit that interval.
     */
    observeServerTime(serverTime, sentAt) {
      const minOffsetMs = serverTime - deviceClock.now();
      const maxOffsetMs = serverTime - sentAt;
      const offsetMs = Math.max(minOffsetMs, Math.min(maxOffsetMs, getOffset()));
      if (Math.abs(offsetMs - getOffset()) >= MIN_OFFSET_CHANGE_MS) setOffset(offsetMs);
    },
  };
}
