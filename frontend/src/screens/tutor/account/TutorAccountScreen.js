import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { SectionTitle } from '../../../components/ui/index.js';
import { useIdentity } from '../../../hooks/useAccount.js';
import { formatTimeZone } from '../../../utils/bookings.js';
import { ConnectionBanner } from '../../common/ConnectionBanner.js';
import { LegalSection } from '../../common/LegalLinks.js';
import { NotificationsRow } from '../../common/NotificationsRow.js';
import { ProfileRow } from '../../common/ProfileRow.js';
import { SignOutButton } from '../../common/SignOutButton.js';
import { StackScreen } from '../../common/StackScreen.js';

export function TutorAccountScreen({ navigation }) {
  const { timezone } = useIdentity().user;
  const openEditor = () => navigation.navigate('TutorProfile');

  return (
    <StackScreen title="Account" subheader={<ConnectionBanner />}>
      <ListCard>
        <ProfileRow onEdit={openEditor} />
        <ListRow
          icon="globe-outline"
          tone="verbal"
          title="Time zone"
          subtitle={formatTimeZone(timezone)}
          onPress={openEditor}
        />
      </ListCard>
      <SectionTitle title="On this phone" />
      <ListCard>
        <NotificationsRow subtitle="Session reminders" />
      </ListCard>
      <LegalSection />
      <SignOutButton />
    </StackScreen>
  );
}
