// A Notifier for browsers. The dev shell shows its notices in a strip above the app.
import { devStore } from '../devStore.js';

const PERMISSION_KEY = 'ascentile.notifications';
const POLL_INTERVAL_MS = 500;

export function createTimerNotifier(clock) {
  const scheduled = new Map();
  const tapListeners = new Set();
  const getPermission = async () => localStorage.getItem(PERMISSION_KEY) ?? 'undetermined';

  function showNotice(notice) {
    const dismiss = () =>
      devStore.setState(({ notices }) => ({
        notices: notices.filter(({ id }) => id !== notice.id),
      }));
    function open() {
      dismiss();
      for (const listener of tapListeners) listener(notice.target);
    }
    dismiss();
    devStore.setState(({ notices }) => ({ notices: [...notices, { ...notice, open, dismiss }] }));
  }

  // Polling follows the movable clock, which a timeout would not.
  setInterval(() => {
    for (const [id, { at, notice }] of scheduled) {
      if (at > clock.now()) continue;
      scheduled.delete(id);
      showNotice(notice);
    }
  }, POLL_INTERVAL_MS);

  return {
    getPermission,
    async requestPermission() {
      localStorage.setItem(PERMISSION_KEY, 'granted');
      return getPermission();
    },
    async schedule(kind, at, notice) {
      if ((await getPermission()) === 'granted') scheduled.set(notice.id, { at: at ?? 0, notice });
    },
    async cancel(id) {
      scheduled.delete(id);
    },
    dismissAll: async () => devStore.setState({ notices: [] }),
    listScheduledIds: async () => [...scheduled.keys()],
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
