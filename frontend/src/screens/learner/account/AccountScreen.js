import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { SectionTitle } from '../../../components/ui/index.js';
import { useIdentity } from '../../../hooks/useAccount.js';
import { formatDateKey } from '../../../utils/dates.js';
import { formatCount } from '../../../utils/format.js';
import { ConnectionBanner } from '../../common/ConnectionBanner.js';
import { LegalSection } from '../../common/LegalLinks.js';
import { NotificationsRow } from '../../common/NotificationsRow.js';
import { ProfileRow } from '../../common/ProfileRow.js';
import { SignOutButton } from '../../common/SignOutButton.js';
import { StackScreen } from '../../common/StackScreen.js';
import { PrivacySection } from './PrivacySection.js';
import { SubscriptionCard } from './SubscriptionCard.js';
import { SyncRow } from './SyncRow.js';

function GoalRow({ onEdit }) {
  const { targetScore, testDate, daysPerWeek, minutesPerDay } = useIdentity().profile;
  const deadline = testDate ? ` by ${formatDateKey(testDate, 'd MMMM')}` : '';
  return (
    <ListRow
      icon="flag-outline"
      title={`Goal: ${targetScore}${deadline}`}
      subtitle={`${minutesPerDay} min, ${formatCount(daysPerWeek, 'day')} a week`}
      onPress={onEdit}
    />
  );
}

export function AccountScreen({ navigation }) {
  const openEditor = () => navigation.navigate('EditGoal');
  return (
    <StackScreen title="Account" subheader={<ConnectionBanner />}>
      <SubscriptionCard />
      <ListCard>
        <ProfileRow onEdit={openEditor} />
        <GoalRow onEdit={openEditor} />
      </ListCard>
      <SectionTitle title="On this phone" />
      <ListCard>
        <NotificationsRow subtitle="Sessions, replies and essays" />
        <ListRow
          icon="download-outline"
          tone="verbal"
          title="Storage"
          subtitle="Your downloaded topics"
          onPress={() => navigation.navigate('Storage')}
        />
        <SyncRow />
      </ListCard>
      <PrivacySection />
      <LegalSection />
      <SignOutButton />
    </StackScreen>
  );
}
