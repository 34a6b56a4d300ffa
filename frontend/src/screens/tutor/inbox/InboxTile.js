import { StatTile } from '../../../components/ui/index.js';
import { useInbox } from '../../../hooks/useLiveList.js';

export function InboxTile() {
  const waitingCount = useInbox('unanswered').query.data?.waitingCount;
  return (
    <StatTile
      icon="chatbubbles-outline"
      tone="verbal"
      value={waitingCount ?? '–'}
      caption="unanswered"
    />
  );
}
