import { StatTile } from '../../../components/ui/index.js';
import { useGradingQueue } from '../../../hooks/useLiveList.js';

export function GradingTile() {
  const waitingCount = useGradingQueue('queue').query.data?.waitingCount;
  return (
    <StatTile
      icon="create-outline"
      tone="notice"
      value={waitingCount ?? '–'}
      caption={waitingCount === 1 ? 'essay waiting' : 'essays waiting'}
    />
  );
}
