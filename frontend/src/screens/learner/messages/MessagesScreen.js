import { MINUTE_MS } from '@ascentile/rules/time';
import { useState } from 'react';
import { FilterChips } from '../../../components/forms/FilterChips.js';
import { CardList } from '../../../components/lists/CardList.js';
import { Button, EmptyState } from '../../../components/ui/index.js';
import { useAskTutor } from '../../../hooks/useAskTutor.js';
import { useGrowingQuery } from '../../../hooks/useGrowingQuery.js';
import { useNow } from '../../../hooks/useNow.js';
import { listThreadSummaries } from '../../../offline/conversations.js';
import { ConnectionBanner } from '../../common/ConnectionBanner.js';
import { StackScreen } from '../../common/StackScreen.js';
import { ThreadCard } from '../../common/thread/ThreadCard.js';

const ASK_LABEL = 'Ask a question';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
  { value: 'waiting', label: 'Waiting' },
];

const EMPTY_STATES = {
  all: {
    icon: 'chatbubbles-outline',
    title: 'No messages yet',
    message: 'Stuck on something? Ask a tutor here, or from any lesson step or explanation.',
  },
  unread: {
    icon: 'checkmark-done-outline',
    title: 'You are up to date',
    message: 'You have read every reply.',
  },
  waiting: {
    icon: 'checkmark-done-outline',
    title: 'Nothing is waiting',
    message: 'None of your questions needs a reply.',
  },
};

export function MessagesScreen() {
  const [filter, setFilter] = useState('all');
  const now = useNow(MINUTE_MS);
  const ask = useAskTutor();
  const { query, loadMore } = useGrowingQuery(['threads', filter], (sql, limit) =>
    listThreadSummaries(sql, filter, limit),
  );
  const threads = query.data ?? [];
  const hasThreads = threads.length > 0;
  return (
    <StackScreen
      title="Messages"
      scroll={false}
      subheader={<ConnectionBanner />}
      footer={hasThreads && <Button label={ASK_LABEL} icon="create-outline" onPress={ask.run} />}
    >
      <CardList
        query={query}
        items={threads}
        renderCard={(thread) => <ThreadCard thread={thread} now={now} />}
        header={
          (hasThreads || filter !== 'all') && (
            <FilterChips label="Show" options={FILTERS} value={filter} onChange={setFilter} />
          )
        }
        empty={<EmptyState {...EMPTY_STATES[filter]} actionLabel={ASK_LABEL} onAction={ask.run} />}
        onEndReached={() => loadMore(threads.length)}
      />
    </StackScreen>
  );
}
