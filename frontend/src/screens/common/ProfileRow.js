import { ListRow } from '../../components/lists/ListRow.js';
import { Avatar } from '../../components/ui/Avatar.js';
import { Text } from '../../components/ui/index.js';
import { useIdentity } from '../../hooks/useAccount.js';

export function ProfileRow({ onEdit }) {
  const { displayName, email } = useIdentity().user;
  return (
    <ListRow leading={<Avatar name={displayName} />} title={displayName} onPress={onEdit}>
      <Text variant="small" color="muted" numberOfLines={1} ellipsizeMode="middle">
        {email}
      </Text>
    </ListRow>
  );
}
