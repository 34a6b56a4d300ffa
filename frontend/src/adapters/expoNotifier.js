import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'default';

// Android 13 shows its permission prompt only once a channel exists.
async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Sessions, replies and essays',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function createTrigger(at) {
  if (at === null) return Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID };
}

// Android reports "denied" before the first prompt too; `canAskAgain` tells the two apart.
function toPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** @returns {import('../ports/index.js').Notifier} */
export function createExpoNotifier() {
  // Without a handler, nothing is shown while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await ensureChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    async schedule(kind, at, { id, title, body, target }) {
      if (!(await Notifications.getPermissionsAsync()).granted) return;
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { kind, target } },
        trigger: createTrigger(at),
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
    async listScheduledIds() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(
        ({ identifier }) => identifier,
      );
    },
    subscribeToTaps(listener) {
      function handleResponse({ notification }) {
        Notifications.clearLastNotificationResponse();
        listener(notification.request.content.data.target);
      }
      // The tap that launched the app came before this subscription.
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
