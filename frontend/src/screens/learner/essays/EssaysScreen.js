import { MINUTE_MS } from '@ascentile/rules/time';
import { CardList } from '../../../components/lists/CardList.js';
import { Button } from '../../../components/ui/index.js';
import { useEssayList, useStartEssay } from '../../../hooks/useEssays.js';
import { useNow } from '../../../hooks/useNow.js';
import { ConnectionBanner } from '../../common/ConnectionBanner.js';
import { StackScreen } from '../../common/StackScreen.js';
import { DraftCard, EssayCard } from './EssayCard.js';
import { NoEssays } from './NoEssays.js';

export function EssaysScreen() {
  const now = useNow(MINUTE_MS);
  const start = useStartEssay();
  const { query, isEmpty, loadMore } = useEssayList();
  const { drafts = [], essays = [] } = query.data ?? {};
  return (
    <StackScreen
      title="Essays"
      scroll={false}
      subheader={<ConnectionBanner />}
      footer={
        !isEmpty && <Button label="Write an essay" icon="create-outline" onPress={start.run} />
      }
    >
      <CardList
        query={query}
        items={[...drafts, ...essays]}
        renderCard={(item) =>
          drafts.includes(item) ? <DraftCard draft={item} /> : <EssayCard essay={item} now={now} />
        }
        empty={<NoEssays />}
        onEndReached={() => loadMore(essays.length)}
      />
    </StackScreen>
  );
}
