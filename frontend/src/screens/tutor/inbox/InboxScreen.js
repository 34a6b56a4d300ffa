import { MINUTE_MS } from '@ascentile/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FilterChips } from '../../../components/forms/FilterChips.js';
import { CardList } from '../../../components/lists/CardList.js';
import { EmptyState } from '../../../components/ui/index.js';
import { useInbox } from '../../../hooks/useLiveList.js';
import { useNow } from '../../../hooks/useNow.js';
import { useLocalQuery } from '../../../hooks/useQueries.js';
import { listUnsentThreadSummaries } from '../../../offline/conversations.js';
import { joinDetails } from '../../../utils/format.js';
import { TabScreen } from '../../common/TabScreen.js';
import { openTab } from '../../common/tabs.js';
import { ThreadCard } from '../../common/thread/ThreadCard.js';

function EmptyInbox({ view, onChangeView }) {
  const navigation = useNavigation();
  if (view === 'mine') {
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title="No conversations yet"
        message="A conversation becomes yours when you are the first to reply."
        actionLabel="See unanswered"
        onAction={() => onChangeView('unanswered')}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title="Nobody is waiting"
      message="New questions appear here as soon as they are sent."
      actionLabel="Go to grading"
      onAction={() => openTab(navigation, 'Grading')}
    />
  );
}

export function InboxScreen() {
  const [view, setView] = useState('unanswered');
  const now = useNow(MINUTE_MS);
  const { query, loadMore } = useInbox(view);
  // Unsent replies lead every view, because their threads may have left the server's lists.
  const { data: unsent = [] } = useLocalQuery(['unsentThreads'], listUnsentThreadSummaries);
  const isUnsent = (thread) => unsent.some(({ id }) => id === thread.id);
  const listed = query.data?.items.filter((thread) => !isUnsent(thread)) ?? [];
  const views = [
    { value: 'unanswered', label: joinDetails('Unanswered', query.data?.waitingCount) },
    { value: 'mine', label: 'Mine' },
  ];
  return (
    <TabScreen scroll={false}>
      <CardList
        query={query}
        items={[...unsent, ...listed]}
        renderCard={(thread) => <ThreadCard thread={thread} now={now} />}
        header={<FilterChips label="Show" options={views} value={view} onChange={setView} />}
        empty={<EmptyInbox view={view} onChangeView={setView} />}
        onEndReached={loadMore}
      />
    </TabScreen>
  );
}
