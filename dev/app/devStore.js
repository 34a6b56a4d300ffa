import { createStore } from 'zustand/vanilla';

/** What the dev panel controls. Raising `launchCount` restarts the app. */
export const devStore = createStore(() => ({
  isOffline: false,
  clockOffsetMs: 0,
  launchCount: 0,
  notices: [],
}));

/** Calls `listener(value)` when `field` changes. Returns the function that unsubscribes. */
export function subscribeToField(field, listener) {
  return devStore.subscribe(
    (state, previous) => state[field] !== previous[field] && listener(state[field]),
  );
}
