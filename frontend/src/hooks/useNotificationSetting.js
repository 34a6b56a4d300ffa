import { useQuery } from '@tanstack/react-query';
import { useAccount } from './useAccount.js';
import { useAction } from './useAction.js';

/** Joins the user's switch and the system's permission. `isBlocked` means that the system denies it. */
export function useNotificationSetting() {
  const { notifications, adapters } = useAccount();
  const { data, refetch } = useQuery({
    queryKey: ['notificationSetting'],
    queryFn: async () => ({
      isMuted: await notifications.isMuted(),
      permission: await adapters.notifier.getPermission(),
    }),
  });
  const isBlocked = data?.permission === 'denied';

  const setEnabled = useAction(async (isEnabled) => {
    await notifications.setMuted(!isEnabled);
    if (isEnabled) await (isBlocked ? adapters.openSettings() : notifications.offerPermission());
    await refetch();
  });

  return { isEnabled: data?.permission === 'granted' && !data.isMuted, isBlocked, setEnabled };
}
