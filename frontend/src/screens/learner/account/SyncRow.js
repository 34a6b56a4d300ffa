import { useStore } from 'zustand';
import { ListRow } from '../../../components/lists/ListRow.js';
import { IconButton, Text } from '../../../components/ui/index.js';
import { useAccount, useIsOnline } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';
import { formatDayAndTime } from '../../../utils/dates.js';
import { formatCount } from '../../../utils/format.js';

function describeSync({ unsentCount, unsentAnswerCount, lastSyncedAt, error }, isOnline, now) {
  if (unsentCount > 0) {
    const work =
      unsentAnswerCount > 0
        ? formatCount(unsentAnswerCount, 'answer')
        : formatCount(unsentCount, 'change');
    return {
      icon: 'cloud-upload-outline',
      tone: 'notice',
      title: `${work} to send`,
      subtitle: isOnline ? 'Safe on this phone until then' : 'Waiting for a connection',
    };
  }
  if (!isOnline) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'muted',
      title: 'Not connected',
      subtitle: 'No answers waiting to be sent',
    };
  }
  if (error) {
    return {
      icon: 'alert-circle-outline',
      tone: 'wrong',
      title: 'Sync did not finish',
      subtitle: 'We will keep trying',
    };
  }
  return {
    icon: 'cloud-done-outline',
    tone: 'right',
    title: 'All synced',
    subtitle: lastSyncedAt && formatDayAndTime(lastSyncedAt, now),
  };
}

export function SyncRow() {
  const { queue, clock } = useAccount();
  const state = useStore(queue.store);
  const sync = useAction(queue.catchUp);
  const description = describeSync(state, useIsOnline(), clock.now());

  return (
    <ListRow
      {...description}
      title={sync.isBusy ? 'Syncing…' : description.title}
      trailing={
        <IconButton
          icon="sync-outline"
          color="brand"
          label="Sync now"
          disabled={sync.isBusy}
          onPress={sync.run}
        />
      }
    >
      {state.rejectedCount > 0 && (
        <Text variant="small" color="notice">
          {formatCount(state.rejectedCount, 'change')} could not be saved to your account
        </Text>
      )}
    </ListRow>
  );
}
