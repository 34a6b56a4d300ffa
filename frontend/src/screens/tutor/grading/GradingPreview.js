import { MINUTE_MS } from '@ascentile/rules/time';
import { useNavigation } from '@react-navigation/native';
import { SectionTitle } from '../../../components/ui/index.js';
import { useGradingQueue } from '../../../hooks/useLiveList.js';
import { useNow } from '../../../hooks/useNow.js';
import { openTab } from '../../common/tabs.js';
import { QueueCard } from './QueueCard.js';

/** The essay that is due first. Renders nothing without one. */
export function GradingPreview() {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const essay = useGradingQueue('queue').query.data?.items[0];
  if (!essay) return null;
  return (
    <>
      <SectionTitle
        title="Grade next"
        actionLabel="Queue"
        onAction={() => openTab(navigation, 'Grading')}
      />
      <QueueCard essay={essay} now={now} />
    </>
  );
}
