import { FieldError } from '../../components/forms/FieldError.js';
import { Toggle } from '../../components/forms/Toggle.js';
import { ListRow } from '../../components/lists/ListRow.js';
import { useNotificationSetting } from '../../hooks/useNotificationSetting.js';
import { describeError } from '../../utils/errors.js';

export function NotificationsRow({ subtitle }) {
  const { isEnabled, isBlocked, setEnabled } = useNotificationSetting();
  return (
    <ListRow
      icon="notifications-outline"
      tone="notice"
      title="Notifications"
      subtitle={isBlocked ? 'Turned off in this phone’s settings' : subtitle}
      trailing={<Toggle label="Notifications" value={isEnabled} onChange={setEnabled.run} />}
    >
      <FieldError message={setEnabled.error && describeError(setEnabled.error).message} />
    </ListRow>
  );
}
