import { MINUTE_MS } from '@ascentile/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FilterChips } from '../../../components/forms/FilterChips.js';
import { CardList } from '../../../components/lists/CardList.js';
import { EmptyState } from '../../../components/ui/index.js';
import { useGradingQueue } from '../../../hooks/useLiveList.js';
import { useNow } from '../../../hooks/useNow.js';
import { TabScreen } from '../../common/TabScreen.js';
import { openTab } from '../../common/tabs.js';
import { QueueCard } from './QueueCard.js';

const VIEWS = [
  { value: 'queue', label: 'Queue' },
  { value: 'claimed', label: 'Claimed' },
  { value: 'returned', label: 'Returned' },
];

function EmptyQueue({ view, onChangeView }) {
  const navigation = useNavigation();
  if (view === 'queue') {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="The queue is clear"
        message="Essays appear here as soon as they are submitted."
        actionLabel="Go to the inbox"
        onAction={() => openTab(navigation, 'Inbox')}
      />
    );
  }
  return (
    <EmptyState
      icon="document-text-outline"
      title={view === 'claimed' ? 'Nothing claimed' : 'Nothing returned yet'}
      message="Claim an essay from the queue to grade it."
      actionLabel="See the queue"
      onAction={() => onChangeView('queue')}
    />
  );
}

export function GradingScreen() {
  const [view, setView] = useState('queue');
  const now = useNow(MINUTE_MS);
  const { query, loadMore } = useGradingQueue(view);
  return (
    <TabScreen scroll={false}>
      <CardList
        query={query}
        items={query.data?.items}
        renderCard={(essay) => <QueueCard essay={essay} now={now} />}
        header={<FilterChips label="Show" options={VIEWS} value={view} onChange={setView} />}
        empty={<EmptyQueue view={view} onChangeView={setView} />}
        onEndReached={loadMore}
      />
    </TabScreen>
  );
}
