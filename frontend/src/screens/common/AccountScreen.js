import { ListCard } from '../../components/lists/ListCard.js';
import { ListRow } from '../../components/lists/ListRow.js';
import { useIdentity } from '../../hooks/useAccount.js';
import { SignOutButton } from './SignOutButton.js';
import { StackScreen } from './StackScreen.js';

export function AccountScreen() {
  const { user } = useIdentity();
  return (
    <StackScreen title="Account">
      <ListCard>
        <ListRow icon="person-outline" title={user.displayName} subtitle={user.email} />
      </ListCard>
      <SignOutButton />
    </StackScreen>
  );
}
