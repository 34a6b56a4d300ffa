import { ListRow } from '../../components/lists/ListRow.js';
import { Avatar } from '../../components/ui/Avatar.js';
import { useIdentity } from '../../hooks/useAccount.js';

export function ProfileRow({ onEdit }) {
  const { displayName, email } = useIdentity().user;
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={email}
      onPress={onEdit}
    />
  );
}
