import { MINUTE_MS } from '@ascentile/rules/time';
import { useNavigation } from '@react-navigation/native';
import { SectionTitle } from '../../../components/ui/index.js';
import { useInbox } from '../../../hooks/useLiveList.js';
import { useNow } from '../../../hooks/useNow.js';
import { openTab } from '../../common/tabs.js';
import { ThreadCard } from '../../common/thread/ThreadCard.js';

/** The thread that has waited longest. Renders nothing without one. */
export function InboxPreview() {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const thread = useInbox('unanswered').query.data?.items[0];
  if (!thread) return null;
  return (
    <>
      <SectionTitle
        title="Answer next"
        actionLabel="Inbox"
        onAction={() => openTab(navigation, 'Inbox')}
      />
      <ThreadCard thread={thread} now={now} />
    </>
  );
}
