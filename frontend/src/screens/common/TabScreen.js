import { useNavigation, useRoute } from '@react-navigation/native';
import { Header } from '../../components/navigation/Header.js';
import { Screen } from '../../components/navigation/Screen.js';
import { TabBar } from '../../components/navigation/TabBar.js';
import { IconButton } from '../../components/ui/index.js';
import { useAccount } from '../../hooks/useAccount.js';
import { ConnectionBanner } from './ConnectionBanner.js';
import { openTab, TABS } from './tabs.js';
import { MessagesButton } from '../learner/messages/MessagesButton.js';

/** A Screen that the bottom bar leads to. */
export function TabScreen(screenProps) {
  const navigation = useNavigation();
  const { name } = useRoute();
  const { role } = useAccount();
  const tabs = TABS[role];

  const header = (
    <>
      <Header
        title={tabs.find(({ route }) => route === name).label}
        left={
          <IconButton
            icon="person-circle-outline"
            size={26}
            label="Account"
            onPress={() => navigation.navigate('Account')}
          />
        }
        right={role === 'learner' && <MessagesButton />}
      />
      <ConnectionBanner />
    </>
  );
  const tabBar = (
    <TabBar
      tabs={tabs}
      activeRoute={name}
      onSelect={(route) => route !== name && openTab(navigation, route)}
    />
  );
  return <Screen header={header} tabBar={tabBar} {...screenProps} />;
}
