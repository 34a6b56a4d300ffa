import { MAX_PAUSE_MINUTES } from '@ascentile/rules/examClock';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { Notice, SectionTitle } from '../../../components/ui/index.js';
import { useAccount, useIdentity } from '../../../hooks/useAccount.js';
import { useGatedAction } from '../../../hooks/useGatedAction.js';
import { ActionButton } from '../../common/ActionButton.js';
import { StackScreen } from '../../common/StackScreen.js';
import { SectionList } from './SectionList.js';
import { TEST_LENGTH } from './testText.js';

const RULES = [
  {
    icon: 'arrow-forward-outline',
    title: 'No going back',
    subtitle: 'Confirm an answer to see the next question. Any left unanswered lower your score.',
  },
  {
    icon: 'wifi-outline',
    title: 'Stay connected',
    subtitle: 'If your signal drops, the clock keeps running. Charge your phone and silence calls.',
  },
];

export function TestIntroScreen({ navigation }) {
  const { exams } = useAccount();
  const isTrial = useIdentity().profile.subscriptionStatus === 'trialing';
  const start = useGatedAction('test', async () => {
    const { id } = await exams.startTest();
    navigation.replace('Test', { testId: id });
  });

  const footer = <ActionButton label="Start the test" icon="play" action={start} />;
  return (
    <StackScreen title="Before you start" footer={footer}>
      {isTrial && (
        <Notice
          title="Your trial includes one test"
          message="It counts as soon as you start, even if you do not finish."
        />
      )}
      <Notice
        tone="brand"
        icon="pause-circle-outline"
        title={`One pause, up to ${MAX_PAUSE_MINUTES} minutes`}
        message="Leaving the app or locking your phone uses it. A second or longer pause ends the test without a score."
      />
      <SectionTitle title={`${TEST_LENGTH}, in this order`} />
      <SectionList />
      <SectionTitle title="Good to know" />
      <ListCard>
        {RULES.map((rule) => (
          <ListRow key={rule.title} tone="muted" {...rule} />
        ))}
      </ListCard>
    </StackScreen>
  );
}
