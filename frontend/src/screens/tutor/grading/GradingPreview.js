import { MINUTE_MS } from '@ascentile/rules/time';
import { useNavigation } from '@react-navigation/native';
import { SectionTitle } from '../../../components/ui/index.js';
import { useNextEssay } from '../../../hooks/useNextEssay.js';
import { useNow } from '../../../hooks/useNow.js';
import { openTab } from '../../common/tabs.js';
import { QueueCard } from './QueueCard.js';

/** The essay to grade next. Renders nothing without one. */
export function GradingPreview() {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const essay = useNextEssay();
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
